import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { useWords } from '../../components/language';
import { Rating } from '../../components/Rating';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useNow } from '../../state/now';
import type { PlaceExtras } from '../../types/extras';
import { formatAgo } from '../../utils/formatTime';
import { wallClock } from '../../utils/time';

const SHOWN = 5;

export function Reviews({
  extras: { rating, ratingCount, ratingSource, reviews },
}: {
  extras: PlaceExtras;
}): ReactNode {
  const { t } = useWords();
  const today = wallClock(useNow()).date;
  if (rating === undefined && !reviews.length) return null;

  const age = (date: string): string =>
    date >= today ? t('ago.today') : formatAgo(t, Date.parse(date), Date.parse(today));
  return (
    <>
      <Section title={t('venue.reviews')} />
      {rating !== undefined && (
        <View style={styles.line}>
          <Rating value={rating} />
          <Text variant="small" colour="muted">
            {[ratingCount && t('venue.ratings', { n: ratingCount }), ratingSource]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
      )}
      {reviews.slice(0, SHOWN).map((review, index) => (
        <Card key={index} style={styles.review}>
          <View style={styles.line}>
            <Rating value={review.rating} />
            <Text variant="label">{review.author}</Text>
          </View>
          <Text variant="small">{review.text}</Text>
          <Text variant="caption" colour="muted">
            {age(review.date)} · {review.source}
          </Text>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  review: { gap: space.sm },
});

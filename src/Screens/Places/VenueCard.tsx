import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardStyle } from '../../components/Card';
import { useWords } from '../../components/language';
import { OpenLabel } from '../../components/OpenLabel';
import { Rating } from '../../components/Rating';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useCramped } from '../../components/typography';
import { VenuePicture } from '../../components/VenuePicture';
import { useOpenStatus } from '../../state/catalogue';
import { useCover } from '../../state/extras';
import type { Venue } from '../../types/venue';
import { HeartButton } from './HeartButton';
import { VenueAir } from './VenueAir';

interface VenueCardProps {
  venue: Venue;
  onOpen: (venueId: string) => void;
}

export const VenueCard = memo(function VenueCard({ venue, onOpen }: VenueCardProps): ReactNode {
  const { t, local } = useWords();
  const cramped = useCramped();
  const cover = useCover(venue);
  const name = local(venue.names);
  const ages = t('venue.ages', { min: venue.ageMin, max: venue.ageMax });

  return (
    <View role="article" style={useCardStyle()}>
      <Tappable onPress={() => onOpen(venue.id)} style={!cramped && styles.beside}>
        <VenuePicture venue={venue} photo={cover?.photo} style={cramped ? styles.banner : styles.thumbnail} />
        <View style={styles.words}>
          <Text variant="strong" style={!cramped && styles.besideHeart}>
            {name}
          </Text>
          <Text variant="caption" colour="muted">
            {`${t(`setting.${venue.setting}`)} · ${ages} · ${t(`cost.${venue.costTier}`)}`}
          </Text>
          <OpenLabel status={useOpenStatus(venue)} />
          <View style={styles.tags}>
            <VenueAir venue={venue} />
            {cover?.rating !== undefined && <Rating value={cover.rating} />}
          </View>
        </View>
      </Tappable>
      <View style={styles.heart}>
        <HeartButton venueId={venue.id} name={name} raised={cramped} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  beside: { flexDirection: 'row' },
  thumbnail: { width: '29%', maxWidth: 128 },
  banner: { height: 112 },
  words: { flexGrow: 1, flexShrink: 1, padding: space.md, gap: 3 },
  besideHeart: { marginRight: space.xxl },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
  heart: { position: 'absolute', top: 2, right: 2 },
});

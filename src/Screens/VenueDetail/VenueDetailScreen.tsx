import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { useWords } from '../../components/language';
import { Frame, Screen, useScrollProps } from '../../components/Screen';
import { OpenLabel } from '../../components/OpenLabel';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useFirstFrameDone } from '../../components/useFirstFrameDone';
import { useCatalogue, useOpenStatus } from '../../state/catalogue';
import { useExtras } from '../../state/extras';
import type { StackProps } from '../../types/navigation';
import type { Venue } from '../../types/venue';
import { HeartButton } from '../Places/HeartButton';
import { VenueAir } from '../Places/VenueAir';
import { Actions } from './Actions';
import { Facts } from './Facts';
import { Gallery } from './Gallery';
import { OpeningHours } from './OpeningHours';
import { PlanB } from './PlanB';
import { Reviews } from './Reviews';

interface DetailProps {
  venue: Venue;
  onBack: () => void;
  onOpen: (venueId: string) => void;
}

function Detail({ venue, onBack, onOpen }: DetailProps): ReactNode {
  const { t, local } = useWords();
  const extras = useExtras(venue);
  const settled = useFirstFrameDone();
  const status = useOpenStatus(venue);
  const { contentContainerStyle } = useScrollProps();
  const sources = venue.sources.map(
    ({ title, date }) => `${title} (${date?.slice(0, 4) ?? t('venue.undated')})`,
  );

  return (
    <Frame>
      <View style={styles.fill}>
        <View style={[styles.floating, styles.left]}>
          <IconButton icon="back" raised label={t('common.back')} onPress={onBack} />
        </View>
        <View style={[styles.floating, styles.right]}>
          <HeartButton venueId={venue.id} name={local(venue.names)} raised />
        </View>
        <ScrollView>
          <Gallery venue={venue} extras={extras} />
          <View style={contentContainerStyle}>
            <View style={styles.heading}>
              <Text variant="title" role="heading">
                {local(venue.names)}
              </Text>
              <Text variant="small" colour="muted">
                {t(`category.${venue.category}`)} · {t(`setting.${venue.setting}`)}
              </Text>
              <OpenLabel status={status} variant="label" />
              <VenueAir venue={venue} />
            </View>
            <Actions venue={venue} />
            <Text>{local(venue.description)}</Text>
            {settled && (
              <>
                <Facts venue={venue} />
                <PlanB venue={venue} onOpen={onOpen} />
                <OpeningHours venue={venue} />
                {extras && <Reviews extras={extras} />}
                <Footnote>{t('disclaimer.venues')}</Footnote>
                <Footnote>{t('venue.sources', { sources: sources.join('; ') })}</Footnote>
              </>
            )}
          </View>
        </ScrollView>
      </View>
    </Frame>
  );
}

export function VenueDetailScreen({ navigation, route }: StackProps<'VenueDetail'>): ReactNode {
  const { t } = useWords();
  const venue = useCatalogue().venues.find(({ id }) => id === route.params.venueId);
  const goBack = (): void => navigation.goBack();
  return venue ? (
    <Detail
      key={venue.id}
      venue={venue}
      onBack={goBack}
      onOpen={(venueId) => navigation.push('VenueDetail', { venueId })}
    />
  ) : (
    <Screen onBack={goBack}>
      <EmptyState scene="noPlaces" title={t('venue.unlisted')} body={t('venue.unlistedBody')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { gap: space.xs },
  floating: { position: 'absolute', top: space.lg, zIndex: 1 },
  left: { left: space.lg },
  right: { right: space.lg },
});

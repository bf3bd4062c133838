import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCardStyle } from '../../components/Card';
import { useWords } from '../../components/language';
import { OpenLabel } from '../../components/OpenLabel';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useTextScale } from '../../components/typography';
import { VenuePicture } from '../../components/VenuePicture';
import { useOpenStatus, useRankedVenues } from '../../state/catalogue';
import { useCover } from '../../state/extras';
import type { Venue } from '../../types/venue';
import { VenueAir } from '../Places/VenueAir';

const SHOWN = 3;

function PlaceTile({ venue, onPress }: { venue: Venue; onPress: () => void }): ReactNode {
  const { t, local } = useWords();
  const width = Math.min(208 * useTextScale(), useWindowDimensions().width - 56);
  return (
    <Tappable onPress={onPress} style={[useCardStyle(), styles.tile, { width }]}>
      <VenuePicture venue={venue} photo={useCover(venue)?.photo} style={styles.picture} />
      <View style={styles.words}>
        <Text variant="strong">{local(venue.names)}</Text>
        <Text variant="caption" colour="muted">
          {t(`setting.${venue.setting}`)} · {t(`cost.${venue.costTier}`)}
        </Text>
        <OpenLabel status={useOpenStatus(venue)} />
        <VenueAir venue={venue} onlyWarning />
      </View>
    </Tappable>
  );
}

export function PlacesStrip({ onOpen }: { onOpen: (venueId: string) => void }): ReactNode {
  const { t } = useWords();
  const venues = useRankedVenues().slice(0, SHOWN);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.bleed}>
      <View role="list" aria-label={t('home.places')} style={styles.strip}>
        {venues.map((venue) => (
          <View key={venue.id} role="listitem">
            <PlaceTile venue={venue} onPress={() => onOpen(venue.id)} />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -space.lg },
  strip: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg },
  tile: { flexGrow: 1 },
  picture: { height: 100 },
  words: { padding: space.md, gap: 2 },
});

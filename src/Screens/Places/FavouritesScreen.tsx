import { useCallback, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useWords } from '../../components/language';
import { Frame, Header, useScrollProps } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCatalogue } from '../../state/catalogue';
import { useSavedIds } from '../../state/favourites';
import type { TabProps } from '../../types/navigation';
import { ZoneFootnote } from '../ZoneFootnote';
import { HeartButton } from './HeartButton';
import { VenueCard } from './VenueCard';

/** A saved place that has left the catalogue. Its id is all that remains of its name. */
function UnlistedCard({ venueId }: { venueId: string }): ReactNode {
  const { t } = useWords();
  const name = venueId.replaceAll('-', ' ');
  return (
    <Card role="article" style={styles.unlisted}>
      <View style={styles.words}>
        <Text variant="strong" language="en" style={styles.name}>
          {name}
        </Text>
        <Text variant="small" colour="muted">
          {t('venue.unlisted')}
        </Text>
      </View>
      <HeartButton venueId={venueId} name={name} />
    </Card>
  );
}

export function FavouritesScreen({ navigation }: TabProps<'Favourites'>): ReactNode {
  const { t } = useWords();
  const { venues } = useCatalogue();
  const savedIds = useSavedIds();
  const open = useCallback(
    (venueId: string) => navigation.navigate('VenueDetail', { venueId }),
    [navigation],
  );

  return (
    <Frame>
      <FlatList
        {...useScrollProps()}
        data={savedIds}
        keyExtractor={(venueId) => venueId}
        initialNumToRender={6}
        renderItem={({ item: venueId }) => {
          const venue = venues.find(({ id }) => id === venueId);
          return venue ? <VenueCard venue={venue} onOpen={open} /> : <UnlistedCard venueId={venueId} />;
        }}
        ListHeaderComponent={<Header title={t('favourites.title')} />}
        ListFooterComponent={savedIds.length ? ZoneFootnote : null}
        ListEmptyComponent={
          <EmptyState scene="noFavourites" title={t('favourites.empty')}>
            <Button
              kind="secondary"
              label={t('favourites.browse')}
              onPress={() => navigation.navigate('VenueList')}
            />
          </EmptyState>
        }
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  unlisted: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  words: { flex: 1 },
  name: { textTransform: 'capitalize' },
});

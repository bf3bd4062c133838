import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useDeferredValue, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useWords } from '../../components/language';
import { Note } from '../../components/Note';
import { Frame, Header, useScrollProps } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SearchField } from '../../components/TextField';
import { space, useTheme } from '../../components/theme';
import { useRefresh } from '../../components/useRefresh';
import { useAir } from '../../state/air';
import { useFilters } from '../../state/filters';
import { refreshPlaces } from '../../state/places';
import { useServices } from '../../state/services';
import { useSettings } from '../../state/settings';
import type { TabProps } from '../../types/navigation';
import { NO_FILTERS } from '../../utils/filters';
import { guidanceFor } from '../../utils/guidance';
import { StaleNote } from '../StaleNote';
import { ZoneFootnote } from '../ZoneFootnote';
import { FilterBar } from './FilterBar';
import { useVenueRows, type VenueRow } from './useVenueRows';
import { VenueCard } from './VenueCard';

const SCREENFUL = 5;

const rowAt = (rows: VenueRow[], index: number): VenueRow => rows[index] as VenueRow;
const rowCount = (rows: VenueRow[]): number => rows.length;

/** Rows are keyed by position, so a new result refills the cards that are there and builds none anew. */
const byPosition = (_: VenueRow, index: number): string => String(index);

/** The controls are at the top, so the rows under them change at once and the rest follow in the background. */
function useTopFirst(rows: VenueRow[]): VenueRow[] {
  const lagging = useDeferredValue(rows);
  return lagging === rows ? rows : [...rows.slice(0, SCREENFUL), ...lagging.slice(SCREENFUL, rows.length)];
}

export function VenueListScreen({ navigation }: TabProps<'VenueList'>): ReactNode {
  const { t } = useWords();
  const { tone } = useTheme();
  const services = useServices();
  const air = useAir(useSettings((settings) => settings.regionId));
  const guidance = guidanceFor(air);
  const [filters, changeFilters] = useFilters();
  const [query, setQuery] = useState('');
  const [scrolled, setScrolled] = useState(false);
  const rows = useTopFirst(useVenueRows(air.band, filters, query));
  const refresh = useRefresh(() => refreshPlaces(services));
  const list = useRef<VirtualizedList<VenueRow>>(null);
  useScrollToTop(list);

  const open = useCallback(
    (venueId: string) => navigation.navigate('VenueDetail', { venueId }),
    [navigation],
  );
  const renderRow = useCallback(
    ({ item }: { item: VenueRow }): ReactElement =>
      'heading' in item ? <Section title={item.heading} /> : <VenueCard venue={item} onOpen={open} />,
    [open],
  );

  function clear(): void {
    setQuery('');
    changeFilters(NO_FILTERS);
  }

  return (
    <Frame>
      {/* FlatList would redraw every cell whenever the header changes. */}
      <VirtualizedList
        {...useScrollProps()}
        ref={list}
        data={rows}
        getItem={rowAt}
        getItemCount={rowCount}
        renderItem={renderRow}
        keyExtractor={byPosition}
        initialNumToRender={SCREENFUL}
        maxToRenderPerBatch={4}
        // Few cards exist while the controls are in use, and plenty lie ready once the list moves.
        windowSize={scrolled ? 7 : 1.5}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
        keyboardDismissMode="on-drag"
        refreshControl={refresh.control}
        ListHeaderComponent={
          <View style={styles.header}>
            <Header title={t('places.title')} action={refresh.button} />
            <SearchField label={t('places.search')} value={query} onChangeText={setQuery} />
            <FilterBar filters={filters} onChange={changeFilters} />
            <StaleNote air={air} />
            {(guidance.urgent || guidance.psi) && (
              <Note
                icon="home"
                tone={tone(air.band)}
                title={t(guidance.verdict)}
                body={t(guidance.outdoors)}
              />
            )}
            <ZoneFootnote />
          </View>
        }
        ListEmptyComponent={
          <EmptyState scene="noPlaces" title={t('places.none')}>
            <Button kind="secondary" label={t('places.clear')} onPress={clear} />
          </EmptyState>
        }
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });

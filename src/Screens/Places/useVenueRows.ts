import memoizeOne from 'memoize-one';
import { useEffect, useMemo } from 'react';
import { useWords } from '../../components/language';
import { useCatalogue, useRankedVenues } from '../../state/catalogue';
import { useNow } from '../../state/now';
import type { BandKey } from '../../types/reading';
import type { Venue } from '../../types/venue';
import { passesFilters, type Filters } from '../../utils/filters';
import { offers, sideFor } from '../../utils/ranking';
import { createVenueSearch } from '../../utils/venueSearch';

/** A venue, or the heading that says why the venues under it come where they do. */
export type VenueRow = Venue | { id: string; heading: string };

const searchIn = memoizeOne(createVenueSearch);

export function useVenueRows(band: BandKey | null, filters: Filters, query: string): VenueRow[] {
  const { t } = useWords();
  const { venues, holidays } = useCatalogue();
  const ranked = useRankedVenues();
  const now = useNow();

  // Indexes the catalogue ahead of the first keystroke.
  useEffect(() => void searchIn(venues), [venues]);

  return useMemo(() => {
    const matches = query ? searchIn(venues)(query) : undefined;
    const shown = ranked.filter(
      (venue) => (!matches || matches(venue)) && passesFilters(venue, filters, holidays, now),
    );
    const side = sideFor(band);
    const group = (id: string, heading: string, members: Venue[]): VenueRow[] =>
      members.length ? [{ id, heading }, ...members] : [];
    const reason = band ? t(`places.${side}First`, { band: t(`band.${band}`) }) : t('places.unknownFirst');
    return [
      ...group(
        '#first',
        reason,
        shown.filter((venue) => offers(venue, side)),
      ),
      ...group(
        '#rest',
        t(`places.${side}Rest`),
        shown.filter((venue) => !offers(venue, side)),
      ),
    ];
  }, [venues, query, ranked, filters, holidays, now, band, t]);
}

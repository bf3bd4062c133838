import memoizeOne from 'memoize-one';
import { createStore, useStore } from 'zustand';
import venues from '../../assets/venues.json';
import { catalogueSchema, type Catalogue, type Venue } from '../types/venue';
import { openStatus, type OpenStatus } from '../utils/hours';
import { rankVenues, sideFor } from '../utils/ranking';
import { useAir } from './air';
import { useNow } from './now';
import { perApp, useServices } from './services';
import { useSettings } from './settings';

// The tests validate the bundled file, so start-up need not.
const bundled = venues as Catalogue;

export const catalogueOf = perApp(({ store, places }) => {
  const state = createStore<Catalogue>(() => {
    const cached = store.keys('catalogue').length ? store.read('catalogue', catalogueSchema) : undefined;
    if (cached && cached.version > bundled.version) return cached;
    store.remove('catalogue');
    return bundled;
  });

  return {
    state,
    /** Home and the list ask for the same order, so it is worked out once. */
    rank: memoizeOne(rankVenues),
    refresh: async (): Promise<boolean> => {
      const result = await places.catalogue();
      if (result.ok && result.data.version > state.getState().version) {
        store.write('catalogue', result.data);
        state.setState(result.data, true);
      }
      return result.ok;
    },
  };
});

export function useCatalogue(): Catalogue {
  return useStore(catalogueOf(useServices()).state);
}

/** Every venue, in the order that suits the air in the user's region. */
export function useRankedVenues(): Venue[] {
  const regionId = useSettings((settings) => settings.regionId);
  const language = useSettings((settings) => settings.language);
  const { band } = useAir(regionId);
  return catalogueOf(useServices()).rank(useCatalogue().venues, sideFor(band), regionId, language);
}

export function useOpenStatus(venue: Venue): OpenStatus {
  return openStatus(venue, useCatalogue().holidays, useNow());
}

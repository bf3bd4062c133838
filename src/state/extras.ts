import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { coversSchema, placeExtrasSchema, type Cover, type PlaceExtras } from '../types/extras';
import type { Venue } from '../types/venue';
import { perApp, useServices } from './services';

export const extrasOf = perApp(({ store, places }) => {
  const byVenue = (list: Cover[]): Map<string, Cover> =>
    new Map(
      list.map((cover) => [cover.venueId, { ...cover, photo: cover.photo && places.photoUrl(cover.photo) }]),
    );
  const storedCovers = (): Cover[] => store.read('covers', coversSchema) ?? [];
  const covers = createStore(() => byVenue(storedCovers()));

  function saveCovers(list: Cover[]): void {
    store.write('covers', list);
    covers.setState(byVenue(list), true);
  }

  function cached(venueId: string): PlaceExtras | undefined {
    const extras = store.read(`extras/${venueId}`, placeExtrasSchema);
    return extras && { ...extras, photos: extras.photos.map((path) => places.photoUrl(path)) };
  }

  return {
    covers,
    cached,
    refreshCovers: async (): Promise<boolean> => {
      const result = await places.covers();
      if (result.ok) saveCovers(result.data);
      return result.ok;
    },
    /** A 404 means that the editor removed them. Any other failure leaves the cached copy. */
    load: async (venueId: string): Promise<PlaceExtras | undefined> => {
      const result = await places.extras(venueId);
      if (result.ok) {
        store.write(`extras/${venueId}`, result.data);
      } else if (result.problem === 'refused' && result.status === 404) {
        store.remove(`extras/${venueId}`);
        if (covers.getState().has(venueId))
          saveCovers(storedCovers().filter((cover) => cover.venueId !== venueId));
      }
      return cached(venueId);
    },
  };
});

/** A venue's card photo, as a full address, and its rating. */
export function useCover({ id, placeRef }: Venue): Cover | undefined {
  return useStore(extrasOf(useServices()).covers, (covers) => (placeRef ? covers.get(id) : undefined));
}

/** The cached extras at once, then the backend's. Photos are full addresses. */
export function useExtras({ id, placeRef }: Venue): PlaceExtras | undefined {
  const { cached, load } = extrasOf(useServices());
  const [extras, setExtras] = useState(() => cached(id));
  useEffect(() => {
    // Started after the screen's first frame, which does not need it.
    const timer = setTimeout(() => placeRef && void load(id).then(setExtras));
    return () => clearTimeout(timer);
  }, [id, placeRef, load]);
  return placeRef && extras?.venueId === id ? extras : undefined;
}

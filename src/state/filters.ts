import { useCallback, useState } from 'react';
import * as z from '../types/zod.shaken';
import { AGE_GROUP_IDS, NO_FILTERS, type Filters } from '../utils/filters';
import { useServices } from './services';

/** Children's ages hold from one outing to the next, so that filter alone is remembered. */
export function useFilters(): [Filters, (change: Partial<Filters>) => void] {
  const { store } = useServices();
  const [filters, setFilters] = useState<Filters>(() => ({
    ...NO_FILTERS,
    ages: store.read('ageFilter', z.array(z.enum(AGE_GROUP_IDS))) ?? [],
  }));
  const changeFilters = useCallback(
    (change: Partial<Filters>) => {
      if (change.ages) store.write('ageFilter', change.ages);
      setFilters((current) => ({ ...current, ...change }));
    },
    [store],
  );
  return [filters, changeFilters];
}

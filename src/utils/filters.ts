import type { RegionId } from '../types/region';
import type { CostTier, Holiday, Venue } from '../types/venue';
import { isOpen, openStatus } from './hours';
import { offers, type Side } from './ranking';

export const AGE_GROUPS = {
  '0-2': { min: 0, max: 2 },
  '3-5': { min: 3, max: 5 },
  '6-9': { min: 6, max: 9 },
  '10-12': { min: 10, max: 12 },
} as const;
export type AgeGroup = keyof typeof AGE_GROUPS;
export const AGE_GROUP_IDS = Object.keys(AGE_GROUPS) as AgeGroup[];

export interface Filters {
  sides: Side[];
  regions: RegionId[];
  ages: AgeGroup[];
  costs: CostTier[];
  openNow: boolean;
}

export const NO_FILTERS: Filters = { sides: [], regions: [], ages: [], costs: [], openNow: false };

export function hasFilters({ openNow, ...lists }: Filters): boolean {
  return openNow || Object.values(lists).some((chosen) => chosen.length > 0);
}

function anyOf<T>(chosen: readonly T[], matches: (choice: T) => boolean): boolean {
  return chosen.length === 0 || chosen.some(matches);
}

/** A venue must pass every kind of filter, and any one choice within a kind. */
export function passesFilters(
  venue: Venue,
  filters: Filters,
  holidays: readonly Holiday[],
  now: number,
): boolean {
  return (
    anyOf(filters.sides, (side) => offers(venue, side)) &&
    anyOf(filters.regions, (regionId) => venue.regionId === regionId) &&
    anyOf(
      filters.ages,
      (age) => venue.ageMin <= AGE_GROUPS[age].max && venue.ageMax >= AGE_GROUPS[age].min,
    ) &&
    anyOf(filters.costs, (tier) => venue.costTier === tier) &&
    (!filters.openNow || isOpen(openStatus(venue, holidays, now)))
  );
}

import type { Favourite } from '../types/favourite';
import { SETTINGS_GROUPS, type Settings, type SettingsGroup } from '../types/settings';
import { DEFAULT_SETTINGS, GROUPS, stampOf, withStamps } from './settings';

/** Compares by the first rank that differs. Every tie is broken, so all phones pick the same winner. */
function winner<T>(a: T, b: T, ranks: ((record: T) => number | string)[]): T {
  for (const rank of ranks) {
    const [ofA, ofB] = [rank(a), rank(b)];
    if (ofA !== ofB) return ofA > ofB ? a : b;
  }
  return a;
}

const FAVOURITE_RANKS: ((favourite: Favourite) => number)[] = [
  ({ updatedAt }) => Date.parse(updatedAt),
  ({ deleted }) => (deleted ? 0 : 1),
  ({ addedAt }) => Date.parse(addedAt),
];

/** The union by venue, with the latest edit winning and removals kept. A row of `ours` that stands is the same object. */
export function mergeFavourites(ours: readonly Favourite[], theirs: readonly Favourite[]): Favourite[] {
  const merged = new Map<string, Favourite>();
  for (const row of [...ours, ...theirs]) {
    const held = merged.get(row.venueId);
    merged.set(row.venueId, held ? winner(held, row, FAVOURITE_RANKS) : row);
  }
  return [...merged.values()];
}

function serialise(settings: Settings, group: SettingsGroup): string {
  return JSON.stringify(SETTINGS_GROUPS[group].map((field) => settings[field]));
}

function editedAt(settings: Settings, group: SettingsGroup): number {
  const stamp = stampOf(settings, group);
  if (stamp) return Date.parse(stamp);
  // A choice that lost its stamp at sign-out still outranks a default that nobody chose.
  return serialise(settings, group) === serialise(DEFAULT_SETTINGS, group) ? -Infinity : -Number.MAX_VALUE;
}

/** Takes each group of settings from whichever side edited it last. */
export function mergeSettings(ours: Settings, theirs: Settings): Settings {
  const values = { ...ours };
  const stamps: Settings['stamps'] = {};
  for (const group of GROUPS) {
    const from = winner(ours, theirs, [(side) => editedAt(side, group), (side) => serialise(side, group)]);
    for (const field of SETTINGS_GROUPS[group]) Object.assign(values, { [field]: from[field] });
    const stamp = stampOf(from, group);
    if (stamp) stamps[group] = stamp;
  }
  return withStamps(values, stamps);
}

import type { Language } from '../types/language';
import type { BandKey } from '../types/reading';
import type { RegionId } from '../types/region';
import type { Venue } from '../types/venue';
import { inLanguage } from './translate';

export type Side = 'indoor' | 'outdoor';

export function offers(venue: Venue, side: Side): boolean {
  return venue.setting === side || venue.setting === 'both';
}

/** Outdoors only in Normal air. An unknown band counts as bad air. */
export function sideFor(band: BandKey | null): Side {
  return band === 'Normal' ? 'outdoor' : 'indoor';
}

/** The side that suits the air first, then the user's own region, then by displayed name. */
export function rankVenues(
  venues: readonly Venue[],
  side: Side,
  regionId: RegionId,
  language: Language,
): Venue[] {
  const collator = new Intl.Collator(language);
  const group = (venue: Venue): number =>
    (offers(venue, side) ? 0 : 2) + (venue.regionId === regionId ? 0 : 1);
  return [...venues].sort(
    (a, b) =>
      group(a) - group(b) ||
      collator.compare(inLanguage(a.names, language), inLanguage(b.names, language)) ||
      (a.id < b.id ? -1 : 1),
  );
}

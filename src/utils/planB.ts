import type { Catalogue, Venue } from '../types/venue';
import { distanceKm } from './distance';
import { openStatus } from './hours';
import { offers } from './ranking';

/** For an outdoor venue, the nearest place that is enclosed, open now and not about to close. */
export function planB(
  from: Venue,
  { venues, holidays }: Catalogue,
  now: number,
): { venue: Venue; km: number } | undefined {
  if (offers(from, 'indoor')) return undefined;
  return venues
    .filter((venue) => offers(venue, 'indoor'))
    .map((venue) => ({ venue, km: distanceKm(from, venue) }))
    .sort((a, b) => a.km - b.km)
    .find(({ venue }) => ['open', 'allDay'].includes(openStatus(venue, holidays, now).state));
}

import type { Venue } from '../types/venue';

export const HOME_LINK = 'kiteday://home';

export function venueLink(venueId: string): string {
  return `kiteday://venue/${venueId}`;
}

/** The venue that a kiteday:// link names. Any other link of ours opens Home. */
export function linkedVenueId(url: string): string | undefined {
  return /^kiteday:\/\/\/?venue\/([\w-]+)/.exec(url.toLowerCase())?.[1];
}

/** A park's centre may be far from any gate or road, so such a venue is looked up by name and address. */
export function directionsUrl(venue: Venue, maps: 'apple' | 'google'): string {
  const place = venue.roughPoint ? `${venue.names.en}, ${venue.address}` : `${venue.lat},${venue.lng}`;
  const destination = encodeURIComponent(place);
  return maps === 'apple'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

export function callUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}

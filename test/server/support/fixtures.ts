import type { AlertPrefs } from '../../../src/types/alerts';
import type { Favourite } from '../../../src/types/favourite';
import type { Catalogue, Venue } from '../../../src/types/venue';

/** A time in Singapore on Saturday 9 January 2027. */
export const at = (time: string): number => Date.parse(`2027-01-09T${time}+08:00`);
export const iso = (instant: number): string => new Date(instant).toISOString();
export const times = <T>(length: number, make: (index: number) => T): T[] =>
  Array.from({ length }, (_, index) => make(index));

export const PREFS: AlertPrefs = {
  regionId: 'east',
  thresholdBand: 'High',
  quietStart: '00:00',
  quietEnd: '00:00',
};

export function favourite(venueId: string, change: Partial<Favourite> = {}): Favourite {
  return { venueId, addedAt: iso(at('09:00')), deleted: false, updatedAt: iso(at('09:00')), ...change };
}

function venue(id: string, placeRef?: string): Venue {
  return {
    id,
    names: { en: `Test ${id}` },
    description: { en: 'A place that exists only in tests.' },
    category: 'library',
    setting: 'indoor',
    regionId: 'east',
    lat: 1.35,
    lng: 103.94,
    address: '1 Test Road',
    ageMin: 0,
    ageMax: 12,
    costTier: 'free',
    costNote: { en: 'Free' },
    hours: [],
    placeRef,
    sources: [{ title: 'A test', date: null, supports: ['name'] }],
  };
}

export const CATALOGUE: Catalogue = {
  version: 5,
  holidays: [],
  venues: [venue('library', 'ref-library'), venue('garden', 'ref-garden'), venue('unlisted')],
};

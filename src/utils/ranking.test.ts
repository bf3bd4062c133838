import fc from 'fast-check';
import { aVenue } from '../../test/support/fixtures';
import { rankVenues, sideFor } from './ranking';

const VENUES = [
  aVenue('apple hall', { regionId: 'west' }),
  aVenue('Berry Hall', { regionId: 'east' }),
  aVenue('Zebra Hall', { names: { en: 'Zebra Hall', ms: 'Dewan Zebra' } }),
  aVenue('Mixed', { setting: 'both' }),
  aVenue('Far Park', { setting: 'outdoor', regionId: 'north' }),
  aVenue('Near Park', { setting: 'outdoor' }),
  aVenue('Near Park', { setting: 'outdoor', id: 'near-park-2' }),
];

test.each([
  ['Normal', 'en', 'mixed near-park near-park-2 far-park zebra-hall apple-hall berry-hall'],
  ['Elevated', 'en', 'mixed zebra-hall apple-hall berry-hall near-park near-park-2 far-park'],
  [null, 'ms', 'zebra-hall mixed apple-hall berry-hall near-park near-park-2 far-park'],
])(
  'in %s air, in %s, the order is by setting, own region, displayed name, then id',
  (band, language, order) => {
    fc.assert(
      fc.property(fc.shuffledSubarray(VENUES, { minLength: VENUES.length }), (venues) => {
        const ranked = rankVenues(venues, sideFor(band), 'central', language);
        expect(ranked.map(({ id }) => id).join(' ')).toBe(order);
      }),
    );
  },
);

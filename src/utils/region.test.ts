import fc from 'fast-check';
import { regionAt } from './region';
import { TOWNS } from './towns';

test.each([
  ['Bishan', 1.3508, 103.8482, 'central'],
  ['Orchard, which URA calls central', 1.304, 103.8318, 'south'],
  ['Sengkang, which URA calls north-east', 1.3917, 103.8955, 'north'],
  ['Hougang, which URA calls north-east', 1.3713, 103.8924, 'east'],
  ['Clementi', 1.3151, 103.7652, 'west'],
  ['Sentosa', 1.2494, 103.8303, 'south'],
  ['Pulau Ubin', 1.4126, 103.9577, 'east'],
  ['a boat off East Coast Park', 1.285, 103.93, 'east'],
])('%s is in the right region', (_, lat, lng, regionId) => {
  expect(regionAt({ lat, lng })).toEqual({ regionId, abroad: false });
});

test('every town lies in the region that it is listed under', () => {
  expect(TOWNS.filter((town) => regionAt(town.centroid).regionId !== town.regionId)).toEqual([]);
});

test('a phone well away from Singapore is told so, and still gets a region', () => {
  const degrees = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(fc.oneof(degrees(1.7, 90), degrees(-90, 1)), degrees(-180, 180), (lat, lng) => {
      expect(regionAt({ lat, lng })).toEqual({ regionId: expect.any(String), abroad: true });
    }),
  );
});

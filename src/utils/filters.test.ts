import fc from 'fast-check';
import catalogue from '../../assets/venues.json';
import { at, aVenue } from '../../test/support/fixtures';
import { REGION_IDS } from '../types/region';
import { COST_TIERS } from '../types/venue';
import { AGE_GROUP_IDS, NO_FILTERS, passesFilters } from './filters';

const passes = (venue, filters) => passesFilters(venue, { ...NO_FILTERS, ...filters }, [], at('12:00'));

test('an age range matches each group that it touches, ends included', () => {
  const venue = aVenue('Hall', { ageMin: 5, ageMax: 6 });
  expect(AGE_GROUP_IDS.filter((age) => passes(venue, { ages: [age] }))).toEqual(['3-5', '6-9']);
});

test('a place with both sides matches indoor and outdoor', () => {
  const venue = aVenue('Mixed', { setting: 'both' });
  expect([passes(venue, { sides: ['indoor'] }), passes(venue, { sides: ['outdoor'] })]).toEqual([true, true]);
});

test('kinds of filter narrow each other, and choices within a kind widen it', () => {
  const filters = fc.record({
    sides: fc.subarray(['indoor', 'outdoor']),
    regions: fc.subarray([...REGION_IDS]),
    ages: fc.subarray(AGE_GROUP_IDS),
    costs: fc.subarray([...COST_TIERS]),
  });
  fc.assert(
    fc.property(fc.constantFrom(...catalogue.venues), filters, (venue, chosen) => {
      const byParts = Object.entries(chosen).every(
        ([kind, choices]) => !choices.length || choices.some((choice) => passes(venue, { [kind]: [choice] })),
      );
      expect(passes(venue, chosen)).toBe(byParts);
    }),
  );
});

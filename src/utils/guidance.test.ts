import fc from 'fast-check';
import { aReading, at, aVenue } from '../../test/support/fixtures';
import { airAt } from './air';
import { guidanceFor, venueWarning } from './guidance';
import { MINUTE } from './time';
import { translator } from './translate';

const t = translator('en');
const airOf = (pm25, psi24h, ageMinutes = 0) =>
  airAt([aReading(at('09:00'), pm25, { psi24h })], at('09:00') + ageMinutes * MINUTE);

test.each([
  [-11, undefined, null],
  [-10, 'fresh', 'Normal'],
  [90, 'fresh', 'Normal'],
  [91, 'stale', 'Normal'],
  [360, 'stale', 'Normal'],
  [361, 'expired', null],
])('a reading %i minutes old is %s, with the band %s', (age, freshness, band) => {
  const air = airOf(20, 40, age);
  expect([air.freshness, air.band]).toEqual([freshness, band]);
});

test("guidance is never softer than NEA's advice for children on either scale", () => {
  const anyAir = fc.property(fc.nat(320), fc.option(fc.nat(350)), fc.nat(480), (pm25, psi, age) => {
    const air = airOf(pm25, psi, age);
    const guidance = guidanceFor(air);
    const outdoors = t(guidance.outdoors);
    const fine = age <= 360 && pm25 <= 55 && psi <= 100;

    expect(guidance.verdict === 'verdict.Normal').toBe(fine);
    expect(/as usual/.test(outdoors)).toBe(fine);
    expect(/open the windows/.test(t(guidance.home))).toBe(fine);
    expect(venueWarning(aVenue('Park', { setting: 'outdoor' }), air) === undefined).toBe(fine);
    expect(venueWarning(aVenue('Hall'), air)).toBeUndefined();
    if (age > 360) return;
    expect(guidance.psi !== undefined).toBe(psi > 100);
    expect(guidance.urgent).toBe(pm25 > 150 || psi > 200);
    if (pm25 > 150) expect(outdoors).toMatch(/^Avoid all outdoor activity.*Staying home is best/);
    else if (psi > 200) expect(outdoors).toContain('Keep children indoors');
    else if (pm25 > 55) expect(outdoors).toMatch(/^Avoid .*strenuous/);
  });
  fc.assert(anyAir, { numRuns: 1000 });
});

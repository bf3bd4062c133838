import fc from 'fast-check';
import { aReading, at } from '../../test/support/fixtures';
import { mergeReadings } from './readings';
import { DAY, HOUR } from './time';

const now = at('15:20');

test('answers give the same cache in whatever order they arrive', () => {
  const reading = fc.tuple(fc.nat(30), fc.nat(3)).map(([hoursAgo, revision]) =>
    aReading(at('15:00') - hoursAgo * HOUR, revision, {
      fetchedAt: new Date(now + revision).toISOString(),
    }),
  );
  const cacheAfter = (answers) => answers.reduce((cache, answer) => mergeReadings(cache, answer, now), []);
  fc.assert(
    fc.property(fc.array(fc.array(reading)), (answers) => {
      expect(cacheAfter(answers)).toEqual(cacheAfter(answers.toReversed()));
    }),
  );
});

test('a revised hour replaces its value, under any offset, and a missing PSI replaces nothing', () => {
  const revised = aReading(at('15:00'), 70, { timestamp: '2027-01-09T07:00:00Z', psi24h: null });
  expect(mergeReadings([aReading(at('15:00'), 60)], [revised], now)).toEqual([{ ...revised, psi24h: 50 }]);
});

test('a reading from the future is refused, and an old one is kept until a newer one comes', () => {
  const old = [aReading(at('15:00') - 9 * DAY, 60)];
  expect(mergeReadings(old, [aReading(at('16:00'), 10)], now)).toEqual(old);
});

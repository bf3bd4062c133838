import { aReading, at } from '../../test/support/fixtures';
import { HOUR } from './time';
import { directionOf, trendPoints } from './trend';

test('the chart covers the 24 hours up to now, leaving out the instant 24 hours ago', () => {
  const readings = Array.from({ length: 27 }, (_, index) =>
    aReading(at('15:00') + (index - 25) * HOUR, index),
  );
  const values = trendPoints(readings, 'pm25OneHour', at('15:00')).map(({ value }) => value);
  expect([values.length, values[0], values.at(-1)]).toEqual([24, 2, 25]);
});

test.each([
  ['14:00', 20, 26, '15:20', 'rising'],
  ['14:00', 20, 24, '15:20', 'steady'],
  ['14:00', 200, 185, '15:20', 'steady'],
  ['14:00', 200, 170, '15:20', 'falling'],
  ['14:00', 55, 56, '15:20', 'rising'],
  ['11:00', 20, 90, '15:20', undefined],
  ['14:00', 20, 90, '16:31', undefined],
])('from %s at %i to 15:00 at %i, seen at %s, is %s', (time, before, latest, seenAt, direction) => {
  expect(directionOf([aReading(at(time), before), aReading(at('15:00'), latest)], at(seenAt))).toBe(
    direction,
  );
});

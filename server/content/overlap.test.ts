import fc from 'fast-check';
import { overlaps } from './overlap';

const WEEK_HOURS = 7 * 24;
const time = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

test('finds an overlap exactly when some hour of the week is open twice', () => {
  const row = fc.record({ day: fc.nat(6), open: fc.nat(23), close: fc.nat(24) });
  fc.assert(
    fc.property(fc.array(row, { maxLength: 5 }), (rows) => {
      const openHours = rows.flatMap(({ day, open, close }) =>
        Array.from(
          { length: close > open ? close - open : close + 24 - open },
          (_, i) => (day * 24 + open + i) % WEEK_HOURS,
        ),
      );
      const found = overlaps(
        rows.map(({ day, open, close }) => ({ day, open: time(open), close: time(close) })),
      );
      expect(found.length > 0).toBe(new Set(openHours).size < openHours.length);
    }),
    { numRuns: 2000 },
  );
});

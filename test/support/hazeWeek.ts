import fc from 'fast-check';
import { at } from './fixtures';

const MINUTE = 60_000;
const FLOORS = { Elevated: 56, High: 151, VeryHigh: 251 };
const many = (arbitrary, length) => fc.array(fc.noBias(arbitrary), { minLength: length, maxLength: length });
const time = fc.constantFrom('00:00', '06:30', '07:00', '13:15', '22:00');

/** A week of wandering air, a phone's preferences, and its checks, some of whose answers get lost. */
export const hazeWeek = fc.record({
  air: many(fc.integer({ min: -90, max: 90 }), 168).map((steps) => {
    let value = 100;
    return steps.map((step) => (value = Math.min(340, Math.max(0, value + step))));
  }),
  prefs: fc.record({
    thresholdBand: fc.constantFrom(...Object.keys(FLOORS)),
    quietStart: time,
    quietEnd: time,
  }),
  utcOffsetMinutes: fc.constantFrom(480, 0, 330, -300),
  checks: many(
    fc.record({
      after: fc.constantFrom(1, 15, 15, 20, 45, 60, 180, 400),
      lose: fc.constantFrom(null, null, null, 'collect', 'shown'),
    }),
    160,
  ),
});

/** Plays the week through `check`, which gives the kind of notice that rang, and holds each outcome to the promises made to parents. */
export async function expectFairWeek({ air, prefs, utcOffsetMinutes, checks }, check) {
  const { thresholdBand, quietStart, quietEnd } = prefs;
  let minutes = 0;
  let last = { kind: 'recovered', minutes: -Infinity };

  for (const { after, lose } of checks) {
    minutes += after;
    const pm25 = air[Math.floor(minutes / 60)];
    if (pm25 === undefined) break;
    const now = at('00:00') + minutes * MINUTE;
    const kind = await check({ now, pm25, lose });

    const clock = new Date(now + utcOffsetMinutes * MINUTE).toISOString().slice(11, 16);
    const [afterStart, beforeEnd] = [clock >= quietStart, clock < quietEnd];
    const quiet = quietStart > quietEnd ? afterStart || beforeEnd : afterStart && beforeEnd;
    const allowed = !quiet && minutes - last.minutes >= 180 && lose !== 'collect';
    const truth = pm25 >= FLOORS[thresholdBand] ? 'worsened' : 'recovered';

    expect({ minutes, kind: kind ?? 'none' }).toEqual({
      minutes,
      kind: allowed && truth !== last.kind ? truth : 'none',
    });
    if (kind) last = { kind, minutes };
  }
}

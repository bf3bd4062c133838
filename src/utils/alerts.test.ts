import fc from 'fast-check';
import { aReading, at } from '../../test/support/fixtures';
import { expectFairWeek, hazeWeek } from '../../test/support/hazeWeek';
import { afterShowing, dueNotice, endsWarning, NEVER_TOLD } from './alerts';
import { startOfHour } from './time';

const prefs = { regionId: 'east', thresholdBand: 'High', quietStart: '00:00', quietEnd: '00:00' };

test('no notice in quiet hours, none within three hours, no recovery in bad air, and none missed', async () => {
  await fc.assert(
    fc.asyncProperty(hazeWeek, (week) => {
      let memory = NEVER_TOLD;
      return expectFairWeek(week, ({ now, pm25, lose }) => {
        const due = dueNotice({ ...week, memory, now, reading: aReading(startOfHour(now), pm25) });
        if (!due || lose === 'collect') return null;
        memory = afterShowing(memory, due, now);
        // The phone repeats a confirmation whose answer it never got.
        if (lose === 'shown') memory = afterShowing(memory, due, now + 900_000);
        return due;
      });
    }),
  );
});

test.each([
  ['10:30', true, 40, 'recovered'],
  ['10:31', true, 40, null],
  ['15:00', false, 160, 'worsened'],
  ['15:01', false, 160, null],
  ['08:49', false, 160, null],
])('at %s, warned %s, a 09:00 reading of %i gives %s', (time, warned, pm25, due) => {
  const check = { prefs, memory: { warned, lastShownAt: null }, utcOffsetMinutes: 480 };
  expect(dueNotice({ ...check, reading: aReading(at('09:00'), pm25), now: at(time) })).toBe(due);
});

test.each([
  ['turning alerts off', null, 160, true],
  ['changing region', { regionId: 'west' }, 160, true],
  ['raising the threshold above the air', { thresholdBand: 'VeryHigh' }, 160, true],
  ['raising it when the air is higher still', { thresholdBand: 'VeryHigh' }, 260, false],
  ['raising it when a recovery is owed', { thresholdBand: 'VeryHigh' }, 40, false],
  ['changing quiet hours', { quietEnd: '07:00' }, 160, false],
])('%s (%j, PM2.5 %i) ends the warning silently: %s', (_, change, pm25, ends) => {
  expect(endsWarning(prefs, change && { ...prefs, ...change }, aReading(at('09:00'), pm25))).toBe(ends);
});

import fc from 'fast-check';
import { at, aVenue, daily } from '../../test/support/fixtures';
import { hoursDoubt, isOpen, openStatus } from './hours';
import { formatOpenStatus } from './hoursText';
import { MINUTE, minutesOf, wallClock } from './time';
import { translator } from './translate';

const SUNDAY = '2027-01-10';
const holidays = [{ date: SUNDAY, names: { en: 'A holiday' } }];
const label = (venue, now, days = []) => formatOpenStatus(translator('en'), openStatus(venue, days, now));

test.each(
  [
    [daily('09:00', '18:00'), at('08:59'), 'Closed, opens 9 am'],
    [daily('09:00', '18:00'), at('09:00'), 'Open until 6 pm'],
    [daily('09:00', '18:30'), at('17:30'), 'Closes soon, at 6:30 pm'],
    [daily('09:00', '18:00'), at('18:00'), 'Closed, opens Sun 9 am'],
    [[{ day: 6, open: '19:00', close: '04:00' }], at('02:00', SUNDAY), 'Open until 4 am'],
    [[{ day: 6, open: '09:00', close: '12:00' }], at('13:00'), 'Closed, opens 16 Jan 9 am'],
    [daily('00:00', '00:00'), at('23:30'), 'Open 24 hours'],
    [daily('06:00', '06:00'), at('05:30'), 'Open 24 hours'],
    [daily('09:00', '24:00'), at('20:00'), 'Open until midnight'],
    [[...daily('16:00', '20:00'), ...daily('10:00', '15:00')], at('15:30'), 'Closed, opens 4 pm'],
    [[...daily('10:00', '15:00'), ...daily('15:00', '20:00')], at('14:30'), 'Open until 8 pm'],
    [[], at('12:00'), 'Hours unknown'],
  ].map(([hours, now, text]) => ({ hours, now, text })),
)('$hours.0.open to $hours.0.close reads $text', ({ hours, now, text }) => {
  expect(label({ hours }, now)).toBe(text);
});

test('a holiday rule replaces the weekday, and a dated exception replaces both', () => {
  const venue = { hours: daily('09:00', '18:00'), holidayHours: [] };
  const exceptions = [{ date: SUNDAY, periods: [{ open: '10:00', close: '14:00' }] }];
  expect(label(venue, at('12:00', SUNDAY), holidays)).toBe('Closed, opens Mon 9 am');
  expect(label({ ...venue, exceptions }, at('12:00', SUNDAY), holidays)).toBe('Open until 2 pm');
});

test('a holiday with no rule adds a doubt, on the day and when it is the next opening', () => {
  const doubt = (now, rest) =>
    openStatus({ hours: daily('09:00', '18:00'), ...rest }, holidays, now).mayDiffer;
  expect([at('12:00'), at('20:00'), at('12:00', SUNDAY)].map((now) => doubt(now))).toEqual([
    false,
    true,
    true,
  ]);
  expect(doubt(at('12:00', SUNDAY), { holidayHours: 'usual' })).toBe(false);
});

test('any timetable agrees with a minute-by-minute painting of its week', () => {
  const WEEK = 7 * 1440;
  const time = fc.constantFrom('00:00', '04:00', '09:00', '12:30', '18:00', '23:59');
  const row = fc.record({ day: fc.nat(6), open: time, close: fc.oneof(time, fc.constant('24:00')) });
  const minute = fc.oneof(
    fc.nat(WEEK - 1),
    fc.nat(7 * 48 - 1).map((halfHour) => halfHour * 30),
  );

  const agrees = fc.property(fc.array(row, { minLength: 1, maxLength: 12 }), minute, (hours, start) => {
    const painted = new Uint8Array(WEEK);
    for (const { day, open, close } of hours) {
      let tick = day * 1440 + minutesOf(open);
      do painted[tick++ % WEEK] = 1;
      while (tick % 1440 !== minutesOf(close) % 1440);
    }
    let change = 1;
    while (change < WEEK && painted[(start + change) % WEEK] === painted[start]) change++;

    const now = at('00:00', SUNDAY) + start * MINUTE;
    const status = openStatus({ hours }, [], now);
    const { date, minutes } = wallClock(now + change * MINUTE);
    expect(isOpen(status)).toBe(painted[start] === 1);
    if (!painted[start]) expect(status.opens).toMatchObject({ day: { date }, minutes });
    else if (change >= 1440) expect(status.state).toBe('allDay');
    else expect(status).toMatchObject({ until: minutes, state: change <= 60 ? 'closesSoon' : 'open' });
  });
  fc.assert(agrees, { numRuns: 1000 });
});

test.each([
  [['2026-10-11', null], undefined],
  [['2026'], undefined],
  [['2025-12', '2013'], { year: '2025' }],
  [[null], 'undated'],
])('hours from sources dated %j give the doubt %j', (dates, doubt) => {
  const sources = [
    ...dates.map((date) => ({ date, supports: ['hours'] })),
    { date: '2027', supports: ['cost'] },
  ];
  expect(hoursDoubt(aVenue('Hall', { sources }), at('12:00'))).toEqual(doubt);
});

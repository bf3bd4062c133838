import type { Holiday, Period, Venue } from '../types/venue';
import { DAY, minutesOf, wallClock } from './time';

const DAY_MINUTES = 24 * 60;
const CLOSES_SOON_MINUTES = 60;
const LOOK_AHEAD_DAYS = 14;

type Timetable = Pick<Venue, 'hours' | 'holidayHours' | 'exceptions'>;

export interface VenueDay {
  date: string;
  weekday: number;
  /** 0 is today in Singapore. */
  daysAhead: number;
  /** Empty when closed, and undefined when unknown. */
  periods?: Period[];
  holiday?: Holiday;
  /** A public holiday that the venue has no rule for. */
  mayDiffer: boolean;
}

export type OpenStatus = { mayDiffer: boolean } & (
  | { state: 'unknown' | 'allDay' }
  /** `until` is in minutes since midnight. */
  | { state: 'open' | 'closesSoon'; until: number }
  | { state: 'closed'; opens?: { day: VenueDay; minutes: number } }
);

export function venueDay(
  venue: Timetable,
  holidays: readonly Holiday[],
  now: number,
  daysAhead: number,
): VenueDay {
  const { date, weekday } = wallClock(now + daysAhead * DAY);
  const holiday = holidays.find((day) => day.date === date);
  const usual = venue.hours.length ? venue.hours.filter(({ day }) => day === weekday) : undefined;
  const rule = venue.exceptions?.find((day) => day.date === date)?.periods ?? (holiday && venue.holidayHours);
  const periods = Array.isArray(rule) ? rule : usual;
  return {
    date,
    weekday,
    daysAhead,
    periods: periods && [...periods].sort((a, b) => minutesOf(a.open) - minutesOf(b.open)),
    holiday,
    mayDiffer: Boolean(holiday && usual && !rule),
  };
}

/** A close at or before the open is on the next day, so equal times last 24 hours. */
function lengthOf({ open, close }: Period): number {
  const length = minutesOf(close) - minutesOf(open);
  return length > 0 ? length : length + DAY_MINUTES;
}

export function isAllDay(period: Period): boolean {
  return lengthOf(period) === DAY_MINUTES;
}

/** Whether a venue is open at `now`, in Singapore's time, and when that next changes. */
export function openStatus(venue: Timetable, holidays: readonly Holiday[], now: number): OpenStatus {
  const today = venueDay(venue, holidays, now, 0);
  const { mayDiffer } = today;
  if (!today.periods) return { state: 'unknown', mayDiffer };

  // All in minutes from today's midnight. `reach` follows periods that touch or overlap from now on.
  const { minutes } = wallClock(now);
  let reach = minutes;
  for (let daysAhead = -1; daysAhead <= (reach > minutes ? 1 : LOOK_AHEAD_DAYS); daysAhead++) {
    const day = venueDay(venue, holidays, now, daysAhead);
    if (!day.periods && daysAhead > 0) break;
    for (const period of day.periods ?? []) {
      const start = daysAhead * DAY_MINUTES + minutesOf(period.open);
      if (start <= reach) {
        reach = Math.max(reach, start + lengthOf(period));
      } else if (reach === minutes) {
        const opens = { day, minutes: minutesOf(period.open) };
        return { state: 'closed', opens, mayDiffer: mayDiffer || day.mayDiffer };
      }
    }
  }

  const left = reach - minutes;
  if (left === 0) return { state: 'closed', mayDiffer };
  if (left >= DAY_MINUTES) return { state: 'allDay', mayDiffer };
  return {
    state: left <= CLOSES_SOON_MINUTES ? 'closesSoon' : 'open',
    until: reach % DAY_MINUTES,
    mayDiffer,
  };
}

export function isOpen({ state }: OpenStatus): boolean {
  return state !== 'closed' && state !== 'unknown';
}

/** Why a venue's hours deserve a second look: no dated source, or none from the past year. */
export function hoursDoubt({ hours, sources }: Venue, now: number): 'undated' | { year: string } | undefined {
  if (!hours.length) return undefined;
  const newest = sources
    .flatMap(({ date, supports }) => (date && supports.includes('hours') ? [date] : []))
    .sort()
    .at(-1);
  if (!newest) return 'undated';
  const aYearAgo = wallClock(now - 365 * DAY).date;
  return newest < aYearAgo.slice(0, newest.length) ? { year: newest.slice(0, 4) } : undefined;
}

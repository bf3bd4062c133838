import type { TextKey, Translate } from '../types/language';
import { DAY, HOUR, MINUTE, SINGAPORE_OFFSET_MINUTES, wallClock } from './time';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'] as const;

/** Chinese, Malay and Tamil name more parts of the day than am and pm. */
function partOfDay(hour: number): TextKey {
  if (hour === 0) return 'time.midnight';
  if (hour < 6) return 'time.dawn';
  if (hour < 12) return 'time.morning';
  if (hour === 12) return 'time.noon';
  if (hour < 16) return 'time.afternoon';
  return hour < 19 ? 'time.evening' : 'time.night';
}

/** Minutes since midnight as "9 pm" or "9:30 pm". */
export function formatMinutes(t: Translate, minutes: number): string {
  const hour = Math.floor(minutes / 60) % 24;
  const hour12 = String(hour % 12 || 12);
  const full = `${hour12}:${String(minutes % 60).padStart(2, '0')}`;
  return t(partOfDay(hour), { time: minutes % 60 ? full : t('time.onTheHour', { hour: hour12 }) });
}

/** The time in Singapore at an instant. */
export function formatTime(t: Translate, instant: number): string {
  return formatMinutes(t, wallClock(instant).minutes);
}

/** Day 0 is Sunday. */
export function formatWeekday(t: Translate, weekday: number, length: 'short' | 'long'): string {
  return t(`weekday.${length}.${WEEKDAYS[weekday % 7] ?? 'sun'}`);
}

/** YYYY-MM-DD as "9 Jan". */
export function formatDate(t: Translate, date: string): string {
  const month = t(`month.${MONTHS[Number(date.slice(5, 7)) - 1] ?? 'jan'}`);
  return t('time.date', { month, day: Number(date.slice(8)) });
}

/** The time in Singapore, with its date unless that is today's. */
export function formatMoment(t: Translate, instant: number, now: number): string {
  const { date } = wallClock(instant);
  const time = formatTime(t, instant);
  return date === wallClock(now).date ? time : t('time.dateAndTime', { date: formatDate(t, date), time });
}

/** Marks a time as Singapore's when the phone is in another zone. */
export function withZone(t: Translate, time: string, phoneOffsetMinutes: number): string {
  return phoneOffsetMinutes === SINGAPORE_OFFSET_MINUTES ? time : t('time.inSingapore', { time });
}

const AGE_UNITS = [
  [365 * DAY, 'year'],
  [30 * DAY, 'month'],
  [7 * DAY, 'week'],
  [DAY, 'day'],
  [HOUR, 'hour'],
  [MINUTE, 'minute'],
] as const;

/** "just now", "1 hour ago", "3 weeks ago". */
export function formatAgo(t: Translate, instant: number, now: number): string {
  for (const [length, unit] of AGE_UNITS) {
    const n = Math.floor((now - instant) / length);
    if (n >= 1) return t(n === 1 ? `ago.${unit}` : `ago.${unit}s`, { n });
  }
  return t('ago.now');
}

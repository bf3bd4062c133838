import type { BandKey, Freshness, Reading } from '../types/reading';
import { bandOf } from './bands';
import { HOUR, MINUTE } from './time';

export const STALE_AFTER = 90 * MINUTE;
export const EXPIRED_AFTER = 6 * HOUR;
const FUTURE_TOLERANCE = 10 * MINUTE;

type Timed = Pick<Reading, 'timestamp'>;

/** A reading stamped well ahead of the clock is invalid: it would look fresh for too long. */
export function isFromFuture({ timestamp }: Timed, now: number): boolean {
  return Date.parse(timestamp) - now > FUTURE_TOLERANCE;
}

export function freshnessOf({ timestamp }: Timed, now: number): Freshness {
  const age = now - Date.parse(timestamp);
  if (age > EXPIRED_AFTER) return 'expired';
  return age > STALE_AFTER ? 'stale' : 'fresh';
}

/** The band to act on now. Null when there is no valid reading from the last six hours. */
export function currentBand(reading: Reading | undefined, now: number): BandKey | null {
  if (!reading || isFromFuture(reading, now) || freshnessOf(reading, now) === 'expired') return null;
  return bandOf(reading.pm25OneHour);
}

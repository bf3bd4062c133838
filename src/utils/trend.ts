import type { Reading } from '../types/reading';
import { bandOf } from './bands';
import { STALE_AFTER } from './freshness';
import { DAY, HOUR } from './time';

export interface TrendPoint {
  time: number;
  value: number;
  /** The hour before has a point too, so the line runs between them. */
  joined: boolean;
}

export type Direction = 'rising' | 'falling' | 'steady';

/** One point for each hour in (now - 24 h, now] that has a value. `readings` are oldest first. */
export function trendPoints(
  readings: readonly Reading[],
  measure: 'pm25OneHour' | 'psi24h',
  now: number,
): TrendPoint[] {
  const points: TrendPoint[] = [];
  for (const reading of readings) {
    const time = Date.parse(reading.timestamp);
    const value = reading[measure];
    if (value === null || time <= now - DAY || time > now) continue;
    points.push({ time, value, joined: time - (points.at(-1)?.time ?? -Infinity) <= HOUR });
  }
  return points;
}

/**
 * How PM2.5 moved since the previous reading. Under 5 µg/m³ or 10% is noise, unless it changed the band.
 * Undefined when the readings are too old or too far apart to describe the present.
 */
export function directionOf(readings: readonly Reading[], now: number): Direction | undefined {
  const [before, latest] = trendPoints(readings, 'pm25OneHour', now).slice(-2);
  if (!before || !latest || now - latest.time > STALE_AFTER || latest.time - before.time > 2 * HOUR) {
    return undefined;
  }
  const change = latest.value - before.value;
  const slight = Math.abs(change) < Math.max(5, before.value / 10);
  if (slight && bandOf(before.value) === bandOf(latest.value)) return 'steady';
  return change > 0 ? 'rising' : 'falling';
}

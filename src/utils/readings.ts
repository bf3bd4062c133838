import type { Reading } from '../types/reading';
import { isFromFuture } from './freshness';
import { DAY } from './time';

/**
 * Adds one region's incoming readings to its cached ones, oldest first. Hours are merged one by one,
 * so a slow answer cannot undo a later one. A day is kept behind the newest, however old that is.
 */
export function mergeReadings(
  cached: readonly Reading[],
  incoming: readonly Reading[],
  now: number,
): Reading[] {
  const byHour = new Map(cached.map((reading) => [Date.parse(reading.timestamp), reading]));
  for (const reading of incoming) {
    const hour = Date.parse(reading.timestamp);
    const held = byHour.get(hour);
    if (isFromFuture(reading, now) || (held && Date.parse(held.fetchedAt) > Date.parse(reading.fetchedAt)))
      continue;
    byHour.set(hour, { ...reading, psi24h: reading.psi24h ?? held?.psi24h ?? null });
  }
  const oldest = Math.min(now, Math.max(...byHour.keys())) - DAY;
  return [...byHour]
    .filter(([hour]) => hour > oldest)
    .sort(([a], [b]) => a - b)
    .map(([, reading]) => reading);
}

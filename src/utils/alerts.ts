import type { AlertPrefs, NoticeKind } from '../types/alerts';
import type { Reading } from '../types/reading';
import { bandOf, isAtLeast } from './bands';
import { currentBand, freshnessOf } from './freshness';
import { HOUR, minutesOf, wallClock } from './time';

export const NOTICE_GAP = 3 * HOUR;

/** What one phone has been told about one region. */
export interface AlertMemory {
  warned: boolean;
  lastShownAt: number | null;
}

export const NEVER_TOLD: AlertMemory = { warned: false, lastShownAt: null };

interface Check {
  prefs: AlertPrefs;
  memory: AlertMemory;
  /** The newest reading of the watched region. */
  reading: Reading | undefined;
  now: number;
  utcOffsetMinutes: number;
}

export function meetsThreshold(reading: Reading, { thresholdBand }: AlertPrefs): boolean {
  return isAtLeast(bandOf(reading.pm25OneHour), thresholdBand);
}

/** Quiet hours are [start, end) on the phone's clock. Equal times mean none. */
function isQuiet({ prefs, now, utcOffsetMinutes }: Check): boolean {
  const { minutes } = wallClock(now, utcOffsetMinutes);
  const start = minutesOf(prefs.quietStart);
  const end = minutesOf(prefs.quietEnd);
  return start <= end ? minutes >= start && minutes < end : minutes >= start || minutes < end;
}

/**
 * Decided afresh at each collection. A notice queued in advance could announce a recovery after the
 * haze had returned, or ring in quiet hours.
 */
export function dueNotice(check: Check): NoticeKind | null {
  const { prefs, memory, reading, now } = check;
  if (!reading || !currentBand(reading, now)) return null;

  const bad = meetsThreshold(reading, prefs);
  if (bad === memory.warned || isQuiet(check)) return null;
  if (memory.lastShownAt !== null && now - memory.lastShownAt < NOTICE_GAP) return null;
  if (bad) return 'worsened';
  return freshnessOf(reading, now) === 'fresh' ? 'recovered' : null;
}

/** Memory moves only when the phone confirms a notice. A repeated or overtaken confirmation changes nothing. */
export function afterShowing(memory: AlertMemory, kind: NoticeKind, shownAt: number): AlertMemory {
  const warned = kind === 'worsened';
  const known = warned === memory.warned || shownAt <= (memory.lastShownAt ?? -Infinity);
  return known ? memory : { warned, lastShownAt: shownAt };
}

/**
 * Whether a change of preferences ends the warning for the region watched so far, without a recovery
 * notice. `next` is null when alerts are turned off, and `reading` is that region's newest.
 */
export function endsWarning(
  previous: AlertPrefs,
  next: AlertPrefs | null,
  reading: Reading | undefined,
): boolean {
  if (next?.regionId !== previous.regionId) return true;
  return reading !== undefined && meetsThreshold(reading, previous) && !meetsThreshold(reading, next);
}

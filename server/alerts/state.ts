import type { AlertPrefs, Collection, Shown } from '../../src/types/alerts';
import { afterShowing, dueNotice, endsWarning, NEVER_TOLD } from '../../src/utils/alerts';
import type { Snapshot } from '../readings/memory';
import type { Device } from './devices';

export function collect(
  { prefs, memory }: Device,
  air: Snapshot,
  now: number,
  utcOffsetMinutes: number,
): Collection {
  if (!prefs) return { due: null, reading: null };
  const reading = air.latest(prefs.regionId);
  const told = memory[prefs.regionId] ?? NEVER_TOLD;
  return {
    due: dueNotice({ prefs, memory: told, reading, now, utcOffsetMinutes }),
    reading: reading ?? null,
  };
}

/** `next` is null when alerts are turned off. */
export function withPrefs({ prefs, memory }: Device, next: AlertPrefs | null, air: Snapshot): Device {
  const told = prefs && memory[prefs.regionId];
  if (!told || !endsWarning(prefs, next, air.latest(prefs.regionId))) return { prefs: next, memory };
  return { prefs: next, memory: { ...memory, [prefs.regionId]: { ...told, warned: false } } };
}

export function withShown(
  { prefs, memory }: Device,
  { kind, regionId, shownAt }: Shown,
  now: number,
): Device {
  const told = afterShowing(memory[regionId] ?? NEVER_TOLD, kind, Math.min(Date.parse(shownAt), now));
  // A confirmation that arrives after its region was dropped still counts towards the gap between notices.
  const warned = told.warned && prefs?.regionId === regionId;
  return { prefs, memory: { ...memory, [regionId]: { ...told, warned } } };
}

import type { Clock } from '../../src/types/clock';
import { readingsSchema, type Reading } from '../../src/types/reading';
import { REGION_IDS, type RegionId } from '../../src/types/region';
import { isFromFuture } from '../../src/utils/freshness';
import { HOUR, MINUTE, startOfHour } from '../../src/utils/time';
import type { Database } from '../db/database';
import { oneAtATime } from '../repeat';
import { findReadings, findRevision } from './repository';

export const MAX_HISTORY_HOURS = 168;
/** Twice what can be asked for, so that the window is still full when the clock is set back. */
const HELD_PER_REGION = 2 * MAX_HISTORY_HOURS;

/** The readings that are valid during one minute. It never changes, so answers can be cached against it. */
export interface Snapshot {
  latest(regionId: RegionId): Reading | undefined;
  /** The newest reading of every region that has one. */
  allLatest(): Reading[];
  history(regionId: RegionId, hours: number): Reading[];
}

export interface Readings {
  current(): Snapshot;
  /** Catches up with the database. */
  refresh: () => Promise<void>;
}

function snapshotAt(held: Reading[], now: number): Snapshot {
  const valid = held.filter((reading) => !isFromFuture(reading, now));
  const newest = new Map(valid.map((reading) => [reading.regionId, reading]));
  return {
    latest: (regionId) => newest.get(regionId),
    allLatest: () => [...newest.values()],
    history: (regionId, hours) =>
      valid.filter(
        (reading) => reading.regionId === regionId && Date.parse(reading.timestamp) > now - hours * HOUR,
      ),
  };
}

/** Keeps the recent readings in memory, so that serving them needs no query and outlasts a database outage. */
export function holdReadings(db: Database, clock: Clock): Readings {
  let held: Reading[] = [];
  let heldVersion = '';
  let cached: { minute: number; snapshot: Snapshot } | undefined;

  async function refresh(): Promise<void> {
    const now = clock.now();
    const version = `${await findRevision(db)} at ${startOfHour(now)}`;
    if (version === heldVersion) return;
    const found: Reading[] = [];
    for (const regionId of REGION_IDS)
      found.push(...(await findReadings(db, regionId, HELD_PER_REGION, now)));
    [held, heldVersion, cached] = [readingsSchema.parse(found), version, undefined];
  }

  return {
    current() {
      const minute = Math.floor(clock.now() / MINUTE) * MINUTE;
      if (cached?.minute !== minute) cached = { minute, snapshot: snapshotAt(held, minute) };
      return cached.snapshot;
    },
    refresh: oneAtATime(refresh).run,
  };
}

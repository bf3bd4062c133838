import type { Reading } from '../../src/types/reading';
import type { RegionId } from '../../src/types/region';
import { toSingaporeIso } from '../../src/utils/time';
import type { Database } from '../db/database';
import type { Feed, Measurement } from './wire';

/** Adds new hours and revises changed ones. The revision moves only if one of the two happened. */
export async function saveMeasurements(
  db: Database,
  feed: Feed,
  measurements: Measurement[],
  now: number,
): Promise<void> {
  if (measurements.length === 0) return;
  const rows = measurements.map(({ regionId, timestamp, value }) => ({
    region_id: regionId,
    feed,
    measured_at: new Date(timestamp),
    value,
    fetched_at: new Date(now),
  }));
  await db
    .with('changed', (query) =>
      query
        .insertInto('measurements')
        .values(rows)
        .onConflict((conflict) =>
          conflict
            .columns(['region_id', 'feed', 'measured_at'])
            .doUpdateSet((row) => ({ value: row.ref('excluded.value'), fetched_at: new Date(now) }))
            .whereRef('measurements.value', '<>', 'excluded.value'),
        )
        .returning('value'),
    )
    .updateTable('measurements_revision')
    .set((row) => ({ revision: row('revision', '+', 1) }))
    .where((query) => query.exists(query.selectFrom('changed').select('value')))
    .execute();
}

export async function findRevision(db: Database): Promise<number> {
  return (await db.selectFrom('measurements_revision').select('revision').executeTakeFirstOrThrow()).revision;
}

/**
 * A region's last `count` readings up to `now`, however old, and any after it. Oldest first.
 * An hour is a reading once it has a PM2.5 value, with or without a PSI.
 */
export async function findReadings(
  db: Database,
  regionId: RegionId,
  count: number,
  now: number,
): Promise<Reading[]> {
  const joined = db
    .selectFrom('measurements as pm25')
    .leftJoin('measurements as psi', (join) =>
      join
        .on('psi.region_id', '=', regionId)
        .on('psi.feed', '=', 'psi')
        .onRef('psi.measured_at', '=', 'pm25.measured_at'),
    )
    .where('pm25.region_id', '=', regionId)
    .where('pm25.feed', '=', 'pm25')
    .select(({ fn }) => [
      'pm25.measured_at',
      'pm25.value as pm25',
      'psi.value as psi',
      fn<Date>('greatest', ['pm25.fetched_at', 'psi.fetched_at']).as('fetched_at'),
    ]);
  const past = joined
    .where('pm25.measured_at', '<=', new Date(now))
    .orderBy('pm25.measured_at', 'desc')
    .limit(count);
  const ahead = joined.where('pm25.measured_at', '>', new Date(now));
  const rows = await db
    .selectFrom(past.as('past'))
    .selectAll()
    .unionAll(ahead)
    .orderBy('measured_at')
    .execute();

  return rows.map((row) => ({
    regionId,
    timestamp: toSingaporeIso(row.measured_at.getTime()),
    pm25OneHour: row.pm25,
    psi24h: row.psi,
    fetchedAt: toSingaporeIso(row.fetched_at.getTime()),
  }));
}

import DataLoader from 'dataloader';
import type { Selectable } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { admit, newToken } from '../http/tokens';

/** A phone's alert preferences (null when alerts are off), and what it has been told about each region. */
export type Device = Pick<Selectable<Tables['devices']>, 'prefs' | 'memory'>;

export async function registerDevice(db: Database, now: number): Promise<string> {
  const { token, tokenHash } = newToken();
  await db
    .insertInto('devices')
    .values({ token_hash: tokenHash, last_seen_at: new Date(now) })
    .execute();
  return token;
}

const COLUMNS = ['prefs', 'memory', 'last_seen_at'] as const;

/** Phones that collect in the same turn of the event loop share one query. Nothing is cached. */
export function deviceFinder(db: Database): (tokenHash: Buffer, now: number) => Promise<Device> {
  const loader = new DataLoader(
    async (hashes: readonly Buffer[]) => {
      const rows = await db
        .selectFrom('devices')
        .select(['token_hash', ...COLUMNS])
        .where('token_hash', 'in', hashes)
        .execute();
      const found = new Map(rows.map((row) => [row.token_hash.toString('hex'), row]));
      return hashes.map((tokenHash) => found.get(tokenHash.toString('hex')));
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
  );
  return async (tokenHash, now) => admit(db, 'devices', tokenHash, await loader.load(tokenHash), now);
}

/** Locks the row, so that changes from two processes apply one after the other. */
export async function changeDevice(
  db: Database,
  tokenHash: Buffer,
  now: number,
  change: (device: Device) => Device,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const row = await trx
      .selectFrom('devices')
      .select(COLUMNS)
      .where('token_hash', '=', tokenHash)
      .forUpdate()
      .executeTakeFirst();
    const { prefs, memory } = change(await admit(trx, 'devices', tokenHash, row, now));
    await trx
      .updateTable('devices')
      .set({ prefs: prefs && JSON.stringify(prefs), memory: JSON.stringify(memory) })
      .where('token_hash', '=', tokenHash)
      .execute();
  });
}

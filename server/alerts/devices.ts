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

const selectDevice = (db: Database, tokenHash: Buffer) =>
  db.selectFrom('devices').select(['prefs', 'memory', 'last_seen_at']).where('token_hash', '=', tokenHash);

export async function findDevice(db: Database, tokenHash: Buffer, now: number): Promise<Device> {
  return admit(db, 'devices', tokenHash, await selectDevice(db, tokenHash).executeTakeFirst(), now);
}

/** Locks the row, so that changes from two processes apply one after the other. */
export async function changeDevice(
  db: Database,
  tokenHash: Buffer,
  now: number,
  change: (device: Device) => Device,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const row = await selectDevice(trx, tokenHash).forUpdate().executeTakeFirst();
    const { prefs, memory } = change(await admit(trx, 'devices', tokenHash, row, now));
    await trx
      .updateTable('devices')
      .set({ prefs: prefs && JSON.stringify(prefs), memory: JSON.stringify(memory) })
      .where('token_hash', '=', tokenHash)
      .execute();
  });
}

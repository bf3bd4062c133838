import type { Favourite } from '../../src/types/favourite';
import type { Settings } from '../../src/types/settings';
import { DEFAULT_SETTINGS } from '../../src/utils/settings';
import type { Database } from '../db/database';
import { BODY_LIMIT, invalidToken, tooLarge } from '../http/errors';

interface Synced {
  favourites: Favourite[];
  settings: Settings;
}
type Kind = keyof Synced;

/** The default settings carry no stamps, so anything that a phone sends outranks them. */
const NEVER_SYNCED: Synced = { favourites: [], settings: DEFAULT_SETTINGS };

export async function findSynced<K extends Kind>(db: Database, userId: string, kind: K): Promise<Synced[K]> {
  const column: Kind = kind;
  const row = await db
    .selectFrom('users')
    .select(column)
    .where('id', '=', userId)
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  // The account was deleted after this request's session was checked.
  if (!row) throw invalidToken();
  return (row[kind] as Synced[K] | null) ?? NEVER_SYNCED[kind];
}

/** Reading inside the transaction locks the row, so simultaneous merges each see the one before. */
export function changeSynced<K extends Kind>(
  db: Database,
  userId: string,
  kind: K,
  merge: (stored: Synced[K]) => Synced[K],
): Promise<Synced[K]> {
  return db.transaction().execute(async (trx) => {
    const stored = await findSynced(trx, userId, kind);
    const merged = merge(stored);
    const json = JSON.stringify(merged);
    // A stamp may have any number of decimals, and a phone must be able to send back all that it gets.
    if (json.length > BODY_LIMIT) throw tooLarge(kind);
    if (json !== JSON.stringify(stored)) {
      await trx
        .updateTable('users')
        .set({ [kind]: json })
        .where('id', '=', userId)
        .execute();
    }
    return merged;
  });
}

import { sql } from 'kysely';
import type { Catalogue } from '../../src/types/venue';
import type { Database } from '../db/database';

/** The newest published catalogue, if its version is above `version`. */
export async function findCatalogueAfter(
  db: Database,
  version: number,
): Promise<{ version: number; content: unknown } | undefined> {
  const row = await db
    .selectFrom('catalogues')
    .select(['version', 'content'])
    .where('version', '>', String(version))
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row && { ...row, version: Number(row.version) };
}

/** False, with nothing changed, unless the version is above every published one: phones take only a newer version. */
export function publishCatalogue(db: Database, catalogue: Catalogue, now: number): Promise<boolean> {
  const { version } = catalogue;
  return db.transaction().execute(async (trx) => {
    await sql`lock table catalogues in exclusive mode`.execute(trx);
    if (await findCatalogueAfter(trx, version - 1)) return false;
    await trx
      .insertInto('catalogues')
      .values({ version, content: JSON.stringify(catalogue), published_at: new Date(now) })
      .execute();
    return true;
  });
}

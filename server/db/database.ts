import { Kysely, Migrator, PostgresDialect } from 'kysely';
import { SECOND } from '../../src/utils/time';
import { migrations } from './migrations';
import { createPool } from './pool';
import type { Tables } from './tables';

export { DatabaseAway } from './pool';

export type Database = Kysely<Tables>;

/** Short enough that a phone, which waits ten seconds, still hears the 503. */
const TIMEOUT = 8 * SECOND;

function connect(connectionString: string, queryTimeout?: number): Database {
  const pool = createPool({
    connectionString,
    fallback_application_name: 'kiteday',
    connectionTimeoutMillis: TIMEOUT,
    query_timeout: queryTimeout,
  });
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** Brings the schema up to date, then connects. Kysely's lock lets one process migrate while others wait. */
export async function openDatabase(url: string): Promise<Database> {
  const db = connect(url);
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  await db.destroy();
  if (error) throw error as Error;
  return connect(url, TIMEOUT);
}

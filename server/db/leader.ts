import { sql } from 'kysely';
import { SECOND } from '../../src/utils/time';
import { pause } from '../repeat';
import type { Database } from './database';

/** Advisory locks with two keys never collide with those that have one. */
const LOCK = sql.raw('1, 1');

/**
 * Runs `lead` if no other process is leading, and returns at once otherwise. The term ends when `stop`
 * fires or the connection that holds the lock is lost.
 */
export async function whileLeader(
  db: Database,
  stop: AbortSignal,
  lead: (term: AbortSignal) => Promise<unknown>,
): Promise<void> {
  await db.connection().execute(async (connection) => {
    const { rows } = await sql<{ won: boolean }>`select pg_try_advisory_lock(${LOCK}) won`.execute(
      connection,
    );
    if (!rows[0]?.won) return;

    const term = new AbortController();
    const leading = lead(term.signal);
    try {
      // A leader that freezes or drops off the network never closes its connection, so PostgreSQL must.
      await sql`set idle_session_timeout = '30s'`.execute(connection);
      while (await pause(SECOND, stop)) await sql`select`.execute(connection);
    } finally {
      term.abort();
      await leading;
      await sql`select pg_advisory_unlock(${LOCK})`.execute(connection);
    }
  });
}

import type { PostgresPool, PostgresPoolClient } from 'kysely';
import { DatabaseError, Pool, type PoolClient, type PoolConfig } from 'pg';

/** PostgreSQL could not be reached, as opposed to a query being wrong. */
export class DatabaseAway extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    // A refusal from every address of a host has a code but no message.
    super(`PostgreSQL is not available: ${cause.message || cause.code}`, { cause });
  }
}

/** SQLSTATEs for a lost connection, exhausted resources, a shutdown, and a write to a standby. */
const AWAY_STATES = /^(08|53|57|25006)/;

function guard(client: PoolClient): PostgresPoolClient {
  let away: DatabaseAway | undefined;

  async function query(text: string, values: unknown[]): Promise<unknown> {
    if (away) throw away;
    try {
      return await client.query(text, values);
    } catch (error) {
      if (error instanceof DatabaseError && !AWAY_STATES.test(error.code ?? '')) throw error;
      away = new DatabaseAway(error as Error);
      throw away;
    }
  }

  return {
    query: query as PostgresPoolClient['query'],
    // pg would otherwise lend out a connection that is still stuck in a query that timed out.
    release: (destroy) => client.release(away ?? destroy),
  };
}

/** A pool that reports every way of losing PostgreSQL as `DatabaseAway`, and drops that connection. */
export function createPool(config: PoolConfig): PostgresPool {
  const pool = new Pool(config);
  // An 'error' event with no listener ends the process. The query that meets the error reports it.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  return {
    connect: () => pool.connect().then(guard, (error: Error) => Promise.reject(new DatabaseAway(error))),
    end: () => pool.end(),
  };
}

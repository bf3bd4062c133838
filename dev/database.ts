import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';
import { SECOND } from '../src/utils/time';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';
/** Every PostgreSQL server has this database, to connect to while creating another. */
const MAINTENANCE = 'postgres';
const ADVISORY_LOCKS = `select from pg_locks join pg_database on oid = database
  where locktype = 'advisory' and datname = current_database()`;

const env = process.env as Record<string, string | undefined>;

/** pg alone would try TCP, where stock Debian asks for a password. psql uses the socket, where it does not. */
function localUrl(): string {
  const port = env.PGPORT || '5432';
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${port}`));
  const host = env.PGHOST || socket || 'localhost';
  const query = new URLSearchParams({ host, port, user: env.PGUSER || userInfo().username });
  return `postgresql:///kiteday_dev?${query.toString()}`;
}

const devUrl = (): string => env.DATABASE_URL || localUrl();

/** `URL` cannot parse an address that has a user but no host, which PostgreSQL allows. */
function withDatabase(url: string, name: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

function explain({ host, port, user, database }: Client, cause: NodeJS.ErrnoException): Error {
  const message = `Could not use PostgreSQL: ${cause.message || cause.code}
Tried ${host}, port ${port}, database "${database}", as "${user}".
Kiteday needs a running PostgreSQL server, and a role that may create databases. Either
  name them:        export DATABASE_URL=postgres://user:password@localhost:5432/kiteday_dev
  or add the role:  sudo -u postgres createuser --createdb ${user}`;
  return Object.assign(new Error(message), { code: cause.code });
}

/** Gives the rows of the last statement. */
async function execute(connectionString: string, ...statements: string[]): Promise<unknown[]> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 20 * SECOND });
  try {
    await client.connect();
    let rows: unknown[] = [];
    for (const statement of statements) ({ rows } = await client.query(statement));
    return rows;
  } catch (error) {
    throw explain(client, error as Error);
  } finally {
    await client.end();
  }
}

async function exists(url: string): Promise<boolean> {
  try {
    await execute(url);
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === NO_SUCH_DATABASE) return false;
    throw error;
  }
}

/** `DATABASE_URL`, or else the local `kiteday_dev`, created if it is missing. An error's message gives the cure. */
export async function ensureDevDatabase(): Promise<string> {
  const url = devUrl();
  if (!(await exists(url))) {
    const { database = '' } = new Client({ connectionString: url });
    await execute(withDatabase(url, MAINTENANCE), `create database ${escapeIdentifier(database)}`);
  }
  // An editor may still have production's address exported. Any running server holds an advisory lock.
  if (env.DATABASE_URL && (await execute(url, ADVISORY_LOCKS)).length > 0) {
    throw new Error(`A server is running on the database that DATABASE_URL names, and development would
replace its readings with samples. Unset DATABASE_URL, or name another database.`);
  }
  return url;
}

export interface ThrowAwayDatabase {
  name: string;
  url: string;
  /** Runs statements from outside this database, as those that shut it or cut its connections must be. */
  administer(...statements: string[]): Promise<void>;
  drop(): Promise<void>;
}

/** An empty database on the same server as the development one. */
export async function createThrowAwayDatabase(): Promise<ThrowAwayDatabase> {
  const name = `kiteday_test_${randomBytes(6).toString('hex')}`;
  const url = devUrl();
  // A hosted role may be let into its own database only.
  const outside = env.DATABASE_URL && (await exists(url)) ? url : withDatabase(url, MAINTENANCE);
  async function administer(...statements: string[]): Promise<void> {
    await execute(outside, ...statements);
  }

  await administer(`create database ${name}`);
  return {
    name,
    url: withDatabase(url, name),
    administer,
    drop: () => administer(`drop database if exists ${name} with (force)`),
  };
}

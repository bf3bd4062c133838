import { hash, randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { DAY } from '../../src/utils/time';
import type { Database } from '../db/database';
import { invalidToken } from './errors';

/** How long each kind of token may go unused. */
const IDLE_LIMITS = { sessions: 180 * DAY, devices: 90 * DAY };
type TokenTable = keyof typeof IDLE_LIMITS;

/** A token is 256 random bits, so a fast hash with no salt is enough. */
function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export function newToken(): { token: string; tokenHash: Buffer } {
  const token = randomBytes(32).toString('base64url');
  return { token, tokenHash: hashToken(token) };
}

export function bearerHash({ headers }: Pick<FastifyRequest, 'headers'>): Buffer {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw invalidToken();
  return hashToken(token);
}

/** Refuses a token whose row is missing or has lapsed. Otherwise notes its use, at most once a day. */
export async function admit<Row extends { last_seen_at: Date }>(
  db: Database,
  table: TokenTable,
  tokenHash: Buffer,
  row: Row | undefined,
  now: number,
): Promise<Row> {
  if (!row) throw invalidToken();
  const idle = now - row.last_seen_at.getTime();
  if (idle > IDLE_LIMITS[table]) throw invalidToken();
  if (idle >= DAY) {
    await db
      .updateTable(table)
      .set({ last_seen_at: new Date(now) })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return row;
}

export async function removeLapsedTokens(db: Database, table: TokenTable, now: number): Promise<void> {
  await db
    .deleteFrom(table)
    .where('last_seen_at', '<', new Date(now - IDLE_LIMITS[table]))
    .execute();
}

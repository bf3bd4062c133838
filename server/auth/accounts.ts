import { v4 as uuid } from 'uuid';
import type { CodeRefusal, Session } from '../../src/types/account';
import type { Database } from '../db/database';
import { admit, newToken } from '../http/tokens';
import { redeemCode, removeCodesOf, type Address } from './codes';

export interface SignedIn {
  userId: string;
  email: string;
}

/** Creates the account at its first sign-in. A refusal is returned, not thrown, so that the guess is committed. */
export function signIn(
  db: Database,
  address: Address,
  code: string,
  now: number,
): Promise<Session | CodeRefusal> {
  return db.transaction().execute(async (trx) => {
    const refusal = await redeemCode(trx, address, code, now);
    if (refusal) return refusal;

    const { email } = address;
    const user = await trx
      .insertInto('users')
      .values({ id: uuid(), email, created_at: new Date(now) })
      // "Do nothing" would return no row.
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning(['id', 'created_at'])
      .executeTakeFirstOrThrow();
    const { token, tokenHash } = newToken();
    await trx
      .insertInto('sessions')
      .values({ token_hash: tokenHash, user_id: user.id, last_seen_at: new Date(now) })
      .execute();
    return { token, user: { id: user.id, email, createdAt: user.created_at.toISOString() } };
  });
}

export async function findSession(db: Database, tokenHash: Buffer, now: number): Promise<SignedIn> {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['user_id as userId', 'email', 'last_seen_at'])
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  return admit(db, 'sessions', tokenHash, row, now);
}

export async function signOut(db: Database, tokenHash: Buffer): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}

/** The user's row holds the synced data, and takes the sessions with it. */
export async function deleteAccount(db: Database, userId: string, address: Address): Promise<void> {
  await db.transaction().execute(async (trx) => {
    // Codes first, then the user: signing in locks them in that order, and the reverse could deadlock.
    await removeCodesOf(trx, address);
    await trx.deleteFrom('users').where('id', '=', userId).execute();
  });
}

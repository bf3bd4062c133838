import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { sql, type Transaction } from 'kysely';
import { CODE_LENGTH, CODE_MINUTES, RESEND_SECONDS, type CodeRefusal } from '../../src/types/account';
import { HOUR, MINUTE, SECOND } from '../../src/utils/time';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { tooManyRequests } from '../http/errors';

const MAX_GUESSES = 5;
const SEND_LIMITS = [
  { mails: 1, within: RESEND_SECONDS * SECOND },
  { mails: 5, within: HOUR },
];
/** How far another process's clock may be ahead. An e-mail dated later than that is from before the clock was set back. */
const CLOCK_SKEW = MINUTE;

/** An address, with the secret under which it and its codes are hashed. A stolen table reveals neither. */
export interface Address {
  email: string;
  secret: string;
}

function keyedHash({ email, secret }: Address, code = ''): Buffer {
  return createHmac('sha256', secret).update(`${email} ${code}`).digest();
}

/** Counts an e-mail against the address's allowance before it is sent, and gives the id of its row. */
function reserveMail(db: Database, address: Address, now: number): Promise<{ id: string }> {
  const addressHash = keyedHash(address);
  return db.transaction().execute(async (trx) => {
    // An address may have no row yet, so there is nothing else to lock.
    await sql`select pg_advisory_xact_lock(${addressHash.readIntBE(0, 6)}::bigint)`.execute(trx);
    const sent = await trx
      .selectFrom('sign_in_codes')
      .select('sent_at')
      .where('address_hash', '=', addressHash)
      .where('sent_at', '<', new Date(now + CLOCK_SKEW))
      .orderBy('sent_at', 'desc')
      .execute();
    const waits = SEND_LIMITS.map(({ mails, within }) => {
      const oldest = sent[mails - 1];
      return oldest ? Math.min(oldest.sent_at.getTime() - now, 0) + within : 0;
    });
    const wait = Math.max(...waits);
    if (wait > 0) throw tooManyRequests('An address gets one code a minute, and five an hour.', wait);

    return trx
      .insertInto('sign_in_codes')
      .values({ address_hash: addressHash, sent_at: new Date(now) })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

/** A new code ends the old one only once it is delivered. A failed delivery uses up no allowance. */
export async function issueCode(
  db: Database,
  address: Address,
  now: number,
  deliver: (code: string) => Promise<void>,
): Promise<void> {
  const { id } = await reserveMail(db, address, now);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await deliver(code);
  } catch (error) {
    await db.deleteFrom('sign_in_codes').where('id', '=', id).execute();
    throw error;
  }
  await db
    .updateTable('sign_in_codes')
    .set({ code_hash: keyedHash(address, code) })
    .where('id', '=', id)
    .execute();
}

/** Uses up the address's newest code, or one guess at it. Null means that the code was right. */
export async function redeemCode(
  trx: Transaction<Tables>,
  address: Address,
  code: string,
  now: number,
): Promise<CodeRefusal | null> {
  const row = await trx
    .selectFrom('sign_in_codes')
    .selectAll()
    .where('address_hash', '=', keyedHash(address))
    .where('code_hash', 'is not', null)
    .orderBy('id', 'desc')
    .limit(1)
    .forUpdate()
    .executeTakeFirst();
  if (!row?.code_hash || row.used || now - row.sent_at.getTime() > CODE_MINUTES * MINUTE)
    return 'expired_code';
  if (row.wrong_guesses >= MAX_GUESSES) return 'too_many_tries';

  const right = timingSafeEqual(row.code_hash, keyedHash(address, code));
  const change = right ? { used: true } : { wrong_guesses: row.wrong_guesses + 1 };
  await trx.updateTable('sign_in_codes').set(change).where('id', '=', row.id).execute();
  if (right) return null;
  return change.wrong_guesses === MAX_GUESSES ? 'too_many_tries' : 'wrong_code';
}

export async function removeCodesOf(db: Database, address: Address): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('address_hash', '=', keyedHash(address)).execute();
}

/** A row outlives its code, because it counts towards the hourly limit. */
export async function removeOldCodes(db: Database, now: number): Promise<void> {
  await db
    .deleteFrom('sign_in_codes')
    .where('sent_at', '<', new Date(now - HOUR))
    .execute();
}

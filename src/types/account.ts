import * as z from './zod.shaken';
import { instantSchema } from './common';
import type { Favourite } from './favourite';
import type { Result } from './http';
import { LANGUAGES, type Language } from './language';
import type { Settings } from './settings';

export const CODE_LENGTH = 8;
export const CODE_MINUTES = 10;
export const RESEND_SECONDS = 60;

/** Pasting brings invisible marks, and Chinese keyboards type full-width characters. */
const plain = (typed: string): string =>
  typed.normalize('NFKC').replace(/[\u200B-\u200F\u202A-\u202E\u2060]/g, '');

export const emailSchema = z.pipe(
  z.string().check(
    z.overwrite((typed) => plain(typed).trim().toLowerCase()),
    z.maxLength(254, 'must be at most 254 characters'),
  ),
  z.email('must be an e-mail address'),
);

export const codeSchema = z.string().check(
  z.overwrite((typed) => plain(typed).replace(/[\s-]/g, '')),
  z.regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `must be ${CODE_LENGTH} digits`),
);

export const codeRequestSchema = z.object({ email: emailSchema, language: z.optional(z.enum(LANGUAGES)) });
export const verifyRequestSchema = z.object({ email: emailSchema, code: codeSchema });

/** The `error` of a 401 from /auth/verify. */
export type CodeRefusal = 'wrong_code' | 'expired_code' | 'too_many_tries';

export const sessionSchema = z.object({
  token: z.string(),
  user: z.object({ id: z.uuid(), email: z.string(), createdAt: instantSchema }),
});
export type Session = z.infer<typeof sessionSchema>;

export interface AccountApi {
  requestCode(email: string, language: Language): Promise<Result>;
  verify(email: string, code: string): Promise<Result<Session>>;
  signOut(token: string): Promise<Result>;
  deleteAccount(token: string): Promise<Result>;
  /** Sends the phone's rows, and answers with the account's after merging. */
  syncFavourites(token: string, favourites: Favourite[]): Promise<Result<Favourite[]>>;
  syncSettings(token: string, settings: Settings): Promise<Result<Settings>>;
}

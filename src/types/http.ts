import * as z from './zod.shaken';

export const errorBodySchema = z.object({ error: z.string(), message: z.string() });

export type Failure =
  /** No connection, no answer in time, or an answer that is not our backend's (a captive portal's, say). */
  | { ok: false; problem: 'unreachable' }
  /** Our backend said no. `error` is the code in its body. */
  | { ok: false; problem: 'refused'; status: number; error: string; retryAfterSeconds?: number };

export type Result<T = undefined> = { ok: true; data: T } | Failure;

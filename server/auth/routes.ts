import * as z from 'zod/mini';
import {
  codeRequestSchema,
  sessionSchema,
  verifyRequestSchema,
  type CodeRefusal,
} from '../../src/types/account';
import type { Clock } from '../../src/types/clock';
import type { Database } from '../db/database';
import { errorResponses, Refusal } from '../http/errors';
import { bearerHash } from '../http/tokens';
import type { App } from '../http/types';
import { deleteAccount, signIn, signOut } from './accounts';
import { codeMail } from './codeMail';
import { issueCode } from './codes';
import type { Mailer } from './mailer';
import { signedInAs, withSession } from './session';

const CODE_REFUSALS: Record<CodeRefusal, string> = {
  wrong_code: 'That code is not right. Use the newest e-mail.',
  expired_code: 'That code has expired or was used. Ask for a new one.',
  too_many_tries: 'There were too many wrong codes. Ask for a new one.',
};

const response = { 204: z.undefined(), ...errorResponses };

export interface AuthOptions {
  db: Database;
  clock: Clock;
  mailer: Mailer;
  /** Keys the hashes of sign-in codes. */
  authSecret: string;
}

export function authRoutes(app: App, options: AuthOptions): void {
  const { db, clock, mailer, authSecret: secret } = options;

  app.post(
    '/auth/code',
    {
      config: { rateLimit: {} },
      schema: { summary: 'E-mail a sign-in code', body: codeRequestSchema, response },
    },
    async ({ body: { email, language = 'en' }, log }, reply) => {
      await issueCode(db, { email, secret }, clock.now(), (code) =>
        mailer.send(codeMail(email, code, language)).catch((err: unknown) => {
          log.error({ err }, 'could not send a sign-in code');
          throw new Refusal(503, 'mail_unavailable', 'The e-mail could not be sent. Try again.');
        }),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { rateLimit: {} },
      schema: {
        summary: 'Exchange a code for a session',
        body: verifyRequestSchema,
        response: { 200: sessionSchema, ...errorResponses },
      },
    },
    async ({ body: { email, code } }) => {
      const outcome = await signIn(db, { email, secret }, code, clock.now());
      if (typeof outcome === 'string') throw new Refusal(401, outcome, CODE_REFUSALS[outcome]);
      return outcome;
    },
  );

  withSession(app, options, (scope) => {
    scope.post(
      '/auth/sign-out',
      { schema: { summary: 'End this session', response } },
      async (request, reply) => {
        await signOut(db, bearerHash(request));
        return reply.code(204).send();
      },
    );

    scope.delete(
      '/account',
      { schema: { summary: 'Delete the account, its data and its sessions', response } },
      async (request, reply) => {
        const { userId, email } = signedInAs(request);
        await deleteAccount(db, userId, { email, secret });
        return reply.code(204).send();
      },
    );
  });
}

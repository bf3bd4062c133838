import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { errorBodySchema } from '../../src/types/http';
import { SECOND } from '../../src/utils/time';
import { DatabaseAway } from '../db/database';

export const BODY_LIMIT = 256 * 1024;

/** Spread into a route's responses: every error has the same body. */
export const errorResponses = { default: errorBodySchema };

/** An error that is meant for the caller. `error` is a stable code, and the message is for people. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly error: string,
    message: string,
    readonly headers: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

export function notFound(message: string): Refusal {
  return new Refusal(404, 'not_found', message);
}

export function tooLarge(what: string): Refusal {
  return new Refusal(413, 'too_large', `${what}: must be at most ${BODY_LIMIT / 1024} KB`);
}

export function invalidToken(): Refusal {
  return new Refusal(401, 'invalid_token', 'The token is missing, unknown or expired.', {
    'www-authenticate': 'Bearer',
  });
}

export function tooManyRequests(limit: string, waitMs: number): Refusal {
  const seconds = Math.ceil(waitMs / SECOND);
  return new Refusal(429, 'too_many_requests', `${limit} Try again in ${seconds} s.`, {
    'retry-after': seconds,
  });
}

export function databaseUnavailable(): Refusal {
  return new Refusal(503, 'database_unavailable', 'The database is not available. Try again shortly.');
}

function refusalFor(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;

  const { validation: [issue] = [], validationContext, statusCode = 500, message } = error;
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || validationContext;
    return new Refusal(400, 'bad_request', `${field}: ${issue.message}`);
  }
  if (statusCode === 413) return tooLarge('body');
  if (statusCode === 415) return new Refusal(415, 'bad_request', 'body: must be application/json');
  if (statusCode < 500) return new Refusal(statusCode, 'bad_request', message);
  if (error instanceof DatabaseAway) return databaseUnavailable();
  return new Refusal(500, 'internal_error', 'Something went wrong on the server.');
}

export function handleError(err: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, error, message, headers } = refusalFor(err);
  if (statusCode === 500) request.log.error({ err }, 'unexpected error');
  void reply.code(statusCode).headers(headers).send({ error, message });
}

import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyInstance, type FastifyReply } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';
import type { Clock } from '../../src/types/clock';
import { MINUTE, SECOND } from '../../src/utils/time';
import { BODY_LIMIT, handleError, notFound, tooManyRequests } from './errors';
import { RequestLog, serialiseError } from './logging';
import type { App } from './types';

// zod/mini says only "Invalid input" until it is given a language.
z.config(z.locales.en());

const DRAIN_LIMIT = 10 * SECOND;

export interface HttpOptions {
  clock: Clock;
  /** Takes one line of JSON at a time. */
  logStream: { write(line: string): void };
  trustProxy?: boolean | string;
  /** For each route that writes without a token. Loose, as carriers put many phones behind one address. */
  requestsPerIpPerMinute?: number;
}

/** The headers of every answer. Phones correct their clocks by `Date`, so it follows the server's clock. */
function commonHeaders(clock: Clock): (reply: FastifyReply) => FastifyReply {
  let second = NaN;
  let date = '';
  return (reply) => {
    const now = Math.floor(clock.now() / SECOND);
    if (now !== second) [second, date] = [now, new Date(now * SECOND).toUTCString()];
    return reply
      .header('date', date)
      .header('cache-control', 'no-store')
      .header('x-content-type-options', 'nosniff');
  };
}

/** Takes JSON alone. Many clients label every request as JSON, so an empty body counts as none. */
function parseJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null);
    else void parse(request, body, done);
  });
}

/** Closing ends only the connections that are idle at that moment. The rest would stay open after their answer. */
function drainOnClose(app: FastifyInstance): void {
  app.addHook('preClose', (done) => {
    const sweep = setInterval(() => app.server.closeIdleConnections(), 100).unref();
    const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_LIMIT).unref();
    app.server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
    done();
  });
}

/** A server with no routes yet: limits, validation, errors, headers and logging. */
export async function createHttp(options: HttpOptions): Promise<App> {
  const withHeaders = commonHeaders(options.clock);
  const app = fastify({
    logger: { stream: options.logStream, serializers: { err: serialiseError } },
    logController: new RequestLog(),
    // Most requests log nothing, so a logger for each would be made in vain.
    childLoggerFactory: (logger) => logger,
    trustProxy: options.trustProxy,
    bodyLimit: BODY_LIMIT,
    requestTimeout: 30 * SECOND,
    return503OnClosing: false,
    // A malformed URL is refused before any hook runs.
    frameworkErrors: (error, request, reply) => handleError(error, request, withHeaders(reply)),
  });

  app.setValidatorCompiler<z.ZodMiniType>((route) =>
    validatorCompiler({ ...route, schema: z.compile(route.schema) }),
  );
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) =>
    handleError(notFound('There is no such route.'), request, reply),
  );
  app.addHook('onRequest', (_request, reply, done) => {
    withHeaders(reply);
    done();
  });
  parseJsonBodies(app);
  drainOnClose(app);

  await app.register(rateLimit, {
    global: false,
    max: options.requestsPerIpPerMinute ?? 300,
    timeWindow: MINUTE,
    errorResponseBuilder: (_request, { max, ttl }) =>
      tooManyRequests(`One network address may call this ${max} times a minute.`, ttl),
  });
  return app.withTypeProvider<ZodTypeProvider>();
}

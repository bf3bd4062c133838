import { LogController, type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Marks a POST that is really a read, so that only its failures are logged. */
    isRead?: boolean;
  }
}

/**
 * Logs writes and failures: a line for each cached read would halve throughput. A line names the route's
 * pattern, and nothing that the caller sent.
 */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { method } = request;
    const status = reply.statusCode;
    if (status < 400 && (method === 'GET' || method === 'HEAD' || request.routeOptions.config.isRead)) return;
    const line = { method, route: request.routeOptions.url, status, ms: Math.round(reply.elapsedTime) };
    request.log[status < 500 ? 'info' : 'error'](line, 'request');
  }
}

type LoggedError = Record<'type' | 'code' | 'message' | 'stack', string> & { cause?: string };

/** Leaves out an error's other fields, in which PostgreSQL quotes the row that it refused. */
export function serialiseError({ name, code, message, cause, stack = '' }: FastifyError): LoggedError {
  return { type: name, code, message, cause: (cause as Error | undefined)?.message, stack };
}

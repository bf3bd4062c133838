import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';

/** A public answer, tagged and compressed once for all who ask for it. */
export interface Payload {
  etag: string;
  plain: Buffer;
  gzipped: Buffer;
}

/** `previous` is reused when the value has not changed. */
export function toPayload(value: unknown, previous?: Payload): Payload {
  const plain = Buffer.from(JSON.stringify(value));
  if (previous?.plain.equals(plain)) return previous;
  // The tag is weak because both encodings share it.
  const etag = `W/"${hash('sha256', plain, 'base64url').slice(0, 16)}"`;
  return { etag, plain, gzipped: gzipSync(plain) };
}

/** Sets the caching headers, and answers 304 if the caller already holds this version. */
export function answeredFromCache(reply: FastifyReply, etag: string, cacheControl: string): boolean {
  reply.header('etag', etag).header('cache-control', cacheControl);
  if (!reply.request.headers['if-none-match']?.includes(etag.slice(etag.indexOf('"')))) return false;
  reply.code(304).send();
  return true;
}

/** Phones ask every time. A CDN may answer for the server for a few seconds. */
const REVALIDATE = 'public, max-age=0, s-maxage=10';
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0\.?0*\s*(,|$))/i;

export function sendPayload(reply: FastifyReply, { etag, plain, gzipped }: Payload): void {
  reply.header('vary', 'Accept-Encoding');
  if (answeredFromCache(reply, etag, REVALIDATE)) return;
  const gzip =
    gzipped.length < plain.length && ACCEPTS_GZIP.test(reply.request.headers['accept-encoding'] ?? '');
  if (gzip) reply.header('content-encoding', 'gzip');
  reply.type('application/json; charset=utf-8').send(gzip ? gzipped : plain);
}

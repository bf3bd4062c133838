import type { ServerResponse } from 'node:http';
import { pipeline, Readable } from 'node:stream';
import { refusal, success, type Answer } from './wire';

const JSON_TYPE = { 'content-type': 'application/json' };

export function send(response: ServerResponse, { status, body }: Answer): void {
  response.writeHead(status, JSON_TYPE).end(JSON.stringify(body));
}

/** Ways for the agency to go wrong. Each is given the answer that it would otherwise have sent. */
export const FAILURES = {
  hang: () => {},
  disconnect: (response) => response.destroy(),
  'rate-limit': (response) => send(response, refusal(429, 24, 'TOO_MANY_REQUESTS', 'Rate limit exceeded.')),
  'server-error': (response) => send(response, { status: 500, body: { message: 'Internal server error' } }),
  html: (response) => response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Back soon</h1>'),
  'no-items': (response) => send(response, success([])),
  'empty-item': (response) => send(response, success([{}])),
  'half-body': (response, { body }) => {
    const json = JSON.stringify(body);
    response.writeHead(200, { ...JSON_TYPE, 'content-length': json.length });
    response.write(json.slice(0, json.length / 2), () => response.destroy());
  },
  /** A valid answer, after 100 MB of spaces. */
  huge: (response, { body }) => {
    const padding = Array<Buffer>(100).fill(Buffer.alloc(2 ** 20, ' '));
    pipeline(Readable.from([...padding, JSON.stringify(body)]), response.writeHead(200, JSON_TYPE), () => {});
  },
} satisfies Record<string, (response: ServerResponse, answer: Answer) => unknown>;

export type FailMode = keyof typeof FAILURES;

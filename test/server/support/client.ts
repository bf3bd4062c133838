import { setTimeout } from 'node:timers/promises';
import type { Inbox } from '../../../dev/inbox';
import type { Session } from '../../../src/types/account';

export interface Answer<T> {
  status: number;
  headers: Headers;
  body: T;
}

interface Sent {
  body?: unknown;
  /** Sent as it is, in place of `body`. */
  raw?: string;
  token?: string;
  headers?: Record<string, string>;
}

/** `route` is a method and a path: "GET /readings". */
export async function call<T>(server: { url: string }, route: string, sent: Sent = {}): Promise<Answer<T>> {
  const [method, path] = route.split(' ');
  const body = sent.raw ?? JSON.stringify(sent.body);
  const response = await fetch(`${server.url}${path}`, {
    method,
    body,
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(sent.token && { authorization: `Bearer ${sent.token}` }),
      ...sent.headers,
    },
  });
  const text = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    body: (text ? JSON.parse(text) : undefined) as T,
  };
}

export function newestCode(inbox: Inbox, email: string): string {
  const code = inbox
    .messages()
    .findLast(({ to }) => to === email)
    ?.text.match(/\d{8}/)?.[0];
  if (!code) throw new Error(`No code has reached ${email}.`);
  return code;
}

let addresses = 0;
export const newEmail = (): string => `parent${++addresses}@example.org`;

export async function signIn(
  server: { url: string; inbox: Inbox },
  email: string = newEmail(),
): Promise<Session> {
  await call(server, 'POST /auth/code', { body: { email } });
  const code = newestCode(server.inbox, email);
  const { status, body } = await call<Session>(server, 'POST /auth/verify', { body: { email, code } });
  if (status !== 200) throw new Error(`Signing in gave ${status}.`);
  return body;
}

/** Tries `check` until it stops throwing. The limit is generous, for the sake of a busy machine. */
export async function eventually<T>(check: () => T | Promise<T>): Promise<T> {
  const deadline = performance.now() + 40_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await setTimeout(40);
    }
  }
}

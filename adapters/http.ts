import type { ZodMiniType } from 'zod/mini';
import { errorBodySchema, type Result } from '../src/types/http';
import { SECOND } from '../src/utils/time';
import type { CorrectedClock } from './clock';

const TIMEOUT = 10 * SECOND;

interface Call<T> {
  body?: unknown;
  token?: string;
  /** The answer's shape. Without one, the answer must be 204. */
  schema?: ZodMiniType<T>;
}

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export interface Http {
  url(path: string): string;
  /** Never rejects. */
  send<T = undefined>(method: Method, path: string, call?: Call<T>): Promise<Result<T>>;
  /** Android stops timers while the app is in the background, so a background task ends its own requests. */
  abortAll(): void;
}

async function readAnswer<T>(response: Response, schema: Call<T>['schema']): Promise<Result<T>> {
  if (!schema && response.status === 204) return { ok: true, data: undefined as T };
  const body: unknown = await response.json();
  if (schema && response.ok) return { ok: true, data: schema.parse(body) };
  return {
    ok: false,
    problem: 'refused',
    status: response.status,
    error: errorBodySchema.parse(body).error,
    retryAfterSeconds: Number(response.headers.get('Retry-After')) || undefined,
  };
}

export function createHttp(baseUrl: string, clock: CorrectedClock, fetcher: typeof fetch): Http {
  const url = (path: string): string => baseUrl.replace(/\/+$/, '') + path;
  const open = new Set<AbortController>();

  async function exchange<T>(
    method: Method,
    path: string,
    call: Call<T>,
    signal: AbortSignal,
  ): Promise<Result<T>> {
    const { body, token, schema } = call;
    const learn = clock.timeRequest(path);
    const response = await fetcher(url(path), {
      method,
      signal,
      headers: {
        // The platform's cache then revalidates by ETag, and an unchanged answer costs a 304.
        ...(method === 'GET' && { 'Cache-Control': 'max-age=0' }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const result = await readAnswer(response, schema);
    // Only now is the answer known to be our backend's. One with an Age came from a cache, with an old Date.
    const serverTime = Date.parse(response.headers.get('Date') ?? '');
    if (serverTime && !response.headers.has('Age')) learn(serverTime);
    return result;
  }

  function send<T>(method: Method, path: string, call: Call<T> = {}): Promise<Result<T>> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUT);
    open.add(controller);
    return new Promise<Result<T>>((resolve) => {
      const unreachable = (): void => resolve({ ok: false, problem: 'unreachable' });
      // On iOS, Expo's fetch never settles once a body is cut off, even when it is aborted.
      controller.signal.addEventListener('abort', unreachable);
      exchange(method, path, call, controller.signal).then(resolve, unreachable);
    }).finally(() => {
      clearTimeout(timer);
      open.delete(controller);
    });
  }

  return { url, send, abortAll: () => open.forEach((controller) => controller.abort()) };
}

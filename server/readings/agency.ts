import { json } from 'node:stream/consumers';
import { MINUTE, SECOND } from '../../src/utils/time';
import { createPacer } from './pacer';
import { parsePage, type Feed, type Measurement, type Page } from './wire';

export const NEA_URL = 'https://api-open.data.gov.sg/v2/real-time/api';

/** The keyless limit is 6 calls in 10 seconds, but a fifth call is reported to have been refused. */
const CALLS_PER_WINDOW = 4;
export const RATE_WINDOW = 10 * SECOND;
const MAX_BACK_OFF = 10 * MINUTE;
const MAX_MEGABYTES = 5;
/** A day has 24 hours, so more pages than this means that the tokens go round in a circle. */
const MAX_PAGES = 25;

export interface Agency {
  /** One feed's values for one Singapore day (YYYY-MM-DD), a page at a time. */
  readDay(feed: Feed, date: string, stop: AbortSignal): AsyncIterable<Measurement[]>;
}

interface AgencyOptions {
  url: string;
  apiKey?: string;
  timeoutMs?: number;
  /** The period over which calls are counted. */
  rateWindowMs?: number;
  /** The wait after a 429 that names none. */
  backOffMs?: number;
}

/** Takes the signal itself, because fetch can lose sight of its own once the headers are in. */
function readJson(body: ReadableStream<Uint8Array>, signal: AbortSignal): Promise<unknown> {
  let size = 0;
  const limit = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, output) {
      size += chunk.length;
      if (size > MAX_MEGABYTES * 2 ** 20) throw new Error(`the answer is over ${MAX_MEGABYTES} MB`);
      output.enqueue(chunk);
    },
  });
  return json(body.pipeThrough(limit, { signal }));
}

export function createAgency(options: AgencyOptions): Agency {
  const { apiKey, timeoutMs = 10 * SECOND, rateWindowMs = RATE_WINDOW, backOffMs = RATE_WINDOW } = options;
  const base = options.url.replace(/\/+$/, '');
  const headers = {
    accept: 'application/json',
    'user-agent': 'Kiteday/1',
    ...(apiKey && { 'x-api-key': apiKey }),
  };
  const pacer = createPacer(CALLS_PER_WINDOW, rateWindowMs);

  /** Null when the rate limit refused the call. */
  async function call(feed: Feed, query: URLSearchParams, stop: AbortSignal): Promise<Page | null> {
    await pacer.turn(stop);
    stop.throwIfAborted();
    // In Node 20, AbortSignal.any() lets a time-out signal be collected before it fires.
    const cancel = new AbortController();
    const timer = setTimeout(() => cancel.abort(new Error(`no answer within ${timeoutMs} ms`)), timeoutMs);
    const abort = (): void => cancel.abort();
    stop.addEventListener('abort', abort);
    try {
      // A redirect would carry the key to another host.
      const init = { headers, redirect: 'manual', signal: cancel.signal } as const;
      const response = await fetch(`${base}/${feed}?${query.toString()}`, init);
      if (response.status === 429) {
        const asked = Number(response.headers.get('retry-after')) * SECOND;
        pacer.hold(asked > 0 ? Math.min(asked, MAX_BACK_OFF) : backOffMs);
        return null;
      }
      // An empty day and a wrong address are both 404: the body tells them apart.
      if (!response.body || !(response.ok || response.status === 404)) {
        throw new Error(`HTTP ${response.status}`);
      }
      return parsePage(feed, await readJson(response.body, cancel.signal));
    } finally {
      clearTimeout(timer);
      stop.removeEventListener('abort', abort);
      abort();
    }
  }

  return {
    async *readDay(feed, date, stop) {
      const query = new URLSearchParams({ date });
      for (let pages = 0; pages < MAX_PAGES; pages++) {
        const page = (await call(feed, query, stop)) ?? (await call(feed, query, stop));
        if (!page) throw new Error('HTTP 429, twice');
        yield page.measurements;
        if (!page.nextToken) return;
        query.set('paginationToken', page.nextToken);
      }
      throw new Error(`more than ${MAX_PAGES} pages`);
    },
  };
}

import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Clock } from '../../src/types/clock';
import type { RegionId } from '../../src/types/region';
import { startOfHour } from '../../src/utils/time';
import { FAILURES, send, type FailMode } from './failures';
import { answerQuery, refusal, type Feed, type HourValues, type Source } from './wire';

export type { Source };

export interface StandInAgency {
  url: string;
  /** Overrides one region's hour. An hour is published once the clock reaches it. */
  set(regionId: RegionId, hour: number, values: HourValues): void;
  /** Replaces the data for every hour, and drops what `set` gave. */
  fill(source: Source): void;
  /** Fails both feeds, or the one that is named, until called with null. */
  fail(mode: FailMode | null, feed?: Feed): void;
  lag(ms: number): void;
  /** Splits a day into pages of this many hours. */
  paginate(hoursPerPage: number): void;
  /** Tells `listener` of each call from now on. */
  onCall(listener: (call: { url: URL; headers: IncomingHttpHeaders }) => void): void;
  close(): Promise<void>;
}

/** Speaks the wire format of NEA's two feeds on loopback. It starts with no data. */
export async function startAgency(clock: Clock): Promise<StandInAgency> {
  const overrides = new Map<string, HourValues>();
  let filled: Source = () => undefined;
  let failure: { mode: FailMode; feed?: Feed } | null = null;
  let lagMs = 0;
  let pageSize = 24;
  const source: Source = (regionId, hour) => overrides.get(`${regionId} ${hour}`) ?? filled(regionId, hour);

  const server = createServer((request, response) => {
    const { pathname, searchParams: params } = new URL(request.url ?? '', url);
    const feed = pathname.slice(1);
    const answer =
      feed === 'pm25' || feed === 'psi'
        ? answerQuery(source, { feed, params, now: clock.now(), pageSize })
        : refusal(404, 28, 'NOT_FOUND', 'Route not found');
    const respond = failure && (failure.feed ?? feed) === feed ? FAILURES[failure.mode] : send;
    const timer = setTimeout(() => respond(response, answer), lagMs);
    response.on('close', () => clearTimeout(timer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url,
    set(regionId, hour, values) {
      overrides.set(`${regionId} ${startOfHour(hour)}`, values);
    },
    fill(next) {
      filled = next;
      overrides.clear();
    },
    fail(mode, feed) {
      failure = mode && { mode, feed };
    },
    lag(ms) {
      lagMs = ms;
    },
    paginate(hoursPerPage) {
      pageSize = hoursPerPage;
    },
    onCall(listener) {
      server.on('request', (request) =>
        listener({ url: new URL(request.url ?? '', url), headers: request.headers }),
      );
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

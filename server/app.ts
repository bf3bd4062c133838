import builtInCatalogue from '../assets/venues.json';
import { HOUR, MINUTE, SECOND } from '../src/utils/time';
import { alertsRoutes } from './alerts/routes';
import { removeOldCodes } from './auth/codes';
import { authRoutes, type AuthOptions } from './auth/routes';
import { holdCatalogue } from './catalogue/memory';
import { catalogueRoute } from './catalogue/routes';
import { extrasRoutes } from './extras/routes';
import { healthRoute } from './health';
import { createHttp, type HttpOptions } from './http/base';
import { openapiRoute } from './http/openapi';
import { removeLapsedTokens } from './http/tokens';
import type { App } from './http/types';
import { scheduleJobs } from './jobs';
import type { Agency } from './readings/agency';
import { holdReadings } from './readings/memory';
import { pollAgency } from './readings/poll';
import { readingsRoutes } from './readings/routes';
import { oneAtATime } from './repeat';
import { syncRoutes } from './sync/routes';

export interface ServerOptions extends HttpOptions, AuthOptions {
  agency: Agency;
  pollEveryMs?: number;
  /** Served until a higher version is published. */
  catalogue?: unknown;
}

export interface Server {
  app: App;
  /** `run` reads both feeds into the database, and `idle` waits for a reading that is under way. */
  poller: ReturnType<typeof oneAtATime>;
  /** Loads what is new in the database, as each process does every second. */
  refresh(): Promise<void>;
}

/** Assembles the server. The caller makes it listen, and owns the database and the mailer. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { db, agency, clock, pollEveryMs = MINUTE } = options;
  const app = await createHttp(options);

  const closing = new AbortController();
  app.addHook('preClose', (done) => {
    closing.abort();
    done();
  });

  const poller = oneAtATime(() => pollAgency({ db, agency, clock, log: app.log, stop: closing.signal }));
  const readings = holdReadings(db, clock);
  const catalogue = await holdCatalogue(db, options.catalogue ?? builtInCatalogue, clock.now(), app.log);

  async function refresh(): Promise<void> {
    await readings.refresh();
    await catalogue.refresh();
  }

  async function removeLapsed(): Promise<void> {
    await removeOldCodes(db, clock.now());
    await removeLapsedTokens(db, 'sessions', clock.now());
    await removeLapsedTokens(db, 'devices', clock.now());
  }

  await openapiRoute(app);
  healthRoute(app, { db, clock, readings });
  readingsRoutes(app, readings);
  catalogueRoute(app, catalogue);
  extrasRoutes(app, { db, clock, catalogue });
  alertsRoutes(app, { db, clock, readings });
  authRoutes(app, options);
  syncRoutes(app, options);

  scheduleJobs(app, db, closing.signal, {
    everyProcess: [{ name: 'refresh', every: SECOND, run: refresh }],
    oneProcess: [
      { name: 'poll', every: pollEveryMs, run: () => poller.run().then(refresh) },
      { name: 'remove lapsed rows', every: HOUR, run: removeLapsed },
    ],
  });

  await refresh();
  return { app, poller, refresh };
}

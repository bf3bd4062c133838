import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { Client } from 'pg';
import venues from '../../assets/venues.json';
import { call, eventually, signIn } from './support/client';
import { favourite, times } from './support/fixtures';
import { useDeployments } from './support/useDeployments';

const deployed = useDeployments();
const QUICK_POLL = { AGENCY_POLL_SECONDS: '0.2' };

const served = async (server) => (await call(server, 'GET /readings?region=east')).body.pm25OneHour;
const untilLogged = (server, text) => eventually(() => expect(server.logs()).toMatch(text));

async function publish(agency, pm25, ...servers) {
  agency.fill(() => ({ pm25, psi: 50 }));
  for (const server of servers) await eventually(async () => expect(await served(server)).toBe(pm25));
}

/** Several phones of one account, each saving one favourite after another until told to stop, or the server dies. */
function keepSyncing(server, { token }) {
  const statuses = [];
  const acknowledged = new Map();
  let running = true;
  const phones = times(4, async (phone) => {
    for (let edit = 1; running; edit++) {
      const row = favourite(`venue-${phone}-${edit % 100}`, { updatedAt: new Date(edit).toISOString() });
      const { status } = await call(server, 'PUT /sync/favourites', { token, body: [row] }).catch(() => ({}));
      if (!status) return;
      statuses.push(status);
      if (status === 200) acknowledged.set(row.venueId, edit);
    }
  });

  return {
    statuses,
    async untilSeen(status) {
      const from = statuses.length;
      await eventually(() =>
        expect(statuses.slice(from).filter((seen) => seen === status).length).toBeGreaterThan(20),
      );
    },
    /** Stops, and gives the acknowledged edits that `survivor` does not have. */
    async lostOn(survivor) {
      running = false;
      await Promise.all(phones);
      const { body } = await call(await survivor, 'GET /sync/favourites', { token });
      const stored = new Map(body.map(({ venueId, updatedAt }) => [venueId, Date.parse(updatedAt)]));
      return [...acknowledged].filter(([venueId, edit]) => !(stored.get(venueId) >= edit));
    },
  };
}

test(
  'the build runs outside the checkout, with nothing installed',
  deployed(async ({ agency, start }) => {
    await publish(agency, 61);
    const server = await start();
    await eventually(async () => expect((await call(server, 'GET /health')).body.status).toBe('ok'));
    expect((await call(server, 'GET /catalogue')).body).toEqual(venues);
    expect((await call(server, 'GET /openapi.json')).body.info.title).toBe('Kiteday');
    expect((await call(server, 'GET /sync/favourites', await signIn(server))).body).toEqual([]);
  }),
);

test(
  'a server that cannot start says why, and exits with 1',
  deployed(async ({ database, start }) => {
    await expect(start({ AUTH_SECRET: 'short' })).rejects.toThrow(
      /^Exit code 1: .*\nAUTH_SECRET must be at least 32/,
    );
    await database.drop();
    await expect(start()).rejects.toThrow(
      /^Exit code 1: .*\nPostgreSQL is not available: .* does not exist\n$/,
    );
  }),
);

test(
  "with PostgreSQL's connections cut under load, readings are served, writes get 503, and all recovers",
  deployed(async ({ database, agency, start }) => {
    const server = await start(QUICK_POLL);
    await publish(agency, 160, server);
    const load = keepSyncing(server, await signIn(server));
    await load.untilSeen(200);

    await database.administer(
      `alter database ${database.name} allow_connections false`,
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${database.name}'`,
    );
    await load.untilSeen(503);
    await untilLogged(server, /"job":"refresh".*job failed/);
    expect(await served(server)).toBe(160);
    expect((await call(server, 'GET /catalogue')).status).toBe(200);
    expect(await call(server, 'GET /health')).toMatchObject({ status: 503, body: { database: 'down' } });
    expect(await call(server, 'POST /devices')).toMatchObject({
      status: 503,
      body: { error: 'database_unavailable' },
    });

    await database.administer(`alter database ${database.name} allow_connections true`);
    await load.untilSeen(200);
    expect(await load.lostOn(server)).toEqual([]);
    expect(new Set(load.statuses)).toEqual(new Set([200, 503]));
    await publish(agency, 20, server);
  }),
);

test(
  'kill -9 during syncs loses no acknowledged write',
  deployed(async ({ start }) => {
    const server = await start();
    const load = keepSyncing(server, await signIn(server));
    await load.untilSeen(200);
    await server.stop('SIGKILL');
    expect(await load.lostOn(start())).toEqual([]);
  }),
);

test(
  'SIGTERM lets a request finish, drops a call to the agency, and exits with 0',
  deployed(async ({ agency, start }) => {
    agency.fail('hang');
    const server = await start();
    const { token } = await signIn(server);
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const upload = request(`${server.url}/sync/favourites`, { method: 'PUT', headers });
    await once(upload, 'continue');

    const exitCode = server.stop('SIGTERM');
    await eventually(() => expect(call(server, 'GET /readings')).rejects.toThrow());
    const [response] = await once(upload.end(JSON.stringify([favourite('zoo')])), 'response');
    expect(await json(response)).toEqual([favourite('zoo')]);
    expect(await exitCode).toBe(0);
  }),
);

test(
  'of two processes started together on an empty database one polls, and the other takes over when it dies',
  deployed(async ({ database, agency, start }) => {
    const callers = [];
    agency.onCall(({ headers }) => callers.push(Number(headers['x-api-key'])));
    const servers = await Promise.all(
      times(2, (index) => start({ ...QUICK_POLL, AGENCY_API_KEY: String(index) })),
    );
    await publish(agency, 160, ...servers);
    expect(new Set(callers).size).toBe(1);

    const client = new Client(database.url);
    await client.connect();
    const { rows } = await client.query('select from measurements_revision').finally(() => client.end());
    expect(rows).toHaveLength(1);

    await servers[callers[0]].stop('SIGKILL');
    await publish(agency, 20, servers[1 - callers[0]]);
  }),
);

describe('the last good readings stay, and new ones follow', () => {
  // The first two sit out the real ten-second time-out and back-off, so these run beside the tests above.
  const FAULTS = {
    'when the agency hangs': { hang: null },
    'when the agency sends 429': { 'rate-limit': null },
    'when the agency sends 500, HTML, half a body or 100 MB': {
      'server-error': 'HTTP 500',
      html: 'not valid JSON',
      'half-body': 'terminated',
      huge: 'over 5 MB',
    },
  };

  for (const [name, faults] of Object.entries(FAULTS)) {
    test.concurrent(
      name,
      deployed(async ({ agency, start }) => {
        const server = await start(QUICK_POLL);
        await publish(agency, 160, server);
        for (const [mode, logged] of Object.entries(faults)) {
          agency.fail(mode);
          await publish(agency, 20);
          await new Promise((asked) => agency.onCall(({ url }) => url.pathname === '/pm25' && asked()));
          if (logged) await untilLogged(server, logged);
          expect(await served(server)).toBe(160);
        }
        agency.fail(null);
        await publish(agency, 20, server);
      }),
    );
  }
});

test.concurrent(
  'a query that never answers gives 503, and its connection is not used again',
  deployed(async ({ database, start }) => {
    const server = await start();
    const blocker = new Client(database.url);
    await blocker.connect();
    await blocker.query('begin; lock table devices');
    const answer = await call(server, 'POST /devices');
    const health = await call(server, 'GET /health');
    await blocker.end();
    expect([answer.status, health.status, (await call(server, 'POST /devices')).status]).toEqual([
      503, 200, 200,
    ]);
  }),
);

import { REGION_IDS } from '../../src/types/region';
import { DAY, HOUR, MINUTE, toSingaporeIso } from '../../src/utils/time';
import { call, eventually } from './support/client';
import { at, times } from './support/fixtures';
import { useBackend } from './support/useBackend';

const backend = useBackend();
const get = async (path, server = backend) => (await call(server, `GET ${path}`)).body;
const east = (server) => get('/readings?region=east', server);
const history = (hours = 24) => get(`/readings/history?region=east&hours=${hours}`);
const stamps = (readings) => readings.map(({ timestamp }) => timestamp);
const hoursUpTo = (last, length = 24) =>
  times(length, (index) => toSingaporeIso(last - (length - 1 - index) * HOUR));

/** Values that differ by region and hour, as real ones do. */
const haze = (regionId, hour) => {
  const pm25 = 100 + (((hour / HOUR) * 37 + REGION_IDS.indexOf(regionId) * 11) % 200);
  return { pm25, psi: pm25 + 13 };
};

async function publish(time, values) {
  backend.agency.set('east', at(time), values);
  await backend.poll();
}

async function publishHaze() {
  backend.agency.fill(haze);
  await backend.poll();
}

describe('serving', () => {
  test('has no reading until the agency does', async () => {
    expect(await call(backend, 'GET /readings?region=east')).toMatchObject({
      status: 404,
      body: { error: 'not_found' },
    });
    expect(await get('/readings')).toEqual([]);
    expect(await history()).toEqual([]);
    expect(await get('/health')).toMatchObject({ status: 'stale', database: 'up', newestReading: null });
  });

  test('joins the two feeds on region and hour', async () => {
    await publishHaze();
    const expected = REGION_IDS.map((regionId) => ({
      regionId,
      timestamp: '2027-01-09T10:00:00+08:00',
      pm25OneHour: haze(regionId, at('10:00')).pm25,
      psi24h: haze(regionId, at('10:00')).psi,
      fetchedAt: '2027-01-09T10:20:00+08:00',
    }));
    expect(await get('/readings')).toEqual(expected);
    expect(await east()).toEqual(expected[2]);
    expect(await get('/health')).toMatchObject({
      status: 'ok',
      newestReading: { ageSeconds: 1200 },
      staleRegions: [],
    });
  });

  test('gives history oldest first, without the hour that is exactly a day old', async () => {
    backend.clock.set(at('10:00'));
    await publishHaze();
    expect(stamps(await history())).toEqual(hoursUpTo(at('10:00')));
    expect(stamps(await history(1))).toEqual(hoursUpTo(at('10:00'), 1));
    expect(await get('/readings/history?region=east')).toHaveLength(24);
  });

  test('gives a whole week of history', async () => {
    backend.agency.fill(haze);
    for (let day = 0; day < 8; day++) {
      backend.clock.advance(DAY);
      await backend.poll();
    }
    expect(stamps(await history(168))).toEqual(hoursUpTo(at('10:00') + 8 * DAY, 168));
  });

  test.each([
    ['/readings?region=jurong', 'region'],
    ['/readings?region=east&region=west', 'region'],
    ['/readings/history?hours=24', 'region'],
    ...['0', '169', '1.5', 'many', ''].map((hours) => [
      `/readings/history?region=east&hours=${hours}`,
      'hours',
    ]),
  ])('refuses %s, naming %s', async (path, field) => {
    const { status, body } = await call(backend, `GET ${path}`);
    expect([status, body.message.split(':')[0]]).toEqual([400, field]);
  });

  test('refreshes Home in under 2 KB, headers included', async () => {
    await publishHaze();
    const answers = [
      await call(backend, 'GET /readings'),
      await call(backend, 'GET /readings/history?region=east&hours=24'),
    ];
    const sizes = answers.map(
      ({ headers }) => Number(headers.get('content-length')) + JSON.stringify([...headers]).length,
    );
    expect(answers.map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', 'gzip']);
    expect(sizes[0] + sizes[1]).toBeLessThan(2000);
  });

  test.each(['/readings', '/readings/history?region=east'])(
    'answers %s with 304 until a value changes',
    async (path) => {
      await publishHaze();
      const etag = (await call(backend, `GET ${path}`)).headers.get('etag');
      const revalidate = () =>
        call(backend, `GET ${path}`, { headers: { 'if-none-match': etag, 'cache-control': 'max-age=0' } });

      backend.clock.advance(5 * MINUTE);
      await backend.restart();
      await backend.poll();
      expect(await revalidate()).toMatchObject({ status: 304, body: undefined });

      await publish('10:00', { pm25: 3 });
      expect((await revalidate()).status).toBe(200);
    },
  );

  test('follows the clock forwards and back, with no poll', async () => {
    await publishHaze();
    backend.clock.set(at('15:00'));
    expect(stamps(await history())).toEqual(hoursUpTo(at('10:00'), 19));
    backend.clock.set(at('04:49:59'));
    expect(stamps(await history())).toEqual(hoursUpTo(at('04:00')));
    expect((await east()).timestamp).toBe('2027-01-09T04:00:00+08:00');
    backend.clock.set(at('04:50'));
    expect((await east()).timestamp).toBe('2027-01-09T05:00:00+08:00');
  });

  test('a second process learns of a new reading by itself', async () => {
    const second = await backend.another();
    await publish('10:00', { pm25: 61 });
    await eventually(async () => expect((await east(second)).pm25OneHour).toBe(61));
  });
});

describe('the feed', () => {
  test('a real 0 is a reading', async () => {
    await publish('10:00', { pm25: 0, psi: 0 });
    expect(await east()).toMatchObject({ pm25OneHour: 0, psi24h: 0 });
  });

  test.each([null, -1, undefined])(
    '%s is a gap: the last value stays, and the chart has a hole',
    async (gap) => {
      await publish('08:00', { pm25: 160, psi: 90 });
      await publish('09:00', { pm25: gap, psi: 91 });
      expect(await east()).toMatchObject({ pm25OneHour: 160, timestamp: '2027-01-09T08:00:00+08:00' });

      await publish('10:00', { pm25: 150, psi: gap });
      await publish('08:00', { pm25: gap, psi: gap });
      expect(await history()).toMatchObject([
        { pm25OneHour: 160, psi24h: 90 },
        { pm25OneHour: 150, psi24h: null },
      ]);
    },
  );

  test('a PSI that comes first waits for its PM2.5', async () => {
    await publish('10:00', { psi: 80 });
    expect(await history()).toEqual([]);
    await publish('10:00', { pm25: 40 });
    expect(await east()).toMatchObject({ pm25OneHour: 40, psi24h: 80 });
  });

  test('a PSI feed that hangs does not hold PM2.5 back', async () => {
    backend.agency.fill(haze);
    backend.agency.fail('hang', 'psi');
    await backend.restart();
    await eventually(async () => expect(await history()).toHaveLength(24));
    expect((await east()).psi24h).toBeNull();
    expect(backend.logs().join()).not.toContain('no answer within');

    backend.agency.fail(null);
    await backend.restart();
    await eventually(async () => expect((await east()).psi24h).toBe(haze('east', at('10:00')).psi));
  });

  test('a revised hour replaces the old value', async () => {
    await publish('10:00', { pm25: 40, psi: 60 });
    backend.clock.set(at('10:35'));
    await publish('10:00', { pm25: 58, psi: 60 });
    expect(await history()).toMatchObject([{ pm25OneHour: 58, fetchedAt: '2027-01-09T10:35:00+08:00' }]);
  });

  test('an older hour that arrives late does not become the newest', async () => {
    await publish('10:00', { pm25: 160 });
    await publish('09:00', { pm25: 20 });
    expect((await east()).pm25OneHour).toBe(160);
    expect(await history()).toMatchObject([{ pm25OneHour: 20 }, { pm25OneHour: 160 }]);
  });

  test.each(['no-items', 'empty-item'])(
    'through days of %s the last reading ages, and health says so',
    async (mode) => {
      await publishHaze();
      const before = await east();
      backend.agency.fail(mode);
      backend.clock.set(at('10:00') + 30 * DAY);
      await backend.restart();
      await backend.poll();
      expect(await east()).toEqual(before);
      expect(await get('/health')).toEqual({
        status: 'stale',
        database: 'up',
        newestReading: { timestamp: before.timestamp, ageSeconds: 30 * 86_400 },
        staleRegions: REGION_IDS,
      });
    },
  );

  test('health names one region that has gone quiet', async () => {
    backend.agency.fill((regionId, hour) =>
      regionId === 'west' && hour > at('08:00') ? undefined : { pm25: 9 },
    );
    await backend.poll();
    expect(await get('/health')).toMatchObject({ status: 'stale', staleRegions: ['west'] });
  });

  test("at 00:10, with today still empty, start-up gives yesterday's 23:00 and a full chart", async () => {
    backend.clock.set(at('00:10'));
    backend.agency.fill((regionId, hour) => (hour < at('00:00') ? haze(regionId, hour) : undefined));
    const logged = backend.logs().length;
    await backend.restart();
    await eventually(async () => expect(stamps(await history())).toEqual(hoursUpTo(at('00:00') - HOUR, 23)));
    expect(backend.logs().slice(logged).join()).not.toContain('could not update');
  });

  test('starts and serves what it has while the agency is down, then fills the outage', async () => {
    await publishHaze();
    const before = await east();
    backend.agency.fail('disconnect');
    backend.clock.advance(20 * HOUR);
    await backend.restart();
    expect(await east()).toEqual(before);

    backend.agency.fail(null);
    await backend.poll();
    expect(stamps(await history())).toEqual(hoursUpTo(at('10:00') + 20 * HOUR));
  });

  test('an hour that the agency dates in the future is not kept for later', async () => {
    // The stand-in answers by the clock of 12:00, and the server has the answer by the clock of 10:20.
    const server = await backend.another();
    server.agency.set('east', at('12:00'), { pm25: 5 });
    server.agency.set('east', at('10:00'), { pm25: 160 });
    server.agency.onCall(({ url }) => url.pathname === '/pm25' && backend.clock.set(at('10:20')));
    backend.clock.set(at('12:00'));
    await server.poll();
    backend.clock.set(at('12:00'));
    expect((await east(server)).pm25OneHour).toBe(160);
  });
});

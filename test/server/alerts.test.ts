import { sql } from 'kysely';
import { REGION_IDS } from '../../src/types/region';
import { DAY, HOUR, MINUTE } from '../../src/utils/time';
import { call, eventually, signIn } from './support/client';
import { at, iso, PREFS } from './support/fixtures';
import { useBackend } from './support/useBackend';

const backend = useBackend();
let token;

const register = async () => (await call(backend, 'POST /devices')).body.token;
const setPrefs = (change) => call(backend, 'PUT /devices/alerts', { token, body: { ...PREFS, ...change } });
const turnOff = () => call(backend, 'DELETE /devices/alerts', { token });
const collect = (server = backend, utcOffsetMinutes = 480) =>
  call(server, 'POST /devices/collect', { token, body: { utcOffsetMinutes } });
const due = async (...args) => (await collect(...args)).body.due;
const confirm = (kind, shownAt = backend.clock.now(), server = backend) =>
  call(server, 'POST /devices/shown', { token, body: { kind, regionId: 'east', shownAt: iso(shownAt) } });

async function air(instant, pm25) {
  backend.clock.set(instant);
  backend.agency.set('east', instant, { pm25 });
  await backend.poll();
}

async function warnAtEleven() {
  await air(at('11:00'), 160);
  expect(await due()).toBe('worsened');
  expect((await confirm('worsened')).status).toBe(204);
}

beforeEach(async () => {
  await backend.db.deleteFrom('devices').execute();
  token = await register();
  await setPrefs();
});

test('140 to 160 is due until the phone confirms it, so a lost answer loses nothing', async () => {
  expect((await collect()).body).toEqual({ due: null, reading: null });
  await air(at('10:00'), 140);
  expect((await collect()).body).toMatchObject({ due: null, reading: { pm25OneHour: 140 } });
  await air(at('11:00'), 160);
  expect((await collect()).body).toMatchObject({ due: 'worsened', reading: { pm25OneHour: 160 } });
  expect(await due()).toBe('worsened');
  await confirm('worsened');
  expect(await due()).toBeNull();
});

test('a recovery waits for three hours after the warning, however often that was confirmed', async () => {
  await warnAtEleven();
  await air(at('13:00'), 40);
  await confirm('worsened');
  backend.clock.set(at('13:59:59'));
  expect(await due()).toBeNull();
  backend.clock.set(at('14:00'));
  expect(await due()).toBe('recovered');
});

test('a phone whose clock is a year fast is not silenced for a year', async () => {
  await air(at('11:00'), 160);
  await confirm('worsened', at('11:00') + 365 * DAY);
  await air(at('14:00'), 40);
  expect(await due()).toBe('recovered');
});

test('an old confirmation that arrives again does not undo a newer one', async () => {
  await warnAtEleven();
  await air(at('14:00'), 40);
  await confirm('recovered');
  await confirm('worsened', at('11:00'));
  await air(at('18:00'), 40);
  expect(await due()).toBeNull();
});

test.each([null, -1])('a value of %s is not a recovery', async (gap) => {
  await warnAtEleven();
  await air(at('15:00'), gap);
  expect((await collect()).body).toMatchObject({ due: null, reading: { pm25OneHour: 160 } });
});

test('the same hour with a new update stamp, and a restart, give one row and one alert', async () => {
  await warnAtEleven();
  backend.clock.set(at('15:00'));
  await backend.restart();
  await backend.poll();
  expect(await backend.db.selectFrom('measurements').select('value').execute()).toEqual([{ value: 160 }]);
  expect(await due()).toBeNull();
});

test('a warning held at 23:00 outlasts a restart at 02:00, and is due from 07:00', async () => {
  await setPrefs({ quietStart: '22:00', quietEnd: '07:00' });
  await air(at('23:00'), 160);
  expect(await due()).toBeNull();
  await air(at('02:00') + DAY, 160);
  await backend.restart();
  backend.clock.set(at('06:59') + DAY);
  expect(await due()).toBeNull();
  backend.clock.advance(MINUTE);
  expect(await due()).toBe('worsened');
});

test("quiet hours follow the phone's time zone", async () => {
  await setPrefs({ quietStart: '22:00', quietEnd: '07:00' });
  await air(at('11:00'), 160);
  expect([await due(backend, 0), await due(backend, 480)]).toEqual([null, 'worsened']);
});

test('signing in, sending the preferences again and deleting the account leave one alert', async () => {
  const session = await signIn(backend);
  await setPrefs();
  await warnAtEleven();
  await setPrefs();
  await call(backend, 'DELETE /account', session);
  await air(at('15:00'), 170);
  expect((await collect()).body).toMatchObject({ due: null, reading: { pm25OneHour: 170 } });
  await air(at('16:00'), 40);
  expect(await due()).toBe('recovered');
});

test('with alerts off nothing is due', async () => {
  await air(at('11:00'), 160);
  expect((await turnOff()).status).toBe(204);
  expect((await collect()).body).toEqual({ due: null, reading: null });
});

test.each([
  ['turning alerts off', turnOff],
  ['changing the region', () => setPrefs({ regionId: 'west' })],
  ['raising the threshold', () => setPrefs({ thresholdBand: 'VeryHigh' })],
])('%s ends a warning, but not the three hours', async (_name, change) => {
  await warnAtEleven();
  await change();
  await setPrefs();
  expect(await due()).toBeNull();
  backend.clock.advance(3 * HOUR);
  expect(await due()).toBe('worsened');
});

test('a warning confirmed after alerts were turned off leads to no recovery notice', async () => {
  await air(at('11:00'), 160);
  await turnOff();
  await confirm('worsened');
  await air(at('18:00'), 40);
  await setPrefs();
  expect(await due()).toBeNull();
});

test('two server processes give one alert', async () => {
  await air(at('11:00'), 160);
  const second = await backend.another();
  expect(await due(second)).toBe('worsened');
  await Promise.all([confirm('worsened', at('11:00'), second), confirm('worsened'), setPrefs()]);
  backend.clock.advance(4 * HOUR);
  expect([await due(backend), await due(second)]).toEqual([null, null]);
});

test('phones that collect at once each get their own answer', async () => {
  backend.agency.fill(() => ({ pm25: 20 }));
  await backend.poll();
  const tokens = ['unknown'];
  for (const regionId of REGION_IDS) {
    tokens.push((token = await register()));
    await setPrefs({ regionId });
  }
  const answers = await Promise.all(
    [...tokens, ...tokens].map((token) =>
      call(backend, 'POST /devices/collect', { token, body: { utcOffsetMinutes: 480 } }),
    ),
  );
  const expected = ['invalid_token', ...REGION_IDS];
  expect(answers.map(({ body }) => body.error ?? body.reading.regionId)).toEqual([...expected, ...expected]);
});

test('collecting writes nothing but a last-seen date, once a day', async () => {
  // PostgreSQL changes these two on any write to the row, and on any lock of it.
  const version = async () => (await sql`select xmin, xmax from devices`.execute(backend.db)).rows;
  const before = await version();
  backend.clock.advance(DAY - 1);
  await collect();
  expect(await version()).toEqual(before);

  backend.clock.advance(1);
  await collect();
  const seen = await version();
  await collect();
  expect(seen).not.toEqual(before);
  expect(await version()).toEqual(seen);
});

test('a device unseen for 90 days is refused and removed, and one in use is kept', async () => {
  const forgotten = await register();
  backend.clock.advance(90 * DAY);
  expect((await collect()).status).toBe(200);
  backend.clock.advance(MINUTE);
  expect((await call(backend, 'DELETE /devices/alerts', { token: forgotten })).status).toBe(401);

  await backend.restart();
  await eventually(async () =>
    expect(await backend.db.selectFrom('devices').select('prefs').execute()).toEqual([{ prefs: PREFS }]),
  );
});

test('a missing token, an unknown one and a session token are refused', async () => {
  for (token of [undefined, 'unknown', (await signIn(backend)).token]) {
    const answers = await Promise.all([collect(), setPrefs(), turnOff(), confirm('worsened')]);
    expect(answers).toMatchObject(Array(4).fill({ status: 401, body: { error: 'invalid_token' } }));
  }
});

import { DEFAULT_SETTINGS, editSettings } from '../../src/utils/settings';
import { call, signIn } from './support/client';
import { at, favourite, iso, times } from './support/fixtures';
import { useBackend } from './support/useBackend';

const backend = useBackend();
let token;
beforeEach(async () => void ({ token } = await signIn(backend)));

const put = (kind, body, server = backend) => call(server, `PUT /sync/${kind}`, { token, body });
const get = async (kind) => (await call(backend, `GET /sync/${kind}`, { token })).body;
const edited = (edit, time) => editSettings(DEFAULT_SETTINGS, edit, at(time));

test('a new account has no favourites, and settings with no stamps', async () => {
  expect(await get('favourites')).toEqual([]);
  expect(await get('settings')).toEqual(DEFAULT_SETTINGS);
});

test('favourites merge as a union, by the later instant, with removals and stamps kept', async () => {
  const removed = favourite('zoo', { deleted: true, updatedAt: '2027-01-09T02:00:00.001Z' });
  await put('favourites', [removed, favourite('park')]);
  const { body } = await put('favourites', [
    favourite('zoo', { updatedAt: '2027-01-09T10:00:00+08:00' }),
    favourite('library'),
  ]);
  expect(body).toEqual([removed, favourite('park'), favourite('library')]);
  await backend.restart();
  expect(await get('favourites')).toEqual(body);
});

test('a venue sent twice in one request counts once', async () => {
  expect((await put('favourites', [favourite('zoo', { deleted: true }), favourite('zoo')])).body).toEqual([
    favourite('zoo'),
  ]);
});

test('50 different favourites sent at once to two processes are all kept', async () => {
  const second = await backend.another();
  const sent = times(50, (index) => favourite(`venue-${index}`));
  const answers = await Promise.all(
    sent.map((row, index) => put('favourites', [row], index % 2 ? second : backend)),
  );
  expect(answers).toMatchObject(Array(50).fill({ status: 200 }));
  expect(new Set(await get('favourites'))).toEqual(new Set(sent));
});

test('an account takes 1,000 favourites with the longest ids, and a refusal of more changes nothing', async () => {
  const full = times(1000, (index) => favourite(String(index).padEnd(80, 'x')));
  const refusal = {
    status: 400,
    body: { error: 'too_many_favourites', message: expect.stringContaining('1,000') },
  };
  expect(await put('favourites', [...full, favourite('one-more')])).toMatchObject(refusal);
  expect((await put('favourites', full)).status).toBe(200);

  const removal = { ...full[0], deleted: true, updatedAt: iso(at('10:00')) };
  expect(await put('favourites', [removal, favourite('one-more')])).toMatchObject(refusal);
  expect(await get('favourites')).toEqual(full);
  expect((await put('favourites', [removal])).body[0]).toEqual(removal);
});

test('an account cannot grow past what one request can carry', async () => {
  const updatedAt = `2027-01-09T01:00:00.${'0'.repeat(200_000)}Z`;
  await put('favourites', [favourite('zoo', { updatedAt })]);
  expect((await put('favourites', [favourite('park', { updatedAt })])).status).toBeGreaterThanOrEqual(400);
  expect((await put('favourites', await get('favourites'))).status).toBe(200);
});

test('one bad row is named, and none of its request is saved', async () => {
  const { status, body } = await put('favourites', [
    favourite('zoo'),
    favourite('park', { updatedAt: 'yesterday' }),
  ]);
  expect([status, body.message]).toEqual([400, expect.stringMatching(/^1\.updatedAt: /)]);
  expect(await get('favourites')).toEqual([]);
});

test('edits to different settings, sent at once, are all kept', async () => {
  const edits = [
    { language: 'ta' },
    { townId: 'bedok', regionId: 'east' },
    { alertsOn: true },
    { thresholdBand: 'High' },
    { quietEnd: '06:30' },
  ];
  await Promise.all(edits.map((edit, index) => put('settings', edited(edit, `09:0${index}`))));
  expect(await get('settings')).toMatchObject(Object.assign({ updatedAt: iso(at('09:04')) }, ...edits));
});

test("neither a new phone's defaults nor an older edit turns alerts off", async () => {
  const { body: on } = await put('settings', edited({ alertsOn: true }, '09:00'));
  expect((await put('settings', DEFAULT_SETTINGS)).body).toEqual(on);
  expect((await put('settings', edited({ alertsOn: false }, '08:59'))).body).toEqual(on);
});

test('settings with only updatedAt count as an edit of every group', async () => {
  await put('settings', edited({ townId: 'bedok', alertsOn: true }, '09:00'));
  const whole = { ...DEFAULT_SETTINGS, areaMode: 'gps', stamps: undefined, updatedAt: iso(at('09:01')) };
  expect({ ...(await put('settings', whole)).body, stamps: undefined }).toEqual(whole);
});

test("one account can neither read nor change another's rows", async () => {
  const other = await signIn(backend);
  await call(backend, 'PUT /sync/favourites', { ...other, body: [favourite('zoo')] });
  const userId = other.user.id;
  expect(await get(`favourites?userId=${userId}`)).toEqual([]);

  await put('favourites', [favourite('zoo', { deleted: true, updatedAt: iso(at('10:00')), userId })]);
  await put('settings', { ...edited({ language: 'ms' }, '10:00'), userId });
  expect((await call(backend, 'DELETE /account', { token, body: { userId } })).status).toBe(204);
  expect((await call(backend, 'GET /sync/favourites', other)).body).toEqual([favourite('zoo')]);
  expect((await call(backend, 'GET /sync/settings', other)).body).toEqual(DEFAULT_SETTINGS);
});

test('syncs that race with deleting the account leave no row behind', async () => {
  const users = () => backend.db.selectFrom('users').select('id').execute();
  const before = await users();
  const answers = await Promise.all(
    times(21, (index) =>
      index === 10
        ? call(backend, 'DELETE /account', { token })
        : put('favourites', [favourite(`v${index}`)]),
    ),
  );
  expect(answers.map(({ status }) => status).filter((status) => status !== 200 && status !== 401)).toEqual([
    204,
  ]);
  expect(await users()).toHaveLength(before.length - 1);
});

test('coordinates that a client adds are neither stored nor logged', async () => {
  await put('settings?lat=1.35735', { ...edited({ areaMode: 'gps' }, '09:00'), lat: 1.35735, lng: 103.94 });
  const rows = await backend.db.selectFrom('users').selectAll().execute();
  expect(await get('settings')).toMatchObject({ areaMode: 'gps' });
  expect(JSON.stringify([rows, backend.logs()])).not.toMatch(/1\.35735|103\.94/);
});

test('a missing token, an unknown one and a device token are refused', async () => {
  const routes = [
    'GET /sync/favourites',
    'PUT /sync/favourites',
    'GET /sync/settings',
    'PUT /sync/settings',
    'POST /auth/sign-out',
    'DELETE /account',
  ];
  for (token of [undefined, 'unknown', (await call(backend, 'POST /devices')).body.token]) {
    const answers = await Promise.all(routes.map((route) => call(backend, route, { token })));
    expect(answers).toMatchObject(routes.map(() => ({ status: 401, body: { error: 'invalid_token' } })));
  }
});

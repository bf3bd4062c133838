import { call, signIn } from './support/client';
import { at, times } from './support/fixtures';
import { useBackend } from './support/useBackend';

const backend = useBackend({ requestsPerIpPerMinute: 20 });

test("every answer carries the server's clock in Date", async () => {
  const etag = (await call(backend, 'GET /readings')).headers.get('etag');
  backend.clock.set(at('08:00:07'));
  const answers = await Promise.all([
    call(backend, 'GET /readings'),
    call(backend, 'POST /auth/code', { body: { email: 'date@example.org' } }),
    call(backend, 'GET /readings', { headers: { 'if-none-match': `"other", ${etag}` } }),
    call(backend, 'GET /%zz'),
    call(backend, 'GET /sync/settings'),
    call(backend, 'GET /nowhere'),
    call(backend, `GET /extras/${'a'.repeat(200)}`),
  ]);
  expect(answers.map(({ status, headers }) => [status, headers.get('date')])).toEqual(
    [200, 204, 304, 400, 401, 404, 414].map((status) => [status, 'Sat, 09 Jan 2027 00:00:07 GMT']),
  );
});

test.each(['/readings', '/readings/history?region=east', '/catalogue', '/extras', '/openapi.json'])(
  '%s is tagged, and a phone must ask again each time',
  async (path) => {
    expect(Object.fromEntries((await call(backend, `GET ${path}`)).headers)).toMatchObject({
      etag: expect.stringMatching(/^W\/".+"$/),
      'cache-control': expect.stringMatching(/^public, max-age=0/),
      vary: 'Accept-Encoding',
      'x-content-type-options': 'nosniff',
    });
  },
);

test("a user's data, health and errors are never cached", async () => {
  const session = await signIn(backend);
  for (const path of ['/sync/settings', '/health', '/readings?region=east']) {
    expect((await call(backend, `GET ${path}`, session)).headers.get('cache-control')).toBe('no-store');
  }
});

test.each([
  ['br, gzip;q=0.5', 'gzip'],
  ['gzip;q=0, br', null],
  ['identity', null],
])('Accept-Encoding: %s gets the encoding %s', async (accepted, encoding) => {
  const { headers, body } = await call(backend, 'GET /catalogue', {
    headers: { 'accept-encoding': accepted },
  });
  expect([headers.get('content-encoding'), body.venues.length]).toEqual([encoding, 3]);
});

test.each([
  [{ raw: '{"email":' }, 400, /JSON/],
  [{ raw: '' }, 400, /^body: /],
  [{ body: { email: 5 } }, 400, /^email: .*expected string/],
  [{ body: { email: 'x'.repeat(256 * 1024) } }, 413, /256 KB/],
  [{ raw: 'email=a', headers: { 'content-type': 'text/plain' } }, 415, /application\/json/],
])('a bad body is refused with its cause (%#)', async (sent, status, message) => {
  const answer = await call(backend, 'POST /auth/code', sent);
  expect([answer.status, answer.body]).toEqual([
    status,
    { error: expect.any(String), message: expect.stringMatching(message) },
  ]);
});

test('one network address is limited on writes, whatever it says it forwards, and never on public reads', async () => {
  const burst = (route, raw) =>
    Promise.all(
      times(25, (index) => call(backend, route, { raw, headers: { 'x-forwarded-for': `192.0.2.${index}` } })),
    );
  const refused = (await burst('POST /devices', '')).filter(({ status }) => status !== 200);
  expect(refused).toMatchObject(Array(5).fill({ status: 429, body: { error: 'too_many_requests' } }));
  expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await burst('GET /readings')).toMatchObject(Array(25).fill({ status: 200 }));
});

test('writes and failures are logged by route, and cached reads are not', async () => {
  const before = backend.logs().length;
  await call(backend, 'GET /extras/garden');
  await call(backend, 'POST /auth/code', { body: { email: 'log@example.org' } });
  await call(backend, 'GET /readings');
  await call(backend, 'HEAD /readings');
  expect(
    backend
      .logs()
      .slice(before)
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { method: 'GET', route: '/extras/:venueId', status: 404 },
    { method: 'POST', route: '/auth/code', status: 204 },
  ]);
});

test('/openapi.json describes every route, with its schemas and its token', async () => {
  const { paths } = (await call(backend, 'GET /openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security = [{}] }]) =>
      [method, path, ...Object.keys(security[0])].join(' '),
    ),
  );
  expect(routes.sort()).toEqual([
    'delete /account session',
    'delete /devices/alerts device',
    'get /catalogue',
    'get /extras',
    'get /extras/{venueId}',
    'get /health',
    'get /openapi.json',
    'get /photos/{hash}',
    'get /readings',
    'get /readings/history',
    'get /sync/favourites session',
    'get /sync/settings session',
    'post /auth/code',
    'post /auth/sign-out session',
    'post /auth/verify',
    'post /devices',
    'post /devices/collect device',
    'post /devices/shown device',
    'put /devices/alerts device',
    'put /sync/favourites session',
    'put /sync/settings session',
  ]);
  expect(paths['/readings/history'].get.parameters[1]).toMatchObject({
    name: 'hours',
    schema: { maximum: 168 },
  });
  expect(paths['/auth/verify'].post.requestBody.content['application/json'].schema.required).toEqual([
    'email',
    'code',
  ]);
});

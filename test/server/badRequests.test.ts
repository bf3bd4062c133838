import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../src/utils/settings';
import { call, signIn } from './support/client';
import { at, favourite, iso, PREFS } from './support/fixtures';
import { useDeployments } from './support/useDeployments';

const deployed = useDeployments();

/** A valid value for every route that takes one. The tests spoil one field of it at a time. */
const BODIES = {
  'POST /auth/code': { email: 'fuzz@example.org', language: 'en' },
  'POST /auth/verify': { email: 'fuzz@example.org', code: '12345678' },
  'PUT /sync/favourites': favourite('zoo'),
  'PUT /sync/settings': { ...DEFAULT_SETTINGS, townId: 'bedok' },
  'PUT /devices/alerts': PREFS,
  'POST /devices/collect': { utcOffsetMinutes: 480 },
  'POST /devices/shown': { kind: 'worsened', regionId: 'east', shownAt: iso(at('10:00')) },
};

const DEEP = ['['.repeat(100_000) + ']'.repeat(100_000), `[${'{"a":'.repeat(30_000)}1${'}'.repeat(30_000)}]`];
const OVERSIZE = JSON.stringify('x'.repeat(257 * 1024));
/** JSON that no field accepts. */
const BAD_VALUES = [
  'null',
  '1.5',
  '1e999',
  '[[]]',
  '"\\u0000"',
  '"zoo\\u0000"',
  '"\\ud800"',
  `"${'x'.repeat(100_000)}"`,
  '"2027-02-30T25:00:00Z"',
  ...DEEP,
];
const BROKEN_JSON = ['{', '\0', '{"a":"\0"}', '{"__proto__":{"admin":true}}', OVERSIZE];

const wrap = (route, json) => (route.endsWith('favourites') ? `[${json}]` : json);
const withField = (route, field, json) =>
  wrap(
    route,
    JSON.stringify({ ...BODIES[route], [field]: '<>' }).replace('"<>"', () => json),
  );

function expectRefusal(label, { status, body }, message = /./) {
  expect({ label, refused: status >= 400 && status < 500, body }).toEqual({
    label,
    refused: true,
    body: { error: expect.any(String), message: expect.stringMatching(message) },
  });
}

/** Lists the routes from the server's own description, so that a new one is tried too. */
async function everyRoute({ start }) {
  const server = await start();
  const tokens = {
    session: (await signIn(server)).token,
    device: (await call(server, 'POST /devices')).body.token,
  };
  const { paths } = (await call(server, 'GET /openapi.json')).body;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security = [{}], requestBody, parameters = [] }]) => {
      const route = `${method.toUpperCase()} ${path}`;
      const token = tokens[Object.keys(security[0])[0]];
      return {
        route,
        requestBody,
        parameters,
        send: (sent, target = route) => call(server, target, { token, ...sent }),
      };
    }),
  );
}

test(
  'wrong types, NUL, deep nesting and oversize get a clear 4xx on every route',
  deployed(async (deployment) => {
    for (const { route, requestBody, parameters, send } of await everyRoute(deployment)) {
      for (const raw of route.startsWith('GET') ? [] : BROKEN_JSON) expectRefusal(route, await send({ raw }));

      for (const json of requestBody ? BAD_VALUES : []) {
        expectRefusal(route, await send({ raw: json }));
        for (const field of Object.keys(BODIES[route])) {
          const answer = await send({ raw: withField(route, field, json) });
          expectRefusal(`${route} ${field} ${json.slice(0, 20)}`, answer, new RegExp(`^(0\\.)?${field}: `));
        }
      }

      for (const { name, in: place } of parameters) {
        for (const value of ['%00', '%ED%A0%80', '%', '-1', "'%20or%201=1", '..%2F..', 'x'.repeat(5000)]) {
          const query = Object.entries({ region: 'east', [name]: value }).map((pair) => pair.join('='));
          const target = place === 'path' ? route.replace(`{${name}}`, value) : `${route}?${query.join('&')}`;
          expectRefusal(target, await send({}, target));
        }
      }
    }
  }),
);

test(
  'generated values in any field never get a 500',
  deployed(async (deployment) => {
    const edges = [
      '0000-01-01T00:00:00+23:59',
      '9999-12-31T23:59:59.999999999-23:59',
      -720,
      840,
      2 ** 31,
      'constructor',
    ];
    const values = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.constantFrom(...edges));
    for (const { route, send } of (await everyRoute(deployment)).filter(({ requestBody }) => requestBody)) {
      const property = fc.asyncProperty(
        fc.constantFrom(...Object.keys(BODIES[route]), 'extra'),
        values,
        async (field, value) => {
          const { status } = await send({ raw: withField(route, field, JSON.stringify(value)) });
          expect(status).toBeLessThan(500);
        },
      );
      await fc.assert(property);
    }
  }),
);

import { once } from 'node:events';
import { createServer } from 'node:http';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { startAgency } from '../../dev/agency';
import { send } from '../../dev/agency/failures';
import { success } from '../../dev/agency/wire';
import { createAgency } from '../../server/readings/agency';
import { at } from './support/fixtures';

let agency, calls, scripted;

beforeEach(async () => {
  agency = await startAgency({ now: () => at('23:30') });
  agency.fill(() => ({ pm25: 20, psi: 50 }));
  calls = [];
  agency.onCall((call) => calls.push({ ...call, time: performance.now() }));
});

afterEach(async () => {
  scripted?.close().closeAllConnections();
  await agency.close();
});

async function readDay(options = {}, stop = new AbortController().signal) {
  const client = createAgency({ url: agency.url, rateWindowMs: 0, backOffMs: 0, ...options });
  const found = [];
  for await (const page of client.readDay('pm25', '2027-01-09', stop)) found.push(...page);
  return found;
}

/** For answers that NEA is not known to give, and that the stand-in therefore lacks. */
async function script(respond) {
  scripted = createServer((_request, response) => respond(response)).listen(0, '127.0.0.1');
  await once(scripted, 'listening');
  return `http://127.0.0.1:${scripted.address().port}`;
}

test('follows the pages of a day', async () => {
  agency.paginate(10);
  expect(await readDay()).toHaveLength(24 * 5);
  expect(calls.map(({ url }) => url.search)).toEqual([
    '?date=2027-01-09',
    '?date=2027-01-09&paginationToken=10',
    '?date=2027-01-09&paginationToken=20',
  ]);
});

test('gives up on pages that never end', async () => {
  const url = await script((response) => send(response, success([], 'again')));
  await expect(readDay({ url })).rejects.toThrow('more than 25 pages');
});

test('names itself, and sends a key only when it has one', async () => {
  await readDay({ url: `${agency.url}/` });
  await readDay({ apiKey: 'our-key' });
  expect(calls.map(({ headers }) => [headers['user-agent'], headers['x-api-key']])).toEqual([
    ['Kiteday/1', undefined],
    ['Kiteday/1', 'our-key'],
  ]);
});

test('does not follow a redirect with its key', async () => {
  const url = await script((response) => response.writeHead(302, { location: `${agency.url}/pm25` }).end());
  await expect(readDay({ url, apiKey: 'our-key' })).rejects.toThrow();
  expect(calls).toEqual([]);
});

test('makes at most four calls in a rate window, however many pages there are', async () => {
  agency.paginate(2);
  const start = performance.now();
  await readDay({ rateWindowMs: 150 });
  expect(calls).toHaveLength(12);
  calls.forEach(({ time }, index) =>
    expect(time - start).toBeGreaterThanOrEqual(Math.floor(index / 4) * 150),
  );
});

test('waits after a 429, then asks again', async () => {
  agency.fail('rate-limit');
  agency.onCall(() => agency.fail(null));
  expect(await readDay({ backOffMs: 200 })).toHaveLength(120);
  expect(calls[1].time - calls[0].time).toBeGreaterThanOrEqual(200);
});

test('waits as long as Retry-After asks, and gives up on a second refusal', async () => {
  const seen = [];
  const url = await script((response) => {
    seen.push(performance.now());
    response.writeHead(429, { 'retry-after': '1' }).end();
  });
  await expect(readDay({ url })).rejects.toThrow('HTTP 429');
  expect(seen).toHaveLength(2);
  expect(seen[1] - seen[0]).toBeGreaterThanOrEqual(1000);
});

test('times out on an answer that never starts', async () => {
  agency.fail('hang');
  await expect(readDay({ timeoutMs: 100 })).rejects.toThrow('no answer within 100 ms');
});

test('times out on an answer that stalls half-way, even after a garbage collection', async () => {
  setFlagsFromString('--expose-gc');
  const url = await script((response) => {
    response.write('{"code":0', () => setTimeout(runInNewContext('gc'), 100));
  });
  await expect(readDay({ url, timeoutMs: 1000 })).rejects.toThrow('no answer within 1000 ms');
});

test('drops a call when the server closes', async () => {
  const closing = new AbortController();
  agency.lag(3_600_000);
  agency.onCall(() => closing.abort());
  await expect(readDay({ timeoutMs: 3_600_000 }, closing.signal)).rejects.toThrow('aborted');
});

test('takes an empty day for no data, and a wrong address for a failure', async () => {
  agency.fill(() => undefined);
  expect(await readDay()).toEqual([]);
  await expect(readDay({ url: `${agency.url}/v9` })).rejects.toThrow('Route not found');
});

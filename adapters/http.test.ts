import { readingsSchema } from '../src/types/reading';
import { HOUR } from '../src/utils/time';
import { at } from '../test/support/fixtures';
import { memoryDisk } from '../test/support/memory';
import { correctClock } from './clock';
import { createHttp } from './http';
import { createStore } from './store';

const device = { now: () => at('09:00') };
const serverDate = { Date: new Date(at('12:00')).toUTCString() };

async function ask(body, init, call = { schema: readingsSchema }) {
  const store = createStore(memoryDisk());
  const http = createHttp(
    'https://api.example.invalid/',
    correctClock(device, store),
    async () => new Response(body, init),
  );
  const result = await http.send('GET', '/readings', call);
  return { result, offsetAfterRestart: correctClock(device, store).serverOffset() };
}

test("the phone learns the server's time, and remembers it", async () => {
  expect(await ask('[]', { headers: serverDate })).toEqual({
    result: { ok: true, data: [] },
    offsetAfterRestart: 3 * HOUR,
  });
});

test('an answer from a cache teaches it no time', async () => {
  expect((await ask('[]', { headers: { ...serverDate, Age: '40' } })).offsetAfterRestart).toBe(0);
});

test.each([
  ['a sign-in page', '<html>', 200, undefined],
  ['a sign-in page where no body was expected', '<html>', 200, {}],
  ['a 401 that is not ours', '<html>', 401, undefined],
  ['JSON of another shape', '{"items":[]}', 200, undefined],
  ['half a body', '[{"regionId":', 200, undefined],
])('%s counts as no connection, and teaches no time', async (_, body, status, call) => {
  expect(await ask(body, { status, headers: serverDate }, call)).toEqual({
    result: { ok: false, problem: 'unreachable' },
    offsetAfterRestart: 0,
  });
});

test("a header that the phone's own cache repeats does not turn the clock back", async () => {
  const store = createStore(memoryDisk());
  for (const time of ['12:00', '19:00']) {
    const clock = correctClock({ now: () => at(time) }, store);
    const http = createHttp('', clock, async () => new Response('[]', { headers: serverDate }));
    await http.send('GET', '/readings', { schema: readingsSchema });
    expect(clock.now()).toBe(at(time));
  }
});

test('a body that never ends, and ignores the abort, still times out', async () => {
  jest.useFakeTimers();
  const endless = async () => ({ status: 200, json: () => new Promise(() => undefined) });
  const http = createHttp('', correctClock(device, createStore(memoryDisk())), endless);
  const result = http.send('GET', '/readings', { schema: readingsSchema });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toEqual({ ok: false, problem: 'unreachable' });
});

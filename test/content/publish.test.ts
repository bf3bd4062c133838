import { startTestBackend, type TestBackend } from '../support/backend';
import { catalogue, editorsDesk, refusal, venue } from './tool';

const desk = editorsDesk();
let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend({ catalogue: catalogue([venue('a')]) });
});
afterAll(() => backend.close());

const publish = (version: number, changes: object) =>
  desk.run(
    ['publish', desk.save('venues.json', catalogue([venue('a', changes)], { version }))],
    backend.databaseUrl,
  );

test('a running server takes a correction only when it is valid and its version is raised', async () => {
  expect(await publish(1, { address: '2 New Road' })).toEqual(refusal('Raise "version"'));
  expect((await publish(2, { address: '2 New Road' })).ok).toBe(true);
  expect(await publish(2, { address: '3 Lost Road' })).toEqual(refusal('Raise "version"'));
  expect(await publish(3, { regionId: 'west' })).toEqual(refusal('a: regionId is "west"'));

  await backend.poll();
  const served = await (await fetch(`${backend.url}/catalogue`)).json();
  expect(served).toEqual(catalogue([venue('a', { address: '2 New Road' })], { version: 2 }));
});

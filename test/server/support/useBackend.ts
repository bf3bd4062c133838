import { startBackend } from '../../../dev/backend';
import { startTestBackend } from '../../support/backend';
import { at, CATALOGUE } from './fixtures';

/**
 * One backend for a file of tests, on a clock that stands still. Each test starts at 10:20 with no readings.
 * `another()` starts a second server on the same database, for the length of the test.
 */
export function useBackend(options = {}) {
  let now = 0;
  const clock = { now: () => now, set: (instant) => (now = instant), advance: (ms) => (now += ms) };
  const others = [];
  const backend = {
    async another() {
      others.push(await startBackend({ databaseUrl: backend.databaseUrl, clock, catalogue: CATALOGUE }));
      return others.at(-1);
    },
  };

  beforeAll(async () => {
    Object.assign(backend, await startTestBackend({ clock, catalogue: CATALOGUE, ...options }));
  });

  beforeEach(async () => {
    clock.set(at('10:20'));
    backend.inbox.setDown(false);
    backend.agency.fail(null);
    backend.agency.fill(() => undefined);
    await backend.reloadReadings();
  });

  afterEach(() => Promise.all(others.splice(0).map((other) => other.close())));
  afterAll(() => backend.close());
  return backend;
}

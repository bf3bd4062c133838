import { connectBackend } from '../../adapters/backend';
import { createStore } from '../../adapters/store';
import { accountOf } from '../../src/state/account';
import { signInCodeOf } from '../../src/state/signInCode';
import { syncOf } from '../../src/state/sync';
import { startTestBackend } from './backend';
import { at } from './fixtures';
import { newestCode } from '../server/support/client';
import { memoryDisk, memoryTray } from './memory';

/**
 * Gives the tests of one file a real server whose clock stands still until they move it. Debounces and
 * retries never fire by themselves, so nothing happens that a test did not ask for.
 */
export function useStillWorld() {
  const world = { time: at('09:00'), backend: undefined };
  beforeAll(async () => {
    const schedule = setTimeout;
    const shortOnly = (task, delay, ...rest) =>
      delay >= 500 ? schedule(() => undefined) : schedule(task, delay, ...rest);
    jest.spyOn(globalThis, 'setTimeout').mockImplementation(shortOnly);
    world.backend = await startTestBackend({ clock: { now: () => world.time } });
  });
  afterAll(() => world.backend.close());
  return world;
}

/** The app's real state and adapters with no screen, on a phone whose network and clock a test controls. */
export class HeadlessPhone {
  /** Given each request's path. It may answer 'offline' or 'lost' (done, but unanswered), or a promise to hold the answer. */
  fault = () => undefined;
  snapshots = [];
  disks = { store: memoryDisk(), vault: memoryDisk() };

  constructor(backend, { clockError = 0, utcOffsetMinutes = 480 } = {}) {
    this.backend = backend;
    this.tray = memoryTray(backend.clock);
    this.deviceClock = {
      now: () => backend.clock.now() + clockError,
      utcOffsetMinutes: () => utcOffsetMinutes,
    };
    this.restart();
  }

  restart(pickServer = () => this.backend.url) {
    const { tray, deviceClock } = this;
    const send = async (path, request) => {
      const fault = this.fault(path);
      if (fault === 'offline') throw new Error('Offline');
      const response = await fetch(pickServer() + path, request);
      if ((await fault) === 'lost') throw new Error(await response.text());
      return response;
    };
    const stores = { store: createStore(this.disks.store), vault: createStore(this.disks.vault) };
    this.services = {
      ...connectBackend({ url: '', fetch: send, deviceClock, tray, ...stores }),
      system: { language: () => 'en' },
      glance: { publish: async (snapshot) => this.snapshots.push(snapshot) },
      mayRunInBackground: async () => true,
    };
  }

  /** Signs in by a real e-mailed code, then syncs once. */
  async signIn(email) {
    expect(await signInCodeOf(this.services).request(email)).toMatchObject({ ok: true });
    expect(await accountOf(this.services).signIn(email, newestCode(this.backend.inbox, email))).toMatchObject(
      {
        ok: true,
      },
    );
    await syncOf(this.services).now();
  }
}

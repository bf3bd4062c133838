import { shallow } from 'zustand/vanilla/shallow';
import { alertPrefsSchema, shownSchema, type AlertPrefs } from '../../src/types/alerts';
import { instantSchema } from '../../src/types/common';
import type { Language } from '../../src/types/language';
import type { PushService, PushStatus } from '../../src/types/push';
import type { Services } from '../../src/types/services';
import { createWorker } from '../../src/utils/worker';
import type { Http } from '../http';
import { createDevice } from './device';
import { createNotices } from './notices';

const DEBOUNCE = 800;

type Needs = Pick<Services, 'tray' | 'store' | 'vault' | 'clock'> & { http: Http };

/** There is no push vendor: the phone asks the backend whether a notice is due, and shows it itself. */
export function createPushService(needs: Needs): PushService {
  const { store, clock } = needs;
  const device = createDevice(needs.http, needs.vault);
  const notices = createNotices(needs);
  const listeners = new Set<(status: PushStatus) => void>();
  let language: Language = 'en';
  let waiting = false;

  const wanted = (): AlertPrefs | null => store.read('alerts/wanted', alertPrefsSchema) ?? null;
  const status = (): PushStatus => ({
    checkedAt: store.read('alerts/checkedAt', instantSchema),
    waiting,
    recent: notices.recent(),
  });

  async function confirmShown(): Promise<boolean> {
    const shown = store.read('alerts/unconfirmed', shownSchema);
    if (shown && !(await device.confirm(shown))) return false;
    store.remove('alerts/unconfirmed');
    return true;
  }

  /** The backend must know all that the phone knows before it decides. False when a step failed. */
  async function cycle(): Promise<boolean> {
    await notices.dropUnwatched(wanted());
    if (!(await confirmShown())) return false;
    const prefs = wanted();
    if (!shallow(prefs, device.accepted()) && !(await device.sendPrefs(prefs))) return false;
    if (!prefs) return true;

    const result = await device.collect(clock.utcOffsetMinutes());
    if (!result.ok) return false;
    store.write('alerts/checkedAt', new Date(clock.now()).toISOString());

    const { due, reading } = result.data;
    if (!reading || !shallow(prefs, wanted())) return true;
    if (!due) return notices.keepTrue(reading, prefs, language).then(() => true);
    const { shownAt } = await notices.announce(due, reading, language);
    store.write('alerts/unconfirmed', { kind: due, regionId: reading.regionId, shownAt });
    return confirmShown();
  }

  const worker = createWorker(async () => {
    const wasRegistered = device.isRegistered();
    // A phone that the backend has forgotten registers again at once.
    const sent = (await cycle()) || (wasRegistered && !device.isRegistered() && (await cycle()));
    waiting = !sent && !shallow(wanted(), device.accepted());
    listeners.forEach((listener) => listener(status()));
    return sent ? 'done' : 'retry';
  });

  function want(prefs: AlertPrefs | null): void {
    if (shallow(prefs, wanted())) return;
    if (prefs) store.write('alerts/wanted', prefs);
    else store.remove('alerts/wanted');
    worker.schedule(DEBOUNCE);
  }

  return {
    register: () => device.register(),
    setAlertPrefs: want,
    unregister: () => want(null),
    setLanguage: (next) => void (language = next),
    check: () => worker.run(),
    status,
    onStatus(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

import { createNotices } from '../../adapters/push/notices';
import { afterShowing, dueNotice, NEVER_TOLD } from '../../src/utils/alerts';

/** A PushService with no backend. It stores the preferences, and `fire` gives it a new reading. */
export function createLocalPush({ tray, store, clock }) {
  const notices = createNotices({ tray, store, clock });
  const listeners = new Set();
  let memory = NEVER_TOLD;
  let language = 'en';

  const push = {
    prefs: null,
    register: async () => 'local',
    setAlertPrefs: (prefs) => (push.prefs = prefs),
    unregister: () => (push.prefs = null),
    setLanguage: (next) => (language = next),
    check: async () => undefined,
    status: () => ({ waiting: false, recent: notices.recent() }),
    onStatus(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async fire(reading) {
      if (push.prefs?.regionId !== reading.regionId) return;
      const now = clock.now();
      const due = dueNotice({
        prefs: push.prefs,
        memory,
        reading,
        now,
        utcOffsetMinutes: clock.utcOffsetMinutes(),
      });
      if (!due) return;
      await notices.announce(due, reading, language);
      memory = afterShowing(memory, due, now);
      listeners.forEach((listener) => listener(push.status()));
    },
  };
  return push;
}

/** What MMKV offers the store, in a Map. */
export function memoryDisk() {
  const files = new Map();
  return {
    files,
    getString: (key) => files.get(key),
    set: (key, text) => files.set(key, text),
    remove: (key) => files.delete(key),
    getAllKeys: () => [...files.keys()],
  };
}

/** A notification tray that remembers what was done to it, and when. */
export function memoryTray(clock) {
  const showing = new Map();
  const events = [];
  return {
    showing,
    events,
    isAllowed: async () => true,
    askPermission: async () => true,
    isShowing: async (id) => showing.has(id),
    async show(notice) {
      showing.set(notice.id, notice);
      events.push({ type: notice.silent ? 'updated' : 'rang', at: clock.now(), ...notice });
    },
    async withdraw(id) {
      if (showing.delete(id)) events.push({ type: 'withdrawn', at: clock.now() });
    },
  };
}

import type { MMKV } from 'react-native-mmkv';
import type { LocalStore } from '../src/types/store';

export type Disk = Pick<MMKV, 'getString' | 'set' | 'remove' | 'getAllKeys'>;

/** Raise this with any change to a stored record's shape, and migrate the older records in createStore. */
export const FORMAT_VERSION = 1;

export function createStore(disk: Disk): LocalStore {
  /** Changes that the disk has not taken yet, in order. Undefined is a removal. */
  const unsaved = new Map<string, string | undefined>();
  const listeners = new Set<() => void>();

  function flush(): boolean {
    let refused = false;
    for (const [key, text] of unsaved) {
      // A record that is being moved must not be removed before its copy is saved.
      if (refused && text === undefined) continue;
      try {
        if (text === undefined) disk.remove(key);
        else disk.set(key, text);
        unsaved.delete(key);
      } catch {
        refused = true;
      }
    }
    return !refused;
  }

  const textOf = (key: string): string | undefined =>
    unsaved.has(key) ? unsaved.get(key) : disk.getString(key);

  function change(key: string, text: string | undefined): void {
    if (text === textOf(key)) return;
    unsaved.delete(key);
    unsaved.set(key, text);
    if (!flush()) listeners.forEach((listener) => listener());
  }

  if (textOf('version') === undefined) change('version', String(FORMAT_VERSION));

  return {
    read(key, schema) {
      try {
        const text = textOf(key);
        return text === undefined ? undefined : schema.parse(JSON.parse(text));
      } catch {
        return undefined;
      }
    },
    write: (key, value) => change(key, JSON.stringify(value)),
    remove: (key) => change(key, undefined),
    keys: (prefix) =>
      [...new Set([...disk.getAllKeys(), ...unsaved.keys()])].filter(
        (key) => key.startsWith(prefix) && textOf(key) !== undefined,
      ),
    flush,
    onWriteRefused(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

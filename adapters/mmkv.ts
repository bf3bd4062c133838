import { createMMKV } from 'react-native-mmkv';
import type { LocalStore } from '../src/types/store';
import { createStore } from './store';

export function openStore(id: string, directory?: string): LocalStore {
  // By default MMKV discards a whole file that fails its checksum.
  return createStore(createMMKV({ id, path: directory, recoveryStrategy: 'recover-on-error' }));
}

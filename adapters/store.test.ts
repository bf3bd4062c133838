import * as z from 'zod/mini';
import { memoryDisk } from '../test/support/memory';
import { createStore } from './store';

function storeWithRoomFor(length) {
  const disk = memoryDisk();
  const room = { length };
  const set = (key, text) => {
    if (text.length > room.length) throw new Error('Full');
    disk.set(key, text);
  };
  return { room, files: disk.files, store: createStore({ ...disk, set }) };
}

test('a record too large to save does not hold back the small ones after it', () => {
  const { store, files } = storeWithRoomFor(10);
  store.write('catalogue', 'far too long to fit');
  store.write('favourite', 1);
  expect(files.get('favourite')).toBe('1');
  expect(store.read('catalogue', z.string())).toBe('far too long to fit');
});

test('a record that is being moved stays on disk until its copy is there', () => {
  const { store, files, room } = storeWithRoomFor(10);
  store.write('guest/zoo', 1);
  room.length = 0;
  store.write('account/zoo', 1);
  store.remove('guest/zoo');
  expect([...files.keys()]).toEqual(['version', 'guest/zoo']);
  expect(store.keys('guest/')).toEqual([]);

  room.length = 10;
  store.flush();
  expect([...files.keys()]).toEqual(['version', 'account/zoo']);
});

import { execFileSync } from 'node:child_process';

const files = execFileSync('git', ['ls-files'], { encoding: 'utf8' }).trim().split('\n');

test('no two files would become one on a disk that ignores case', () => {
  const folded = files.map((file) => file.toLowerCase());
  expect(files.filter((file, index) => folded.indexOf(file.toLowerCase()) !== index)).toEqual([]);
});

test('src/screens holds only browser tests and pictures, and every test has its picture', () => {
  const held = files.filter((file) => file.startsWith('src/screens/'));
  const notPictures = held.filter((file) => !file.endsWith('.png'));
  expect(held).toEqual(
    expect.arrayContaining(notPictures.map((file) => `${file.slice(0, -'.e2e.ts'.length)}.png`)),
  );
});

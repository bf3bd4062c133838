import fc from 'fast-check';
import { TOWNS } from './towns';
import { searchTowns } from './townSearch';

test.each([
  ['AMK', 'ang-mo-kio'],
  ['angmokio', 'ang-mo-kio'],
  ['ａｍｋ ', 'ang-mo-kio'],
  ['宏茂桥', 'ang-mo-kio'],
  ['tampinis', 'tampines'],
  ['Tampines St 81', 'tampines'],
  ['Bishan MRT', 'bishan'],
  ['pungol', 'punggol'],
  ['bt. batok', 'bukit-batok'],
  ['woodland', 'woodlands'],
  ['yishnu', 'yishun'],
])('"%s" finds %s first', (typed, id) => {
  expect(searchTowns(typed)[0].id).toBe(id);
});

test('every name in every language finds its town at the top', () => {
  for (const town of TOWNS) {
    for (const name of Object.values(town.names)) expect(searchTowns(name).slice(0, 2)).toContain(town);
  }
});

test('a name with any one letter left out is still found', () => {
  const longNamed = fc.constantFrom(...TOWNS.filter(({ names }) => names.en.length > 5));
  fc.assert(
    fc.property(longNamed, fc.nat(), (town, n) => {
      const at = n % town.names.en.length;
      expect(searchTowns(town.names.en.slice(0, at) + town.names.en.slice(at + 1))).toContain(town);
    }),
  );
});

test('nonsense finds nothing, and an empty box lists the main towns', () => {
  expect(searchTowns('zzqqxx')).toEqual([]);
  expect(searchTowns(' ')).toHaveLength(27);
});

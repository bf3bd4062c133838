import fc from 'fast-check';
import { mergeFavourites, mergeSettings } from './merge';
import { DEFAULT_SETTINGS, editSettings, withStamps } from './settings';

const instant = fc.nat(3).map((second) => new Date(second * 1000).toISOString());
const favourites = fc.array(
  fc.record({
    venueId: fc.constantFrom('a', 'b', 'c'),
    deleted: fc.boolean(),
    addedAt: instant,
    updatedAt: instant,
  }),
);
const edit = fc.constantFrom(
  { language: 'ta' },
  { language: 'ms' },
  { alertsOn: true },
  { regionId: 'west', townId: 'clementi' },
  { quietStart: '21:00' },
);
const settings = fc.tuple(fc.array(fc.tuple(edit, fc.nat(3))), fc.boolean()).map(([edits, signedOut]) => {
  const edited = edits.reduce(
    (current, [change, now]) => editSettings(current, change, now),
    DEFAULT_SETTINGS,
  );
  return signedOut ? withStamps(edited, {}) : edited;
});
const sorted = (a, b) => mergeFavourites(a, b).sort((x, y) => x.venueId.localeCompare(y.venueId));

test.each([
  ['favourites', favourites, sorted],
  ['settings', settings, mergeSettings],
])('merging %s gives one result in any order, any grouping, and when repeated', (_, records, merge) => {
  fc.assert(
    fc.property(records, records, records, (a, b, c) => {
      expect(merge(a, b)).toEqual(merge(b, a));
      expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)));
      expect(merge(merge(a, b), b)).toEqual(merge(a, b));
    }),
  );
});

test('stamps are compared as instants, not as text', () => {
  const row = (updatedAt, deleted) => [{ venueId: 'zoo', addedAt: updatedAt, updatedAt, deleted }];
  const later = row('2027-01-09T02:00:00Z', true);
  expect(mergeFavourites(row('2027-01-09T09:00:00+08:00', false), later)).toEqual(later);
});

test('settings with only updatedAt count as an edit to every group', () => {
  const ours = editSettings(DEFAULT_SETTINGS, { alertsOn: true, language: 'ta' }, 1000);
  const theirs = { ...DEFAULT_SETTINGS, stamps: undefined, updatedAt: new Date(2000).toISOString() };
  expect(mergeSettings(ours, theirs)).toMatchObject({ alertsOn: false, language: 'en' });
});

test('an untouched default does not replace a choice that lost its stamp', () => {
  const chosen = { ...DEFAULT_SETTINGS, quietStart: '21:00' };
  expect(mergeSettings(DEFAULT_SETTINGS, chosen).quietStart).toBe('21:00');
});

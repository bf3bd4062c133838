import Fuse from 'fuse.js/basic';
import type { Town } from '../types/region';
import { fold } from './searchText';
import { TOWNS } from './towns';

const MAX_RESULTS = 12;

const entries = TOWNS.map((town) => ({
  town,
  terms: [...Object.values(town.names), ...(town.aliases ?? [])].map(fold),
}));

const fuzzy = new Fuse(entries, { keys: ['terms'], threshold: 0.34, ignoreFieldNorm: true });

/** Matches names in every language and short forms: exact first, then by start, then anywhere, then with typos. */
export function searchTowns(typed: string): Town[] {
  const query = fold(typed.replace(/\s(mrt|lrt|station|estate)\b.*/i, ''));
  if (!query) return TOWNS.filter((town) => town.major);

  const where = (matches: (term: string) => boolean): Town[] =>
    entries.filter(({ terms }) => terms.some(matches)).map(({ town }) => town);
  const found = [
    ...where((term) => term === query),
    ...where((term) => term.startsWith(query)),
    ...where((term) => term.includes(query)),
  ];
  if (!found.length) {
    found.push(...fuzzy.search(query).map(({ item }) => item.town));
    // A town inside an address, as in "Blk 5 Tampines St 81".
    found.push(...where((term) => term.length > 4 && query.includes(term)));
  }
  return [...new Set(found)].slice(0, MAX_RESULTS);
}

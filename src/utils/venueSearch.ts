import Fuse from 'fuse.js/basic';
import { LANGUAGES } from '../types/language';
import { CATEGORIES, type Venue } from '../types/venue';
import { fold } from './searchText';
import { translator } from './translate';

const wordsOf = (text: string): string[] => text.split(/\s+/).map(fold).filter(Boolean);

/**
 * Gives a test for each typed query. A venue matches when every typed word is in its name, kind, address
 * or station, in any language. A word that is nowhere is read as a slip for the closest word in a name.
 */
export function createVenueSearch(venues: readonly Venue[]): (typed: string) => (venue: Venue) => boolean {
  const kinds = new Map(
    CATEGORIES.map((category) => [
      category,
      LANGUAGES.map((language) => translator(language)(`category.${category}`)),
    ]),
  );
  const texts = new Map(
    venues.map(({ id, names, category, address, nearestMrt }) => [
      id,
      fold(
        [Object.values(names), kinds.get(category), address, Object.values(nearestMrt ?? {})]
          .flat()
          .join('|'),
      ),
    ]),
  );
  const everything = [...texts.values()].join('|');
  let spelling: Fuse<string> | undefined;

  function correct(word: string): string {
    if (everything.includes(word)) return word;
    spelling ??= new Fuse([...new Set(venues.flatMap(({ names }) => wordsOf(names.en)))], { threshold: 0.3 });
    return spelling.search(word, { limit: 1 })[0]?.item ?? word;
  }

  return (typed) => {
    const words = wordsOf(typed).map(correct);
    return ({ id }) => words.every((word) => texts.get(id)?.includes(word));
  };
}

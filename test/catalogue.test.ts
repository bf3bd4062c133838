import shipped from '../assets/venues.json';
import { LANGUAGES } from '../src/types/language';
import { REGION_IDS } from '../src/types/region';
import { catalogueSchema, CATEGORIES } from '../src/types/venue';
import { AGE_GROUP_IDS, NO_FILTERS, passesFilters, type Filters } from '../src/utils/filters';
import { openStatus } from '../src/utils/hours';
import { regionAt } from '../src/utils/region';

const { venues, holidays } = catalogueSchema.parse(shipped);

const matching = (filters: Partial<Filters>) =>
  venues.filter((venue) => passesFilters(venue, { ...NO_FILTERS, ...filters }, holidays, 0));

function libraryStates(singaporeTime: string) {
  const now = Date.parse(`${singaporeTime}+08:00`);
  const libraries = venues.filter(({ category }) => category === 'library');
  return [...new Set(libraries.map((library) => openStatus(library, holidays, now).state))];
}

test('lists 56 venues in all seven categories, about half of them indoors', () => {
  expect(venues).toHaveLength(56);
  expect(new Set(venues.map(({ id }) => id)).size).toBe(56);
  expect(new Set(venues.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  expect(venues.filter(({ setting }) => setting === 'indoor').length / venues.length).toBeCloseTo(0.5, 1);
});

describe.each(REGION_IDS)('the %s region', (regionId) => {
  const regions = [regionId];

  test('has at least seven venues, two of them free and wholly indoors', () => {
    expect(matching({ regions }).length).toBeGreaterThanOrEqual(7);
    const free = matching({ regions, costs: ['free'] });
    expect(free.filter(({ setting }) => setting === 'indoor').length).toBeGreaterThanOrEqual(2);
  });

  test.each(['indoor', 'outdoor'] as const)('has an %s place for every age group', (side) => {
    const served = AGE_GROUP_IDS.filter((age) => matching({ regions, sides: [side], ages: [age] }).length);
    expect(served).toEqual(AGE_GROUP_IDS);
  });
});

test("every venue's region agrees with the polygons", () => {
  expect(venues.filter((venue) => regionAt(venue).regionId !== venue.regionId)).toEqual([]);
});

test('descriptions, cost notes and indoor parts are in all four languages', () => {
  const texts = venues.flatMap(({ description, costNote, indoorPart }) => [
    description,
    costNote,
    indoorPart,
  ]);
  expect(texts.filter((text) => text && !LANGUAGES.every((language) => text[language]))).toEqual([]);
});

test('no description repeats another, in any language', () => {
  const descriptions = venues.flatMap(({ description }) => Object.values(description));
  expect(new Set(descriptions).size).toBe(descriptions.length);
});

test('every fact has a source, unless it is a price that says it is not confirmed', () => {
  const unsourced = venues.flatMap(({ id, sources, hours, costNote, nearestMrt, website, phone }) => {
    const supported: string[] = sources.flatMap(({ supports }) => supports);
    const cost = !costNote.en.includes('not confirmed');
    const optional = Object.entries({ hours: hours.length, cost, mrt: nearestMrt, website, phone });
    return [
      'name',
      'address',
      'point',
      'features',
      ...optional.flatMap(([fact, given]) => (given ? [fact] : [])),
    ]
      .filter((fact) => !supported.includes(fact))
      .map((fact) => `${id}: ${fact}`);
  });
  expect(unsourced).toEqual([]);
});

test('libraries close at 5 pm on the eve of Chinese New Year, and stay closed for its three days', () => {
  expect(libraryStates('2027-02-05T15:00')).toEqual(['open']);
  for (const time of ['05T17:00', '06T15:00', '07T15:00', '08T15:00']) {
    expect(libraryStates(`2027-02-${time}`)).toEqual(['closed']);
  }
  expect(libraryStates('2027-02-09T15:00')).toEqual(['open']);
});

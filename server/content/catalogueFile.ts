import { closest } from 'fastest-levenshtein';
import { catalogueSchema, MAX_VENUES, venueSchema, type Catalogue } from '../../src/types/venue';
import { readJsonFile, type Path } from './jsonFile';
import { fieldName, problemsError, repeats } from './problems';
import { fieldsOf, itemsOf, shapeProblems, soundFields } from './shape';
import { venueProblems } from './venueRules';

const holidaySchema = catalogueSchema.shape.holidays.def.element;

function byVenueAndField(venues: unknown[], path: Path): string {
  const [list, index, ...field] = path;
  if (list !== 'venues' || typeof index !== 'number') return fieldName(path);
  const { id } = fieldsOf(venues[index]);
  const venue = id && typeof id === 'string' ? id : `venue ${index + 1}`;
  return field.length ? `${venue}: ${fieldName(field)}` : venue;
}

/** Throws one error that lists every problem in the file. */
export async function readCatalogue(name: string): Promise<Catalogue> {
  const file = await readJsonFile(name);
  const given = fieldsOf(file.value);
  const rows = itemsOf(given.venues);
  if (rows.length > MAX_VENUES) {
    throw new Error(`${name} is over the limit of ${MAX_VENUES.toLocaleString('en')} venues`);
  }

  const venues = rows.map((row) => soundFields(venueSchema, row));
  const holidays = itemsOf(given.holidays).map((row) => soundFields(holidaySchema, row));
  const problems = [
    ...shapeProblems(catalogueSchema, file.value),
    ...repeats('holidays', holidays, 'date'),
    ...repeats('venues', venues, 'id'),
    ...repeats('venues', venues, 'placeRef'),
    ...venues.flatMap((venue, index) =>
      venueProblems(venue).map(({ path, message }) => ({ path: ['venues', index, ...path], message })),
    ),
  ];
  if (problems.length) throw problemsError(file, problems, (path) => byVenueAndField(rows, path));
  return catalogueSchema.parse(file.value);
}

/** The key under which a venue's extras are kept. */
export function placeRefOf({ venues }: Catalogue, venueId: string): string {
  const venue = venues.find(({ id }) => id === venueId);
  if (!venue) {
    const nearest = closest(
      venueId.toLowerCase(),
      venues.map(({ id }) => id),
    );
    throw new Error(`No venue has the id "${venueId}". The nearest is "${nearest}"`);
  }
  if (!venue.placeRef)
    throw new Error(`${venueId} has no placeRef. Add "placeRef": "${venueId}" to the venue`);
  return venue.placeRef;
}

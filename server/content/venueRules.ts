import type { Venue } from '../../src/types/venue';
import { regionAt } from '../../src/utils/region';
import type { Path } from './jsonFile';
import { overlaps, type Row } from './overlap';
import { repeats, type Problem } from './problems';

const DAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** A venue's well-formed fields. One with the wrong form has no key here. */
type Draft = Partial<Venue>;

function periodText({ day, open, close }: Row): string {
  return `${day === undefined ? '' : `${DAYS[day]} `}${open} to ${close}`;
}

function overlapProblems(path: Path, rows: readonly Row[]): Problem[] {
  return overlaps(rows).map(({ index, row, ahead }) => ({
    path: [...path, index],
    message: `has ${periodText(row)}, which overlaps ${periodText(ahead)}`,
  }));
}

function* hoursProblems({ hours = [], holidayHours, exceptions = [] }: Draft): Iterable<Problem> {
  yield* overlapProblems(['hours'], hours);
  if (Array.isArray(holidayHours)) yield* overlapProblems(['holidayHours'], holidayHours);
  for (const [i, { periods }] of exceptions.entries()) {
    yield* overlapProblems(['exceptions', i, 'periods'], periods);
  }
  yield* repeats('exceptions', exceptions, 'date');
}

function* placeProblems({ lat, lng, regionId }: Draft): Iterable<Problem> {
  if (lat === undefined || lng === undefined) return;
  const found = regionAt({ lat, lng });
  if (found.abroad) {
    yield {
      path: ['lat'],
      message: 'and lng are outside Singapore, where lat is near 1.35 and lng near 103.8',
    };
  } else if (regionId && regionId !== found.regionId) {
    yield { path: ['regionId'], message: `is "${regionId}", but lat and lng lie in "${found.regionId}"` };
  }
}

function* ageProblems({ ageMin = 0, ageMax = Infinity }: Draft): Iterable<Problem> {
  if (ageMin > ageMax) yield { path: ['ageMin'], message: `is ${ageMin}, which is above ageMax (${ageMax})` };
}

function* settingProblems(venue: Draft): Iterable<Problem> {
  if (!venue.setting || !('indoorPart' in venue)) return;
  if (venue.setting === 'both' && !venue.indoorPart) {
    yield { path: ['setting'], message: 'is "both", so indoorPart must say which part is enclosed' };
  } else if (venue.setting !== 'both' && venue.indoorPart) {
    yield { path: ['indoorPart'], message: 'is only for a venue whose setting is "both"' };
  }
}

function* sourceProblems({ sources, hours, phone, website }: Draft): Iterable<Problem> {
  if (!sources) return;
  const supported = new Set<string>(sources.flatMap(({ supports }) => supports));
  for (const [field, given] of Object.entries({ hours: hours?.length, phone, website })) {
    if (given && !supported.has(field)) {
      yield { path: [field], message: `has no source. Add one to sources, with "${field}" in its supports` };
    }
  }
}

/** Where a venue's fields disagree with each other or with the map. Paths start at the venue. */
export function venueProblems(venue: Draft): Problem[] {
  return [hoursProblems, placeProblems, ageProblems, settingProblems, sourceProblems].flatMap((rule) => [
    ...rule(venue),
  ]);
}

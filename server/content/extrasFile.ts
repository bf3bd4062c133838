import { dirname, resolve } from 'node:path';
import * as z from 'zod/mini';
import { placeExtrasSchema } from '../../src/types/extras';
import { wallClock } from '../../src/utils/time';
import type { NewExtras, NewPhoto } from '../extras/repository';
import { readWithin } from './files';
import { readJsonFile } from './jsonFile';
import { resizePhoto, type Resized } from './photos';
import { problemsError, type Problem } from './problems';
import { fieldsOf, itemsOf, shapeProblems, soundFields } from './shape';

const MAX_PHOTO_MEGABYTES = 20;

const text = z.string().check(z.trim(), z.minLength(1, 'must not be empty'));
const stars = placeExtrasSchema.shape.rating.def.innerType;

const photoSchema = z.object({ file: text, credit: text, source: text });
const reviewSchema = z.object({ author: text, rating: stars, text, date: z.iso.date(), source: text });

const extrasSchema = z.object({
  photos: z.optional(z.array(photoSchema)),
  rating: z.optional(z.object({ value: stars, count: placeExtrasSchema.shape.ratingCount, source: text })),
  reviews: z.optional(z.array(reviewSchema)),
});

async function readPhoto(name: string): Promise<Resized> {
  return resizePhoto(await readWithin(name, MAX_PHOTO_MEGABYTES)).catch((cause: Error) => {
    const reason = cause.message.split('\n')[0];
    throw new Error(`${name} cannot be read as a JPEG, PNG or WebP photo (${reason})`, { cause });
  });
}

function futureDates(reviews: unknown[], now: number): Problem[] {
  return reviews.flatMap((review, index) => {
    const { date } = soundFields(reviewSchema, review);
    return date && date > wallClock(now).date
      ? [{ path: ['reviews', index, 'date'], message: 'is in the future' }]
      : [];
  });
}

/** A venue's extras, with the photos resized. Throws one error that lists every problem. */
export async function readExtras(name: string, now: number): Promise<NewExtras> {
  const json = await readJsonFile(name);
  const given = fieldsOf(json.value);
  const problems = [...shapeProblems(extrasSchema, json.value), ...futureDates(itemsOf(given.reviews), now)];

  // One at a time, so that only one original is in memory.
  const photos: NewPhoto[] = [];
  for (const [index, row] of itemsOf(given.photos).entries()) {
    const { file, credit, source } = soundFields(photoSchema, row);
    if (!file || !credit || !source) continue;
    try {
      photos.push({ ...(await readPhoto(resolve(dirname(name), file))), credit, source });
    } catch (error) {
      problems.push({ path: ['photos', index, 'file'], message: (error as Error).message });
    }
  }
  if (problems.length) throw problemsError(json, problems);

  const { rating, reviews = [] } = extrasSchema.parse(json.value);
  if (!photos.length && !rating && !reviews.length) {
    throw new Error(`${name} has no photos, rating or reviews`);
  }
  return { photos, rating, reviews };
}

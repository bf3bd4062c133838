import { resizePhoto } from '../../server/content/photos';
import type { Database } from '../../server/db/database';
import { findExtras, replaceExtras, type NewExtras } from '../../server/extras/repository';
import { DAY, wallClock } from '../../src/utils/time';
import { drawSample } from './picture';
import { SCENES, type Scene } from './scenes';

const SOURCE = 'Sample data';

const { shelves, storybook, ballPit, playground, kite, pond } = SCENES;

/** The venues that lead the central region's list, in good air and in bad. */
const SAMPLES = [
  { placeRef: 'adventure-playwoods-at-bidadari-park', scenes: [playground, kite, pond], stars: 4.7 },
  { placeRef: 'bishan-ang-mo-kio-park', scenes: [pond, playground, kite], stars: 4.5 },
  { placeRef: 'bishan-library', scenes: [shelves, storybook, kite], stars: 4.6 },
  { placeRef: 'kidz-amaze-safra-toa-payoh', scenes: [ballPit, storybook, shelves], stars: 4.2 },
];

const REVIEWS = [
  { daysAgo: 3, rating: 5, text: 'This is a sample review, written to show how a short one looks.' },
  {
    daysAgo: 40,
    rating: 4,
    text:
      'This is a longer sample review. No visitor wrote it and it says nothing about the place. It runs ' +
      'over several lines, so that you can see how a full paragraph wraps on a small phone and in large text.',
  },
  { daysAgo: 400, rating: 3, text: 'An old sample review, from more than a year ago.' },
];

async function sampleExtras(scenes: Scene[], stars: number, turn: number, now: number): Promise<NewExtras> {
  const photos = scenes.map(async (scene) => ({
    ...(await resizePhoto(await drawSample(scene, turn))),
    credit: 'Sample drawing',
    source: SOURCE,
  }));
  return {
    photos: await Promise.all(photos),
    rating: { value: stars, count: 128, source: SOURCE },
    reviews: REVIEWS.map(({ daysAgo, ...review }, index) => ({
      ...review,
      author: `Sample reviewer ${index + 1}`,
      date: wallClock(now - daysAgo * DAY).date,
      source: SOURCE,
    })),
  };
}

/** Gives a few venues extras that are marked as samples. A venue that has any extras is left alone. */
export async function loadSampleExtras(db: Database, now: number = Date.now()): Promise<void> {
  await Promise.all(
    SAMPLES.map(async ({ placeRef, scenes, stars }, turn) => {
      if (await findExtras(db, placeRef)) return;
      await replaceExtras(db, placeRef, await sampleExtras(scenes, stars, turn, now), now);
    }),
  );
}

import type { FastifyReply } from 'fastify';
import * as z from 'zod/mini';
import type { Clock } from '../../src/types/clock';
import { slugSchema } from '../../src/types/common';
import { coversSchema, placeExtrasSchema, type Cover, type PlaceExtras } from '../../src/types/extras';
import { formatAgo } from '../../src/utils/formatTime';
import { DAY } from '../../src/utils/time';
import { translator } from '../../src/utils/translate';
import type { HeldCatalogue } from '../catalogue/memory';
import type { Database } from '../db/database';
import { errorResponses, notFound } from '../http/errors';
import { answeredFromCache, sendPayload, toPayload, type Payload } from '../http/payload';
import type { App } from '../http/types';
import { findCovers, findExtras, findPhoto, type StoredExtras } from './repository';

const REVIEWS_SHOWN = 5;
/** A photo's address is the hash of its bytes, so what is there never changes. */
const IMMUTABLE = 'public, max-age=31536000, immutable';

const english = translator('en');
const photoPath = (hash: string): string => `/photos/${hash}`;

function relativeTime(date: string, now: number): string {
  const midnight = Date.parse(`${date}T00:00:00+08:00`);
  return now - midnight < DAY ? 'today' : formatAgo(english, midnight, now);
}

function present(
  venueId: string,
  { photos, rating, reviews, imported_at }: StoredExtras,
  now: number,
): PlaceExtras {
  return {
    venueId,
    photos: photos.map(({ fullHash }) => photoPath(fullHash)),
    photoCredits: photos.map(({ credit }) => credit),
    rating: rating?.value,
    ratingCount: rating?.count,
    ratingSource: rating?.source,
    reviews: reviews
      .toSorted((a, b) => Date.parse(b.date) - Date.parse(a.date))
      .slice(0, REVIEWS_SHOWN)
      .map((review) => ({ ...review, relativeTime: relativeTime(review.date, now) })),
    fetchedAt: imported_at.toISOString(),
  };
}

interface ExtrasOptions {
  db: Database;
  clock: Clock;
  catalogue: HeldCatalogue;
}

/** Every request reads PostgreSQL, so an editor's change shows at once. Only the compression is cached. */
export function extrasRoutes(app: App, { db, clock, catalogue }: ExtrasOptions): void {
  const lastSent = new Map<string, Payload>();
  function send(reply: FastifyReply, key: string, value: Cover[] | PlaceExtras): void {
    const payload = toPayload(value, lastSent.get(key));
    lastSent.set(key, payload);
    sendPayload(reply, payload);
  }

  app.get(
    '/extras',
    {
      schema: {
        summary: "Every venue's cover photo and rating",
        response: { 200: coversSchema, ...errorResponses },
      },
    },
    async (_request, reply) => {
      const stored = new Map((await findCovers(db)).map((row) => [row.place_ref, row]));
      const covers = [...catalogue.current().placeRefs].flatMap(([venueId, placeRef]): Cover[] => {
        const row = stored.get(placeRef);
        if (!row) return [];
        return [
          {
            venueId,
            photo: row.cardHash ? photoPath(row.cardHash) : undefined,
            rating: row.rating ?? undefined,
          },
        ];
      });
      send(reply, '', coversSchema.parse(covers));
      return reply;
    },
  );

  app.get(
    '/extras/:venueId',
    {
      schema: {
        summary: "A venue's photos, rating and reviews",
        params: z.object({ venueId: slugSchema }),
        response: { 200: placeExtrasSchema, ...errorResponses },
      },
    },
    async ({ params: { venueId } }, reply) => {
      const placeRef = catalogue.current().placeRefs.get(venueId);
      const stored = placeRef && (await findExtras(db, placeRef));
      if (!stored) throw notFound('This venue has no photos, rating or reviews.');
      send(reply, venueId, placeExtrasSchema.parse(present(venueId, stored, clock.now())));
      return reply;
    },
  );

  app.get(
    '/photos/:hash',
    {
      schema: {
        summary: 'A photo, at an address given by /extras',
        params: z.object({ hash: z.hash('sha256') }),
        response: { 200: { content: { 'image/*': { schema: z.unknown() } } }, ...errorResponses },
      },
    },
    async ({ params: { hash } }, reply) => {
      const photo = await findPhoto(db, hash);
      if (!photo) throw notFound('There is no such photo.');
      if (answeredFromCache(reply, `"${hash}"`, IMMUTABLE)) return reply;
      return reply.type(photo.content_type).send(photo.bytes);
    },
  );
}

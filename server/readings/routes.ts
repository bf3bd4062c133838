import * as z from 'zod/mini';
import { readingSchema, readingsSchema, type Reading } from '../../src/types/reading';
import { regionIdSchema } from '../../src/types/region';
import { errorResponses, notFound } from '../http/errors';
import { sendPayload, toPayload, type Payload } from '../http/payload';
import type { App } from '../http/types';
import { MAX_HISTORY_HOURS, type Readings, type Snapshot } from './memory';

const HOURS_RULE = `must be a whole number from 1 to ${MAX_HISTORY_HOURS}`;
const hoursSchema = z.coerce
  .number(HOURS_RULE)
  .check(z.int(HOURS_RULE), z.gte(1, HOURS_RULE), z.lte(MAX_HISTORY_HOURS, HOURS_RULE));

export function readingsRoutes(app: App, readings: Readings): void {
  const payloads = new Map<string, Payload>();
  let madeFrom: Snapshot | undefined;

  function answer(key: string, select: (snapshot: Snapshot) => Reading | Reading[] | undefined): Payload {
    const snapshot = readings.current();
    if (snapshot !== madeFrom) payloads.clear();
    madeFrom = snapshot;

    let payload = payloads.get(key);
    if (!payload) {
      const value = select(snapshot);
      if (!value) throw notFound('There is no reading for this region yet.');
      payloads.set(key, (payload = toPayload(value)));
    }
    return payload;
  }

  app.get(
    '/readings',
    {
      schema: {
        summary: "A region's newest reading, or every region's",
        querystring: z.object({ region: z.optional(regionIdSchema) }),
        response: { 200: z.union([readingSchema, readingsSchema]), ...errorResponses },
      },
    },
    ({ query: { region } }, reply) => {
      sendPayload(
        reply,
        answer(region ?? 'all', (air) => (region ? air.latest(region) : air.allLatest())),
      );
    },
  );

  app.get(
    '/readings/history',
    {
      schema: {
        summary: "A region's readings over the last hours, oldest first",
        querystring: z.object({ region: regionIdSchema, hours: z._default(hoursSchema, 24) }),
        response: { 200: readingsSchema, ...errorResponses },
      },
    },
    ({ query: { region, hours } }, reply) => {
      sendPayload(
        reply,
        answer(`${region} ${hours}`, (air) => air.history(region, hours)),
      );
    },
  );
}

import { sql } from 'kysely';
import * as z from 'zod/mini';
import type { Clock } from '../src/types/clock';
import { instantSchema } from '../src/types/common';
import { errorBodySchema } from '../src/types/http';
import { REGION_IDS, regionIdSchema } from '../src/types/region';
import { freshnessOf } from '../src/utils/freshness';
import { SECOND } from '../src/utils/time';
import type { Database } from './db/database';
import { databaseUnavailable } from './http/errors';
import type { App } from './http/types';
import type { Readings, Snapshot } from './readings/memory';

const healthSchema = z.object({
  status: z.enum(['ok', 'stale', 'down']),
  database: z.enum(['up', 'down']),
  newestReading: z.nullable(z.object({ timestamp: instantSchema, ageSeconds: z.int() })),
  /** Regions with no reading from the last 90 minutes. */
  staleRegions: z.array(regionIdSchema),
});

function describeAir(
  air: Snapshot,
  now: number,
): Pick<z.infer<typeof healthSchema>, 'newestReading' | 'staleRegions'> {
  const ages = air.allLatest().map(({ timestamp }) => ({
    timestamp,
    ageSeconds: Math.floor((now - Date.parse(timestamp)) / SECOND),
  }));
  return {
    newestReading: ages.sort((a, b) => a.ageSeconds - b.ageSeconds)[0] ?? null,
    staleRegions: REGION_IDS.filter((regionId) => {
      const reading = air.latest(regionId);
      return !reading || freshnessOf(reading, now) !== 'fresh';
    }),
  };
}

export function healthRoute(
  app: App,
  { db, clock, readings }: { db: Database; clock: Clock; readings: Readings },
): void {
  app.get(
    '/health',
    {
      schema: {
        summary: "The database's state and the age of the newest reading",
        response: { 200: healthSchema, 503: z.extend(healthSchema, errorBodySchema.shape) },
      },
    },
    async (_request, reply) => {
      const air = describeAir(readings.current(), clock.now());
      try {
        await sql`select`.execute(db);
      } catch {
        const { error, message } = databaseUnavailable();
        return reply.code(503).send({ status: 'down', database: 'down', ...air, error, message });
      }
      return reply.send({ status: air.staleRegions.length > 0 ? 'stale' : 'ok', database: 'up', ...air });
    },
  );
}

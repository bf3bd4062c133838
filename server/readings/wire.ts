import * as z from 'zod/mini';
import { instantSchema } from '../../src/types/common';
import { regionIdSchema, type RegionId } from '../../src/types/region';

/** The PSI feed has `pm25_*` figures too, but they are 24-hour means and must never set the band. */
const METRICS = { pm25: 'pm25_one_hourly', psi: 'psi_twenty_four_hourly' } as const;
export type Feed = keyof typeof METRICS;
export const FEEDS = Object.keys(METRICS) as Feed[];

export interface Measurement {
  regionId: RegionId;
  timestamp: string;
  value: number;
}

export interface Page {
  measurements: Measurement[];
  nextToken?: string | null;
}

const NO_DATA_CODE = 17;
const noDataSchema = z.object({ code: z.literal(NO_DATA_CODE) });

const successSchema = z.object({
  code: z.literal(0),
  data: z.object({ items: z.array(z.unknown()), paginationToken: z.nullish(z.string()) }),
});

const itemSchema = z.object({
  timestamp: instantSchema,
  updatedTimestamp: z.catch(z.optional(instantSchema), undefined),
  readings: z.record(z.string(), z.catch(z.record(z.string(), z.unknown()), {})),
});
type Item = z.infer<typeof itemSchema>;

/** Anything else is a gap. The record is 471, so a value past the ceiling is an error code. */
const valueSchema = z.number().check(z.gte(0), z.lte(5000));

const updatedAt = (item: Item): number => Date.parse(item.updatedTimestamp ?? item.timestamp);

/** Reads one of NEA's answers. An odd item or value is left out, and costs no other. */
export function parsePage(feed: Feed, body: unknown): Page {
  if (noDataSchema.safeParse(body).success) return { measurements: [] };
  const page = successSchema.safeParse(body).data?.data;
  if (!page) throw new Error(`unexpected answer: ${JSON.stringify(body).slice(0, 200)}`);

  const items = page.items.flatMap((item) => itemSchema.safeParse(item).data ?? []);
  const newest = new Map<string, Measurement>();
  for (const { timestamp, readings } of items.sort((a, b) => updatedAt(a) - updatedAt(b))) {
    for (const [name, given] of Object.entries(readings[METRICS[feed]] ?? {})) {
      // The provider's reference capitalises the regions, though its answers do not.
      const regionId = regionIdSchema.safeParse(name.toLowerCase()).data;
      const value = valueSchema.safeParse(given).data;
      if (!regionId || value === undefined) continue;
      newest.set(`${regionId} ${Date.parse(timestamp)}`, { regionId, timestamp, value: Math.round(value) });
    }
  }
  return { measurements: [...newest.values()], nextToken: page.paginationToken };
}

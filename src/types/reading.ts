import * as z from './zod.shaken';
import { instantSchema } from './common';
import type { Result } from './http';
import { regionIdSchema, type RegionId } from './region';

export const BAND_KEYS = ['Normal', 'Elevated', 'High', 'VeryHigh'] as const;
export type BandKey = (typeof BAND_KEYS)[number];

export type PsiLevelKey = 'Good' | 'Moderate' | 'Unhealthy' | 'VeryUnhealthy' | 'Hazardous';

/** `stale` is past 90 minutes; `expired` is past 6 hours, when the band counts as unknown. */
export type Freshness = 'fresh' | 'stale' | 'expired';

const measureSchema = z.int().check(z.gte(0));

export const readingSchema = z.object({
  regionId: regionIdSchema,
  timestamp: instantSchema,
  pm25OneHour: measureSchema,
  psi24h: z.nullable(measureSchema),
  fetchedAt: instantSchema,
});
export type Reading = z.infer<typeof readingSchema>;

export const readingsSchema = z.array(readingSchema);

export interface AirApi {
  /** The newest reading of every region that has one. */
  latest(): Promise<Result<Reading[]>>;
  /** The last 24 hours, oldest first. */
  history(regionId: RegionId): Promise<Result<Reading[]>>;
}

import * as z from './zod.shaken';
import { slugSchema, timeOfDaySchema } from './common';
import { regionIdSchema } from './region';

export const CATEGORIES = [
  'indoorPlayground',
  'library',
  'museum',
  'garden',
  'waterPlay',
  'naturePlayground',
  'enrichment',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const COST_TIERS = ['free', 'low', 'mid', 'high'] as const;
export type CostTier = (typeof COST_TIERS)[number];

/** The most that one resident child's entry costs in a tier, in Singapore dollars. `high` is anything more. */
export const COST_CEILINGS = { low: 10, mid: 30 } as const;

export const MAX_VENUES = 2000;

const textSchema = z.string().check(z.trim(), z.minLength(1, 'must not be empty'));

const localTextSchema = z.object({
  en: textSchema,
  zh: z.optional(textSchema),
  ms: z.optional(textSchema),
  ta: z.optional(textSchema),
});

/** [open, close). A close at or before the open ends on the next day. */
const periodSchema = z.object({
  open: timeOfDaySchema,
  close: z.union([timeOfDaySchema, z.literal('24:00')], 'must be a time from 00:00 to 24:00'),
});
export type Period = z.infer<typeof periodSchema>;

const sourceSchema = z.object({
  title: textSchema,
  url: z.optional(z.url({ protocol: /^https?$/ })),
  /** When the source was written: a year, a month or a day. Null when it is undated. */
  date: z.nullable(z.string().check(z.regex(/^\d{4}(-\d\d){0,2}$/, 'must be YYYY, YYYY-MM or YYYY-MM-DD'))),
  supports: z.array(
    z.enum(['name', 'address', 'point', 'mrt', 'hours', 'cost', 'website', 'phone', 'features']),
  ),
});

const ageSchema = z.int().check(z.gte(0), z.lte(12));

export const venueSchema = z.object({
  id: slugSchema,
  names: localTextSchema,
  description: localTextSchema,
  category: z.enum(CATEGORIES),
  setting: z.enum(['indoor', 'outdoor', 'both']),
  /** Which part of a `both` venue is enclosed. */
  indoorPart: z.optional(localTextSchema),
  regionId: regionIdSchema,
  lat: z.number(),
  lng: z.number(),
  /** The point is only a park's centre or a rough position, so directions go by name and address. */
  roughPoint: z.optional(z.boolean()),
  address: textSchema,
  nearestMrt: z.optional(localTextSchema),
  ageMin: ageSchema,
  ageMax: ageSchema,
  costTier: z.enum(COST_TIERS),
  costNote: localTextSchema,
  /** Day 0 is Sunday. No rows means that the hours are unknown. */
  hours: z.array(z.extend(periodSchema, { day: z.int().check(z.gte(0), z.lte(6)) })),
  /** On public holidays: that weekday's usual hours, or these periods (none means closed). Absent when unknown. */
  holidayHours: z.optional(z.union([z.literal('usual'), z.array(periodSchema)])),
  /** Replaces that date's periods, on a holiday too. */
  exceptions: z.optional(z.array(z.object({ date: z.iso.date(), periods: z.array(periodSchema) }))),
  website: z.optional(z.url({ protocol: /^https?$/ })),
  phone: z.optional(
    z.string().check(z.regex(/^\+?\d[\d -]{6,18}$/, 'must be a phone number such as +65 6123 4567')),
  ),
  /** The key under which the backend keeps this venue's photos, rating and reviews. */
  placeRef: z.optional(textSchema),
  sources: z.array(sourceSchema).check(z.minLength(1, 'must name at least one source')),
});
export type Venue = z.infer<typeof venueSchema>;

export const catalogueSchema = z.object({
  version: z.int().check(z.gte(1)),
  /** Singapore's public holidays, observed Mondays included. */
  holidays: z.array(z.object({ date: z.iso.date(), names: localTextSchema })),
  venues: z.array(venueSchema).check(z.minLength(1), z.maxLength(MAX_VENUES)),
});
export type Catalogue = z.infer<typeof catalogueSchema>;
export type Holiday = Catalogue['holidays'][number];

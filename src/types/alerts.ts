import * as z from './zod.shaken';
import { instantSchema, timeOfDaySchema } from './common';
import { readingSchema } from './reading';
import { regionIdSchema } from './region';
import { THRESHOLD_BANDS } from './settings';

export const alertPrefsSchema = z.object({
  regionId: regionIdSchema,
  thresholdBand: z.enum(THRESHOLD_BANDS),
  quietStart: timeOfDaySchema,
  quietEnd: timeOfDaySchema,
});
export type AlertPrefs = z.infer<typeof alertPrefsSchema>;

export const noticeKindSchema = z.enum(['worsened', 'recovered']);
export type NoticeKind = z.infer<typeof noticeKindSchema>;

export const deviceSchema = z.object({ token: z.string() });

export const collectRequestSchema = z.object({ utcOffsetMinutes: z.int().check(z.gte(-720), z.lte(840)) });

export const collectionSchema = z.object({
  due: z.nullable(noticeKindSchema),
  /** The watched region's newest reading. Null when there is none, or alerts are off. */
  reading: z.nullable(readingSchema),
});
export type Collection = z.infer<typeof collectionSchema>;

export const shownSchema = z.object({
  kind: noticeKindSchema,
  regionId: regionIdSchema,
  shownAt: instantSchema,
});
export type Shown = z.infer<typeof shownSchema>;

/** A notice that this phone has shown. */
export const noticeSchema = z.object({
  kind: noticeKindSchema,
  shownAt: instantSchema,
  reading: readingSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

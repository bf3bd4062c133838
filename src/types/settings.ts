import * as z from './zod.shaken';
import { instantSchema, slugSchema, timeOfDaySchema } from './common';
import { LANGUAGES } from './language';
import { regionIdSchema } from './region';

export const THRESHOLD_BANDS = ['Elevated', 'High', 'VeryHigh'] as const;

const stampSchema = z.optional(instantSchema);

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  areaMode: z.enum(['gps', 'town']),
  townId: z.optional(slugSchema),
  regionId: regionIdSchema,
  alertsOn: z.boolean(),
  alertRegionId: regionIdSchema,
  thresholdBand: z.enum(THRESHOLD_BANDS),
  quietStart: timeOfDaySchema,
  quietEnd: timeOfDaySchema,
  updatedAt: instantSchema,
  /** When each group was last edited. A group that nobody has touched has no stamp. */
  stamps: z.optional(
    z.object({
      language: stampSchema,
      area: stampSchema,
      alerts: stampSchema,
      threshold: stampSchema,
      quiet: stampSchema,
    }),
  ),
});
export type Settings = z.infer<typeof settingsSchema>;

export type SettingsGroup = keyof NonNullable<Settings['stamps']>;
export type SettingsValues = Omit<Settings, 'updatedAt' | 'stamps'>;

/** The fields that are edited, stamped and merged together. */
export const SETTINGS_GROUPS = {
  language: ['language'],
  area: ['areaMode', 'townId', 'regionId'],
  alerts: ['alertsOn', 'alertRegionId'],
  threshold: ['thresholdBand'],
  quiet: ['quietStart', 'quietEnd'],
} as const satisfies Record<SettingsGroup, (keyof SettingsValues)[]>;

export type Area = Pick<Settings, (typeof SETTINGS_GROUPS.area)[number]>;

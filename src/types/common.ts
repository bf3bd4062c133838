import * as z from './zod.shaken';

/** ISO 8601 with any offset. Compare these as instants, never as text. */
export const instantSchema = z.iso.datetime({ offset: true });

export const timeOfDaySchema = z
  .string()
  .check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time from 00:00 to 23:59'));

/** Venue and town ids. */
export const slugSchema = z
  .string()
  .check(z.regex(/^[a-z0-9][a-z0-9-]{0,79}$/, 'must be up to 80 lower-case letters, digits and hyphens'));

export type Unsubscribe = () => void;

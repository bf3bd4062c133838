import * as z from './zod.shaken';
import { instantSchema, slugSchema } from './common';

/** Removed favourites count too, since their rows are kept. */
export const MAX_FAVOURITES = 1000;

export const favouriteSchema = z.object({
  venueId: slugSchema,
  addedAt: instantSchema,
  deleted: z.boolean(),
  updatedAt: instantSchema,
});
export type Favourite = z.infer<typeof favouriteSchema>;

export const favouritesSchema = z
  .array(favouriteSchema)
  .check(z.maxLength(MAX_FAVOURITES, 'an account holds at most 1,000 favourites'));

import * as z from './zod.shaken';
import { instantSchema, slugSchema } from './common';

const ratingSchema = z.number().check(z.gte(1), z.lte(5));

export const placeExtrasSchema = z.object({
  venueId: slugSchema,
  /** Full-size photos, as paths on the backend. */
  photos: z.array(z.string()),
  /** One credit for each photo, in the same order. */
  photoCredits: z.array(z.string()),
  rating: z.optional(ratingSchema),
  ratingCount: z.optional(z.int().check(z.gte(1))),
  ratingSource: z.optional(z.string()),
  /** Newest first, five at most. The app words its own relative time from `date`. */
  reviews: z.array(
    z.object({
      author: z.string(),
      rating: ratingSchema,
      text: z.string(),
      date: z.iso.date(),
      relativeTime: z.string(),
      source: z.string(),
    }),
  ),
  fetchedAt: instantSchema,
});
export type PlaceExtras = z.infer<typeof placeExtrasSchema>;

/** What a list of cards needs, for every venue that has extras. */
export const coversSchema = z.array(
  z.object({
    venueId: slugSchema,
    /** The card-size cover photo, as a path on the backend. */
    photo: z.optional(z.string()),
    rating: z.optional(ratingSchema),
  }),
);
export type Cover = z.infer<typeof coversSchema>[number];

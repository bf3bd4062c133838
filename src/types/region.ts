import * as z from './zod.shaken';
import type { LocalText } from './language';

export const REGION_IDS = ['north', 'south', 'east', 'west', 'central'] as const;
export const regionIdSchema = z.enum(REGION_IDS);
export type RegionId = z.infer<typeof regionIdSchema>;

export interface Point {
  lat: number;
  lng: number;
}

export interface Town {
  id: string;
  names: LocalText;
  /** Short forms and other spellings, such as "AMK". */
  aliases?: string[];
  /** Housing towns and estates, which are listed before anything is typed. */
  major?: boolean;
  regionId: RegionId;
  centroid: Point;
}

export interface RegionPolygon {
  regionId: RegionId;
  /** One closed ring of [lng, lat]. */
  polygon: [number, number][];
}

export interface FoundRegion {
  regionId: RegionId;
  /** The point is far from every town, so the phone seems to be outside Singapore. */
  abroad: boolean;
}

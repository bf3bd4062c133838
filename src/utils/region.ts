import polygons from '../../assets/regions.json';
import type { FoundRegion, Point, RegionPolygon, Town } from '../types/region';
import { distanceKm } from './distance';
import { TOWNS } from './towns';
import { booleanPointInPolygon } from './turf.shaken';

const ABROAD_BEYOND_KM = 15;

/** NEA's region around a point, or the nearest town's when the point is outside all five. */
export function regionAt(point: Point): FoundRegion {
  const around = (polygons as RegionPolygon[]).find(({ polygon }) =>
    booleanPointInPolygon([point.lng, point.lat], { type: 'Polygon', coordinates: [polygon] }),
  );
  if (around) return { regionId: around.regionId, abroad: false };

  const kmTo = (town: Town): number => distanceKm(point, town.centroid);
  const nearest = TOWNS.reduce((best, town) => (kmTo(town) < kmTo(best) ? town : best));
  return { regionId: nearest.regionId, abroad: kmTo(nearest) > ABROAD_BEYOND_KM };
}

import type { Point } from '../types/region';

const KM_PER_DEGREE = 111;

/** Straight-line kilometres. This close to the equator, a degree is as long east as north. */
export function distanceKm(a: Point, b: Point): number {
  return Math.hypot(a.lat - b.lat, a.lng - b.lng) * KM_PER_DEGREE;
}

export { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

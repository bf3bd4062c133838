import { BAND_KEYS, type BandKey, type PsiLevelKey } from '../types/reading';

/** A step of a scale. Both ends are included. */
export interface Level<Key extends string> {
  key: Key;
  min: number;
  max: number;
}

type Scale<Key extends string> = readonly [Level<Key>, ...Level<Key>[]];

/** NEA's bands for 1-hour PM2.5, in µg/m³. */
export const BANDS: Scale<BandKey> = [
  { key: 'Normal', min: 0, max: 55 },
  { key: 'Elevated', min: 56, max: 150 },
  { key: 'High', min: 151, max: 250 },
  { key: 'VeryHigh', min: 251, max: Infinity },
];

/** NEA's descriptors for the 24-hour PSI. They never set the band. */
export const PSI_LEVELS: Scale<PsiLevelKey> = [
  { key: 'Good', min: 0, max: 50 },
  { key: 'Moderate', min: 51, max: 100 },
  { key: 'Unhealthy', min: 101, max: 200 },
  { key: 'VeryUnhealthy', min: 201, max: 300 },
  { key: 'Hazardous', min: 301, max: Infinity },
];

/** Where the gauge's open-ended last band stops. */
const GAUGE_MAX = 400;

function levelOf<Key extends string>(scale: Scale<Key>, value: number): Level<Key> {
  return scale.reduce((found, level) => (value > found.max ? level : found));
}

export function bandOf(pm25: number): BandKey {
  return levelOf(BANDS, pm25).key;
}

export function psiLevelOf(psi: number): PsiLevelKey {
  return levelOf(PSI_LEVELS, psi).key;
}

export function isAtLeast(band: BandKey, threshold: BandKey): boolean {
  return BAND_KEYS.indexOf(band) >= BAND_KEYS.indexOf(threshold);
}

/** From 0 to 1 along a gauge that gives each band an equal quarter. */
export function gaugePosition(pm25: number): number {
  const { key, min, max } = levelOf(BANDS, pm25);
  const within = (pm25 - min) / (Math.min(max, GAUGE_MAX) + 1 - min);
  return (BAND_KEYS.indexOf(key) + Math.min(within, 1)) / BAND_KEYS.length;
}

import type { BandKey, Freshness, PsiLevelKey, Reading } from '../types/reading';
import { psiLevelOf } from './bands';
import { currentBand, freshnessOf, isFromFuture } from './freshness';

export interface Psi {
  value: number;
  level: PsiLevelKey;
  /** Earlier than the reading's when the PSI feed is behind. */
  timestamp: string;
}

/** What is known about one region's air at one moment. */
export type Air =
  | { reading: Reading; freshness: Freshness; band: BandKey | null; psi?: Psi }
  | { reading?: undefined; freshness?: undefined; band: null; psi?: undefined };

/** `readings` are one region's, oldest first. */
export function airAt(readings: readonly Reading[], now: number): Air {
  const newestFirst = readings.filter((reading) => !isFromFuture(reading, now)).reverse();
  const [reading] = newestFirst;
  if (!reading) return { band: null };
  return {
    reading,
    freshness: freshnessOf(reading, now),
    band: currentBand(reading, now),
    psi: lastPsi(newestFirst),
  };
}

function lastPsi(newestFirst: readonly Reading[]): Psi | undefined {
  for (const { psi24h, timestamp } of newestFirst) {
    if (psi24h !== null) return { value: psi24h, level: psiLevelOf(psi24h), timestamp };
  }
  return undefined;
}

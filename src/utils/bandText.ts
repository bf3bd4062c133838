import type { Translate } from '../types/language';
import type { Air } from './air';
import { formatTime } from './formatTime';

/** The band's name, for where no banner gives its age: "Elevated", or "Elevated (1 pm)" once out of date. */
export function formatBand(t: Translate, air: Air): string {
  const name = t(`band.${air.band ?? 'Unknown'}`);
  return air.freshness === 'stale' ? `${name} (${formatTime(t, Date.parse(air.reading.timestamp))})` : name;
}

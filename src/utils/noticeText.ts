import type { Notice } from '../types/alerts';
import type { Translate } from '../types/language';
import { airAt } from './air';
import { bandOf, isAtLeast } from './bands';
import { formatTime, withZone } from './formatTime';
import { guidanceFor } from './guidance';

/** Words a notice as of the moment it was shown. Its advice is the advice that Home gave then. */
export function wordNotice(
  t: Translate,
  { kind, reading, shownAt }: Notice,
  utcOffsetMinutes: number,
): { title: string; body: string } {
  const air = airAt([reading], Date.parse(shownAt));
  const band = bandOf(reading.pm25OneHour);
  const headline = kind === 'recovered' && band === 'Normal' ? 'backToNormal' : kind;
  const facts = t(air.freshness === 'fresh' ? 'notice.reading' : 'notice.oldReading', {
    value: reading.pm25OneHour,
    time: withZone(t, formatTime(t, Date.parse(reading.timestamp)), utcOffsetMinutes),
  });
  // Below High the advice depends on the PSI too. When this hour has none yet, only Home knows the last one.
  const complete = air.psi !== undefined || isAtLeast(band, 'High');
  return {
    title: t(`notice.${headline}`, { region: t(`region.${reading.regionId}`), band: t(`band.${band}`) }),
    body: `${facts} ${t(complete ? guidanceFor(air).outdoors : 'notice.openForAdvice')}`,
  };
}

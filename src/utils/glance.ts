import { GLANCE_VERSION, type GlanceEntry, type GlanceSnapshot } from '../types/glance';
import type { Language } from '../types/language';
import type { Reading } from '../types/reading';
import type { RegionId } from '../types/region';
import { airAt } from './air';
import { LATIN_FONTS, TAMIL_FONTS } from './fonts';
import { formatMoment, withZone } from './formatTime';
import { EXPIRED_AFTER, isFromFuture, STALE_AFTER } from './freshness';
import { glanceLook } from './glanceLook';
import { guidanceFor } from './guidance';
import { DAY, MINUTE, SINGAPORE_OFFSET_MINUTES, wallClock } from './time';
import { translator } from './translate';

interface GlanceInput {
  language: Language;
  regionId: RegionId;
  /** That region's, oldest first. */
  readings: readonly Reading[];
  now: number;
  utcOffsetMinutes: number;
  /** How far `now` is ahead of the device's own clock, which is the only one that a widget has. */
  serverOffsetMs?: number;
}

const MEASURE = 'PM2.5';

/**
 * The whole future of the newest reading, so that widgets age while the app is not running.
 * `now` only rules out readings from the future: the same readings give an equal snapshot later on.
 */
export function buildGlance(input: GlanceInput): GlanceSnapshot {
  const { language, regionId, now } = input;
  const t = translator(language);
  return {
    version: GLANCE_VERSION,
    language,
    fonts: language === 'ta' ? TAMIL_FONTS : LATIN_FONTS,
    region: t(`region.${regionId}`),
    measure: MEASURE,
    invitation: t('glance.invitation'),
    watchInvitation: t('glance.watchInvitation'),
    entries: timeline({ ...input, readings: input.readings.filter((each) => !isFromFuture(each, now)) }),
  };
}

/** The entry that a widget shows at an instant. Swift and Kotlin pick it the same way. */
export function glanceEntryAt({ entries }: GlanceSnapshot, now: number): GlanceEntry | undefined {
  return entries.filter(({ from }) => from <= now).pop();
}

function timeline(input: GlanceInput): GlanceEntry[] {
  const { reading } = airAt(input.readings, input.now);
  if (!reading) return [];

  const taken = Date.parse(reading.timestamp);
  // After midnight a bare "11 pm" would read as today's, so the date joins it.
  const midnight = Date.parse(wallClock(taken).date) + DAY - SINGAPORE_OFFSET_MINUTES * MINUTE;
  const limits = [...new Set([taken + STALE_AFTER, taken + EXPIRED_AFTER, midnight])].sort((a, b) => a - b);
  // Whole minutes, or the jitter in each measurement of the offset would make a new snapshot.
  const offset = Math.round((input.serverOffsetMs ?? 0) / MINUTE) * MINUTE;
  return [
    { from: 0, ...describe(reading, { ...input, now: taken }) },
    ...limits.map((limit) => ({
      from: limit + 1 - offset,
      ...describe(reading, { ...input, now: limit + 1 }),
    })),
  ];
}

function describe(reading: Reading, input: GlanceInput): Omit<GlanceEntry, 'from'> {
  const { now, utcOffsetMinutes } = input;
  const t = translator(input.language);
  const air = airAt(input.readings, now);
  const look = glanceLook(air.band, reading.pm25OneHour);
  const isOld = air.freshness !== 'fresh';

  const moment = formatMoment(t, Date.parse(reading.timestamp), now);
  // The zone's full name is too long for a widget in Malay and Tamil, so it is only spoken.
  const time = utcOffsetMinutes === SINGAPORE_OFFSET_MINUTES ? moment : `${moment} SGT`;
  const psiMoment = air.psi && formatMoment(t, Date.parse(air.psi.timestamp), now);
  const psiLevel = air.psi && t(`psi.${air.psi.level}`) + (psiMoment === moment ? '' : ` (${psiMoment})`);

  const pm25 = String(reading.pm25OneHour);
  const band = t(air.band ? `band.${air.band}` : 'glance.unknown');
  const guidance = guidanceFor(air);
  const verdict = t(guidance.verdict);
  const warning = t('glance.stale');
  const headline = air.band ? `${look.mark} ${pm25} ${band}` : band;
  // A lone "Normal" would cheer on a day when the PSI keeps children in.
  const badPsi = guidance.psi ? `PSI ${air.psi?.value} · ` : '';
  // The system cuts a long line at its end, so any warning goes first.
  const line = isOld ? `${warning} · ${badPsi}${MEASURE} ${pm25}` : `${badPsi}${headline} · ${time}`;
  const circular = badPsi ? `${pm25}!` : pm25;

  return {
    ...look,
    pm25,
    band,
    verdict,
    ...(air.psi && { psi: `PSI ${air.psi.value} · ${psiLevel}` }),
    footer: badPsi + time,
    updated: t('air.updated', { time }),
    ...(isOld && { warning }),
    lock: { circular: air.band ? circular : '–', rectangular: headline, inline: air.band ? line : band },
    spoken: [
      t(`region.${input.regionId}`),
      isOld && t('air.stale'),
      t(`band.${air.band ?? 'Unknown'}`),
      verdict,
      `${t('air.pm25')}: ${pm25} ${t('air.unit')}`,
      air.psi && `${t('air.psi')}: ${air.psi.value}, ${psiLevel}`,
      t('air.updated', { time: withZone(t, moment, utcOffsetMinutes) }),
    ]
      .filter(Boolean)
      .join('. '),
  };
}

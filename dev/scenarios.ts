import { REGION_IDS } from '../src/types/region';
import { HOUR, startOfHour } from '../src/utils/time';
import type { Source } from './agency';
import hazeDays from './hazeDays.json';

interface Scenario {
  name: string;
  /** What the preview page says about these readings. */
  notice: string;
  source: (now: number) => Source;
}

const clear: Source = (regionId, hour) => {
  const wave = Math.sin((hour / HOUR + 3 * REGION_IDS.indexOf(regionId)) / 4);
  return { pm25: Math.round(16 + 7 * wave), psi: Math.round(46 + 3 * wave) };
};

/** Lays a recorded day over the present, so that its named hour is this hour. Later hours play on, in a loop. */
const replay =
  (day: Exclude<keyof typeof hazeDays, 'credit'>) =>
  (now: number): Source =>
  (regionId, hour) => {
    const { pm25, psi } = hazeDays[day][regionId];
    const index = (23 + (hour - startOfHour(now)) / HOUR) % pm25.length;
    return { pm25: pm25.at(index), psi: psi.at(index) };
  };

const haze = replay('2016-08-26T14:00');

export const SCENARIOS = {
  haze: {
    name: 'Haze day',
    notice: "These are NEA's readings of 26 August 2016, replayed up to now.",
    source: haze,
  },
  severe: {
    name: 'Severe haze',
    notice: "These are NEA's readings of 24 September 2015, replayed up to now.",
    source: replay('2015-09-24T18:00'),
  },
  clear: { name: 'Clear day', notice: 'These readings are made up.', source: () => clear },
  stale: {
    name: 'Stale',
    notice: 'These readings are made up, and the feed stopped three hours ago.',
    source: (now: number) => (regionId, hour) => (hour <= now - 3 * HOUR ? clear(regionId, hour) : undefined),
  },
  gaps: {
    name: 'Gaps',
    notice: "These are NEA's readings of 26 August 2016, replayed with hours left out.",
    source: (now: number) => (regionId, hour) => {
      const hoursAgo = (startOfHour(now) - hour) / HOUR;
      if ([5, 6, 7, 14].includes(hoursAgo)) return undefined;
      return { ...haze(now)(regionId, hour), ...(hoursAgo < 2 && { psi: null }) };
    },
  },
} satisfies Record<string, Scenario>;

export type ScenarioId = keyof typeof SCENARIOS;

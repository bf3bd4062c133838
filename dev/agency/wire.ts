import { REGION_IDS, type RegionId } from '../../src/types/region';
import { DAY, HOUR, MINUTE, startOfHour, toSingaporeIso, wallClock } from '../../src/utils/time';

export type Feed = 'pm25' | 'psi';

/** One region's hour. Null and -1 are sent as they are, and a value that is left out is absent. */
export type HourValues = Partial<Record<Feed, number | null>>;
export type Source = (regionId: RegionId, hour: number) => HourValues | undefined;

export interface Answer {
  status: number;
  body: unknown;
}

const LABEL_POINTS: Record<RegionId, [number, number]> = {
  north: [1.41803, 103.82],
  south: [1.29587, 103.82],
  east: [1.35735, 103.94],
  west: [1.35735, 103.7],
  central: [1.35735, 103.82],
};

const regionMetadata = Object.entries(LABEL_POINTS).map(([name, [latitude, longitude]]) => ({
  name,
  labelLocation: { latitude, longitude },
}));

export function success(items: object[], paginationToken?: string): Answer {
  return { status: 200, body: { code: 0, data: { regionMetadata, items, paginationToken }, errorMsg: '' } };
}

export function refusal(status: number, code: number, name: string, errorMsg: string): Answer {
  return { status, body: { code, name, data: null, errorMsg } };
}

function itemsAt(source: Source, feed: Feed, hour: number, now: number): object[] {
  const known = REGION_IDS.map((id) => [id, source(id, hour)?.[feed]] as const).filter(
    ([, value]) => value !== undefined,
  );
  if (known.length === 0) return [];
  const values = Object.fromEntries(known);
  // The real PSI feed also has 24-hour PM2.5 figures, which a client must not take for hourly ones.
  const dailyMeans = Object.fromEntries(REGION_IDS.map((id) => [id, 7]));
  return [
    {
      date: wallClock(hour).date,
      // NEA keeps rewriting this stamp through the hour, with the values unchanged.
      updatedTimestamp: toSingaporeIso(Math.min(now, hour + 45 * MINUTE)),
      timestamp: toSingaporeIso(hour),
      readings:
        feed === 'pm25'
          ? { pm25_one_hourly: values }
          : { pm25_twenty_four_hourly: dailyMeans, psi_twenty_four_hourly: values },
    },
  ];
}

interface Query {
  feed: Feed;
  params: URLSearchParams;
  now: number;
  pageSize: number;
}

/** A Singapore day's hours up to `now`, newest first. Without a date, the newest hour alone. */
export function answerQuery(source: Source, { feed, params, now, pageSize }: Query): Answer {
  const date = params.get('date');
  const lastHour = date === null ? startOfHour(now) : Date.parse(`${date}T00:00:00+08:00`) + DAY - HOUR;
  const skip = Number(params.get('paginationToken'));
  if (Number.isNaN(lastHour + skip)) return refusal(400, 4, 'ERROR_PARAMS', 'Invalid date or token.');

  const items = Array.from({ length: 24 }, (_, back) => lastHour - back * HOUR)
    .filter((hour) => hour <= now)
    .flatMap((hour) => itemsAt(source, feed, hour, now));
  if (items.length === 0) return refusal(404, 17, 'REAL_TIME_API_DATA_NOT_FOUND', 'Data not found');
  if (date === null) return success(items.slice(0, 1));
  const end = skip + pageSize;
  return success(items.slice(skip, end), end < items.length ? String(end) : undefined);
}

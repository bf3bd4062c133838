import { toSingaporeIso } from '../../src/utils/time';

/** An instant in Singapore. The default day is an ordinary Saturday. */
export const at = (time, date = '2027-01-09') => Date.parse(`${date}T${time}:00+08:00`);

export const aReading = (instant, pm25OneHour, rest = {}) => ({
  regionId: 'east',
  timestamp: toSingaporeIso(instant),
  fetchedAt: toSingaporeIso(instant),
  pm25OneHour,
  psi24h: 50,
  ...rest,
});

export const daily = (open, close) => [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));

export function aVenue(name, rest = {}) {
  const id = name.toLowerCase().replaceAll(' ', '-');
  return {
    id,
    placeRef: id,
    names: { en: name },
    description: { en: `All about ${name}.` },
    category: 'museum',
    setting: 'indoor',
    regionId: 'central',
    lat: 1.35,
    lng: 103.85,
    address: '1 Test Road',
    ageMin: 0,
    ageMax: 12,
    costTier: 'free',
    costNote: { en: 'Free entry.' },
    hours: daily('09:00', '18:00'),
    sources: [{ title: 'A test', date: '2026-12', supports: ['hours'] }],
    ...rest,
  };
}

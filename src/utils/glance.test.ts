import fc from 'fast-check';
import { at } from '../../test/support/fixtures';
import { LANGUAGES } from '../types/language';
import { airAt } from './air';
import { BAND_LOOK } from './bandLook';
import { buildGlance, glanceEntryAt } from './glance';
import { guidanceFor } from './guidance';
import { DAY, HOUR, MINUTE, toSingaporeIso } from './time';
import { translator } from './translate';

const reading = (taken, pm25OneHour, psi24h) => ({
  regionId: 'central',
  timestamp: toSingaporeIso(taken),
  pm25OneHour,
  psi24h,
  fetchedAt: toSingaporeIso(taken + 2 * MINUTE),
});

const glance = (changes) =>
  buildGlance({
    language: 'en',
    regionId: 'central',
    readings: [reading(at('09:00'), 72, 84)],
    now: at('09:05'),
    utcOffsetMinutes: 480,
    ...changes,
  });

const anyReading = fc
  .tuple(fc.nat(23), fc.nat(600), fc.option(fc.nat(400)))
  .map(([hour, pm25, psi]) => reading(at('00:00') + hour * HOUR, pm25, psi));

test('words a fresh reading in full', () => {
  const snapshot = glance();
  expect(snapshot.region).toBe('Central');
  expect(glanceEntryAt(snapshot, at('09:05'))).toMatchObject({
    pm25: '72',
    mark: '◆',
    band: 'Elevated',
    verdict: 'Best to play indoors',
    psi: 'PSI 84 · Moderate',
    footer: '9 am',
    updated: 'Updated 9 am',
    lock: { circular: '72', rectangular: '◆ 72 Elevated', inline: '◆ 72 Elevated · 9 am' },
    spoken:
      'Central. Elevated. Best to play indoors. 1-hour PM2.5: 72 µg/m³. 24-hour PSI: 84, Moderate. Updated 9 am',
  });
});

test('a 09:00 reading warns after 10:30 and greys after 15:00 though the app never runs again', () => {
  const snapshot = glance();
  expect(glanceEntryAt(snapshot, at('10:30')).warning).toBeUndefined();

  for (const now of [at('10:30') + 1, at('15:00')]) {
    const stale = glanceEntryAt(snapshot, now);
    expect(stale).toMatchObject({ band: 'Elevated', warning: 'Out of date' });
    expect(stale.lock.inline).toBe('Out of date · PM2.5 72');
    expect(stale.spoken).toContain('Reading may be out of date');
  }

  const grey = glanceEntryAt(snapshot, at('15:00') + 1);
  expect(grey).toMatchObject({ band: 'No recent reading', verdict: "We can't tell right now" });
  expect(grey.position).toBeUndefined();
  expect(grey.arcs.map((arc) => arc.colour.light)).toEqual(Array(4).fill(BAND_LOOK.Unknown.light.colour));
  expect(Object.values(grey.lock).join()).not.toContain('72');
});

test('adds the date once midnight has passed in Singapore', () => {
  const snapshot = glance({ readings: [reading(at('23:00'), 20, 40)], now: at('23:05') });
  expect(glanceEntryAt(snapshot, at('23:59')).updated).toBe('Updated 11 pm');
  expect(glanceEntryAt(snapshot, at('00:01', '2027-01-10')).updated).toBe('Updated 9 Jan, 11 pm');
  expect(glanceEntryAt(snapshot, at('00:01', '2027-01-10')).warning).toBeUndefined();
  expect(glanceEntryAt(snapshot, at('23:05', '2027-01-16')).footer).toBe('9 Jan, 11 pm');
});

test("labels the time as Singapore's on a phone in another zone", () => {
  expect(glance({ utcOffsetMinutes: 0 }).entries[0]).toMatchObject({
    footer: '9 am SGT',
    updated: 'Updated 9 am SGT',
  });
});

test('invites opening the app while the region has no reading', () => {
  expect(glance({ readings: [] })).toMatchObject({
    entries: [],
    invitation: 'Open Kiteday to check the air',
  });
});

test("is in the app's language and area, whatever the phone's", () => {
  const { region, invitation, fonts, entries } = glance({ language: 'ta', regionId: 'west' });
  expect(region).toBe('மேற்கு');
  expect(fonts.bold).toBe('NotoSansTamil-Bold');
  for (const { band, verdict, psi, footer, updated, warning, lock, spoken } of entries) {
    const labels = [invitation, band, verdict, psi, footer, updated, warning, lock.inline, spoken];
    for (const label of labels.filter(Boolean)) {
      expect(label).toMatch(/\p{Script=Tamil}/u);
      expect(label.replace(/Kiteday|PM2\.5|PSI|µg\/m³/g, '')).not.toMatch(/[a-z]/i);
    }
  }
});

test('shows a real 0 as Normal', () => {
  const [entry] = glance({ readings: [reading(at('09:00'), 0, 0)] }).entries;
  expect(entry).toMatchObject({ pm25: '0', band: 'Normal', position: 0, psi: 'PSI 0 · Good' });
});

test('does not cheer a Normal hour of a hazy day, in any size', () => {
  const [entry] = glance({ readings: [reading(at('09:00'), 40, 154)] }).entries;
  expect(entry).toMatchObject({ band: 'Normal', verdict: 'Keep outings short', footer: 'PSI 154 · 9 am' });
  expect(entry.lock).toMatchObject({ circular: '40!', inline: 'PSI 154 · ● 40 Normal · 9 am' });
});

test('gives a PSI that lags its own time, and leaves out one that never came', () => {
  const latest = reading(at('09:00'), 72, null);
  const [lagging] = glance({ readings: [reading(at('07:00'), 60, 84), latest] }).entries;
  expect(lagging.psi).toBe('PSI 84 · Moderate (7 am)');
  expect(JSON.stringify(glance({ readings: [latest] }))).not.toContain('PSI');
});

test('keeps a reading from the future out of every entry', () => {
  const readings = [reading(at('09:00'), 72, 84), reading(at('10:00'), 10, 30)];
  expect(glance({ readings })).toEqual(glance());
});

test('ages on time on a phone whose clock is two hours slow', () => {
  const snapshot = glance({ serverOffsetMs: 2 * HOUR });
  expect(glanceEntryAt(snapshot, at('08:30')).warning).toBeUndefined();
  expect(glanceEntryAt(snapshot, at('08:31')).warning).toBe('Out of date');
  expect(glance({ serverOffsetMs: 2 * HOUR - 900 })).toEqual(snapshot);
});

test('agrees with Home at every later moment, and needs no publishing again', () => {
  fc.assert(
    fc.property(anyReading, fc.nat(2 * DAY), fc.constantFrom(...LANGUAGES), (latest, age, language) => {
      const readings = [latest];
      const taken = Date.parse(latest.timestamp);
      const snapshot = glance({ language, readings, now: taken });
      const entry = glanceEntryAt(snapshot, taken + age);
      const air = airAt(readings, taken + age);

      expect(entry.verdict).toBe(translator(language)(guidanceFor(air).verdict));
      expect(entry.background.dark).toBe(BAND_LOOK[air.band ?? 'Unknown'].dark.tint);
      expect('warning' in entry).toBe(air.freshness !== 'fresh');
      expect(glance({ language, readings, now: taken + age })).toEqual(snapshot);
    }),
  );
});

test('puts the knob on the one arc that is lit', () => {
  for (let pm25 = 0; pm25 <= 600; pm25++) {
    const [{ arcs, position }] = glance({ readings: [reading(at('09:00'), pm25, 50)] }).entries;
    const under = arcs.filter(({ start, end }) => start <= position && position <= end);
    expect(under).toHaveLength(1);
    expect(under).toEqual(arcs.filter(({ opacity }) => opacity === 1));
  }
});

import fc from 'fast-check';
import { startBackend } from '../dev/backend';
import { alertsOf } from '../src/state/alerts';
import { runBackground } from '../src/state/background';
import { settingsOf } from '../src/state/settings';
import { HOUR, startOfHour } from '../src/utils/time';
import { at } from './support/fixtures';
import { expectFairWeek, hazeWeek } from './support/hazeWeek';
import { HeadlessPhone, useStillWorld } from './support/headless';

const world = useStillWorld();

// Times are hours from Saturday's midnight, so 31 is seven on Sunday morning.
const instantOf = (hours) => at('00:00') + hours * HOUR;
const hoursOf = (instant) => (instant - at('00:00')) / HOUR;
const repeat = (value, times) => Array(times).fill(value);
const NIGHT = { quietStart: '22:00', quietEnd: '07:00' };

/** Lays out the east's air, one value an hour, and gives a phone that watches it from High. */
async function begin({ from, air, settings, utcOffsetMinutes }) {
  world.time = instantOf(from);
  world.backend.agency.fill((regionId, hour) => {
    const pm25 = air[hoursOf(hour) - from];
    return regionId === 'east' && pm25 !== undefined ? { pm25, psi: 60 } : undefined;
  });
  await world.backend.reloadReadings();
  const phone = new HeadlessPhone(world.backend, { utcOffsetMinutes });
  const usual = {
    alertsOn: true,
    alertRegionId: 'east',
    thresholdBand: 'High',
    quietStart: '00:00',
    quietEnd: '00:00',
  };
  settingsOf(phone.services).edit({ ...usual, ...settings });
  return phone;
}

async function moveTo(instant) {
  const newHour = startOfHour(instant) !== startOfHour(world.time);
  world.time = instant;
  if (newHour) await world.backend.poll();
}

const check = (phone) => alertsOf(phone.services).check();
const story = ({ tray }) =>
  tray.events.map(({ at: when, type, title, body }) =>
    [hoursOf(when), type, title?.replace('East: PM2.5 ', ''), body?.split('.')[0].replace(' µg/m³', '')]
      .filter(Boolean)
      .join(' | '),
  );

// prettier-ignore
const SCENARIOS = {
  'crossing the threshold warns once': { from: 10, air: [140, ...repeat(160, 5)],
    expected: ['11 | rang | is High | 160 at 11 am'] },
  'a warning waits for the end of quiet hours': { from: 22, air: [140, ...repeat(160, 10)], settings: NIGHT,
    expected: ['31 | rang | is High | 160 at 7 am'] },
  '151 warns, and 150 three hours later is only Elevated': { from: 9, air: [149, 150, 151, 151, 151, 150],
    expected: ['11 | rang | is High | 151 at 11 am', '14 | rang | has eased to Elevated | 150 at 2 pm'] },
  'a quick recovery waits out the three hours': { from: 9, air: [55, 56, 55, 40, 40, 40], settings: { thresholdBand: 'Elevated' },
    expected: ['10 | rang | is Elevated | 56 at 10 am', '13 | rang | is back to Normal | 40 at 1 pm'] },
  'a recovery is withdrawn when the haze returns': { from: 8, air: [140, 160, 160, 160, 140, 200, 260, 260, 260],
    expected: ['9 | rang | is High | 160 at 9 am', '12 | rang | has eased to Elevated | 140 at 12 pm', '13 | withdrawn', '15 | rang | is Very High | 260 at 3 pm'] },
  '"back to Normal" is withdrawn when the air is Elevated again': { from: 9, air: [160, 160, 160, 40, 60],
    expected: ['9 | rang | is High | 160 at 9 am', '12 | rang | is back to Normal | 40 at 12 pm', '13 | withdrawn'] },
  'dipping and returning within the limit adds nothing': { from: 9, air: [140, 160, 140, 140, 160, 160],
    expected: ['10 | rang | is High | 160 at 10 am'] },
  'a spike that is over by morning is never mentioned': { from: 22, air: [40, 160, 160, ...repeat(40, 8)], settings: NIGHT,
    expected: [] },
  'a recovery in the night is told in the morning': { from: 19, air: [140, ...repeat(160, 4), ...repeat(40, 9)], settings: NIGHT,
    expected: ['20 | rang | is High | 160 at 8 pm', '31 | rang | is back to Normal | 40 at 7 am'] },
  'quiet hours include their start, and the held warning gives the newest reading': { from: 21, air: [140, 160, 160, 160, 200, 200, 200, 260, 260, 280, 280], settings: { ...NIGHT, quietEnd: '06:30' },
    expected: ['30.5 | rang | is Very High | 280 at 6 am'] },
  'turning alerts on in bad air warns at once': { from: 9, air: [...repeat(180, 5), 40], settings: { alertsOn: false }, edits: { 10.25: { alertsOn: true } },
    expected: ['10.25 | rang | is High | 180 at 10 am', '14 | rang | is back to Normal | 40 at 2 pm'] },
  'worse air only updates the warning, silently': { from: 9, air: [40, 60, 160, 260, 300, 300], settings: { thresholdBand: 'Elevated' },
    expected: ['10 | rang | is Elevated | 60 at 10 am', '11 | updated | is High | 160 at 11 am', '12 | updated | is Very High | 260 at 12 pm'] },
  'raising the threshold is no recovery': { from: 9, air: [40, ...repeat(100, 5), 160], settings: { thresholdBand: 'Elevated' }, edits: { 11.5: { thresholdBand: 'High' } },
    expected: ['10 | rang | is Elevated | 100 at 10 am', '15 | rang | is High | 160 at 3 pm'] },
  'lowering the threshold below the air warns': { from: 9, air: [100, 100, 100], edits: { 10.5: { thresholdBand: 'Elevated' } },
    expected: ['10.5 | rang | is Elevated | 100 at 10 am'] },
  'null and -1 are no recovery': { from: 9, air: [140, 160, 160, 160, null, -1, 170, 170],
    expected: ['10 | rang | is High | 160 at 10 am'] },
  'an old clean reading is no recovery': { from: 19, air: [140, ...repeat(160, 5), 40, ...repeat(undefined, 8)], settings: NIGHT,
    expected: ['20 | rang | is High | 160 at 8 pm'] },
  'a warning from an old reading says so': { from: 27, air: [140, 160, ...repeat(undefined, 4)], settings: NIGHT,
    expected: ['31 | rang | is High | 160 at 4 am, which may be out of date'] },
  'an earlier hour that arrives late is no recovery': { from: 9, air: [140, 160, 160, 160, 160, undefined, undefined], late: { 14: [8, 30] },
    expected: ['10 | rang | is High | 160 at 10 am'] },
  'a phone that missed the whole episode hears nothing': { from: 9, air: [140, 160, 160, 160, 40, 40, 40, 40], checksAt: [9, 16],
    expected: [] },
  'a lost answer costs one check, not the warning': { from: 9, air: [140, 160, 160, 160, 160], lost: { 10: '/devices/collect' },
    expected: ['10.25 | rang | is High | 160 at 10 am'] },
  'a lost confirmation does not ring twice': { from: 9, air: [140, 160, 160, 160, 160], lost: { 10: '/devices/shown' },
    expected: ['10 | rang | is High | 160 at 10 am'] },
  "quiet hours follow a London phone's own clock": { from: 9, air: [140, ...repeat(160, 7)], settings: NIGHT, utcOffsetMinutes: 0,
    expected: ['15 | rang | is High | 160 at 3 pm SGT'] },
};

test.each(Object.entries(SCENARIOS))('%s', async (_, scenario) => {
  const { from, air, edits, late, lost, checksAt, expected } = scenario;
  const phone = await begin(scenario);
  for (let hours = from; hours < from + air.length; hours += 0.25) {
    await moveTo(instantOf(hours));
    if (late?.[hours]) {
      world.backend.agency.set('east', instantOf(late[hours][0]), { pm25: late[hours][1] });
      await world.backend.reloadReadings();
    }
    if (edits?.[hours]) settingsOf(phone.services).edit(edits[hours]);
    phone.fault = (path) => path === lost?.[hours] && 'lost';
    if (checksAt?.includes(hours) ?? true) await check(phone);
  }
  expect(story(phone)).toEqual(expected);
});

test('a warning that was dismissed does not come back as the air worsens', async () => {
  const phone = await begin({ from: 9, air: [160, 260] });
  await check(phone);
  phone.tray.showing.clear();
  await moveTo(instantOf(10));
  await check(phone);
  expect(phone.tray.showing.size).toBe(0);
});

test('registering, signing in and registering again still gives one alert', async () => {
  const phone = await begin({ from: 9, air: [140, 160] });
  const token = await phone.services.push.register();
  await phone.signIn('twice@example.com');
  expect(await phone.services.push.register()).toBe(token);
  await moveTo(instantOf(10));
  await check(phone);
  await check(phone);
  expect(story(phone)).toHaveLength(1);
});

test('a phone that the server has forgotten registers again within the same check', async () => {
  const phone = await begin({ from: 9, air: [140, 160] });
  await check(phone);
  await world.backend.db.deleteFrom('devices').execute();
  await moveTo(instantOf(10));
  await check(phone);
  expect(story(phone)).toEqual(['10 | rang | is High | 160 at 10 am']);
});

test('a change that was undone after its answer was lost is still put right on the server', async () => {
  const phone = await begin({ from: 9, air: [140, 160] });
  await check(phone);
  phone.fault = () => 'lost';
  settingsOf(phone.services).edit({ alertsOn: false });
  await check(phone);
  phone.fault = () => undefined;
  settingsOf(phone.services).edit({ alertsOn: true });
  await moveTo(instantOf(10));
  await check(phone);
  expect(story(phone)).toHaveLength(1);
});

test('checks that overlap, spread over two servers, give one notification', async () => {
  const phone = await begin({ from: 9, air: [160] });
  const second = await startBackend({ databaseUrl: world.backend.databaseUrl, clock: world.backend.clock });
  let turn = 0;
  phone.restart(() => (turn++ % 2 ? second : world.backend).url);
  await Promise.all([check(phone), runBackground(phone.services), check(phone).then(() => check(phone))]);
  await second.close();
  expect(story(phone)).toHaveLength(1);
});

test('with no screen and alerts off, the background task still refreshes the widgets', async () => {
  const phone = await begin({ from: 9, air: [20, 160], settings: { alertsOn: false, regionId: 'east' } });
  await moveTo(instantOf(10));
  phone.restart();
  await runBackground(phone.services);
  await runBackground(phone.services);
  expect(phone.snapshots.map(({ entries }) => entries[0].pm25)).toEqual(['160']);
  expect(phone.disks.vault.files.has('device')).toBe(false);
});

test('random haze weeks, with irregular checks, lost answers and restarts, mislead nobody', async () => {
  const week = fc.asyncProperty(hazeWeek, async (plan) => {
    const phone = await begin({ ...plan, from: 0, settings: plan.prefs });
    await expectFairWeek(plan, async ({ now, lose }) => {
      await moveTo(now);
      const before = phone.tray.events.length;
      phone.fault = (path) => path === `/devices/${lose}` && 'lost';
      await check(phone);
      if (lose) phone.restart();
      const rang = phone.tray.events.slice(before).find(({ type }) => type === 'rang');
      return rang && (/eased|back to/.test(rang.title) ? 'recovered' : 'worsened');
    });
  });
  await fc.assert(week, { numRuns: 4, endOnFailure: true });
}, 180_000);

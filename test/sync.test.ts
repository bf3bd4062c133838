import fc from 'fast-check';
import { accountOf } from '../src/state/account';
import { favouritesOf } from '../src/state/favourites';
import { sessionOf } from '../src/state/session';
import { settingsOf } from '../src/state/settings';
import { syncOf } from '../src/state/sync';
import { DEFAULT_SETTINGS } from '../src/utils/settings';
import { DAY, HOUR, MINUTE } from '../src/utils/time';
import { HeadlessPhone, useStillWorld } from './support/headless';

const world = useStillWorld();
let households = 0;

const live = (rows) => rows.flatMap(({ venueId, deleted }) => (deleted ? [] : venueId)).sort();
const savedOn = (phone) => live(favouritesOf(phone.services).state.getState().rows);
const sessionOn = (phone) => sessionOf(phone.services).state.getState();
const sync = (phone) => syncOf(phone.services).now();

function settingsOn(phone) {
  const { stamps, updatedAt, ...values } = settingsOf(phone.services).current();
  return values;
}

/** Steps read "A saves zoo", and are a minute apart unless one starts with "&". */
async function play(script, clockErrors = {}) {
  const domain = `family${households++}.example.com`;
  const phones = {};
  let answer;
  const actions = {
    async joins(phone, name) {
      await phone.signIn(`${name}@${domain}`);
    },
    saves: (phone, venueId) => favouritesOf(phone.services).toggle(venueId),
    removes: (phone, venueId) => favouritesOf(phone.services).toggle(venueId),
    sets: (phone, json) => settingsOf(phone.services).edit(JSON.parse(json)),
    syncs: sync,
    leaves: (phone, copy) => accountOf(phone.services).signOut(copy === 'keeping'),
    deletes: (phone) => accountOf(phone.services).deleteAccount(sessionOn(phone)),
    restarts: (phone) => phone.restart(),
    idles: () => (world.time += 182 * DAY),
    restores(phone) {
      phone.disks.vault.files.clear();
      phone.restart();
      return sync(phone);
    },
    async asks(phone) {
      let release;
      const held = new Promise((resolve) => (release = resolve));
      let answered = 0;
      // Resolves once the server has answered both requests, while the phone has seen neither answer.
      await new Promise((bothAnswered) => {
        phone.fault = () => ({ then: (deliver) => (++answered === 2 && bothAnswered(), held.then(deliver)) });
        const syncing = sync(phone);
        answer = () => (release(), syncing);
      });
      phone.fault = () => undefined;
    },
    hears: () => answer(),
  };

  for (const step of script.split('; ')) {
    const [name, action, argument] = step.replace('& ', '').split(' ');
    if (!step.startsWith('&')) world.time += MINUTE;
    phones[name] ??= new HeadlessPhone(world.backend, { clockError: clockErrors[name] });
    await actions[action](phones[name], argument);
  }

  async function inAccount(name) {
    const witness = new HeadlessPhone(world.backend);
    world.time += HOUR;
    await actions.joins(witness, name);
    return savedOn(witness);
  }
  return { phones, inAccount };
}

const EAST_ALERTS = { alertsOn: true, alertRegionId: 'east' };
const alertsOn = JSON.stringify(EAST_ALERTS);
const sharedPhone =
  'B joins dad; B saves zoo; B syncs; A joins mum; A saves park; A saves zoo; A removes zoo; A syncs';

// Each phone ends as "who is signed in: its favourites".
// prettier-ignore
const SCENARIOS = {
  "a guest's favourites join the account's": {
    script: 'B joins mum; B saves zoo; B syncs; A saves park; A saves library; A joins mum',
    phones: { A: 'mum: library park zoo', B: 'mum: zoo' }, accounts: { mum: ['library', 'park', 'zoo'] } },
  'a removal outlives a phone that had not heard of it': {
    script: 'A joins mum; B joins mum; A saves zoo; A syncs; B syncs; A removes zoo; A syncs; B syncs; A syncs',
    phones: { A: 'mum: ', B: 'mum: ' }, accounts: { mum: [] } },
  'setting up a new phone leaves alerts on': {
    script: `A joins mum; A sets ${alertsOn}; A sets {"thresholdBand":"High"}; A syncs; B sets {"language":"en"}; B sets {"regionId":"west"}; B joins mum; A syncs`,
    phones: { A: 'mum: ', B: 'mum: ' }, settings: { ...EAST_ALERTS, thresholdBand: 'High', regionId: 'west' } },
  'edits to different settings both stand': {
    script: `A joins mum; B joins mum; A sets ${alertsOn}; A syncs; B sets {"language":"ta"}; B syncs; A syncs`,
    phones: { A: 'mum: ', B: 'mum: ' }, settings: { ...EAST_ALERTS, language: 'ta' } },
  "a guest's change of heart removes nothing from the account": {
    script: 'B joins mum; B saves zoo; B syncs; A saves zoo; A removes zoo; A joins mum',
    phones: { A: 'mum: zoo', B: 'mum: zoo' }, accounts: { mum: ['zoo'] } },
  'a later edit beats one from a clock that is a year fast': {
    script: `A saves zoo; A sets {"alertsOn":false}; A joins mum; B joins mum; B removes zoo; B sets ${alertsOn}; B syncs; A syncs`,
    clockErrors: { A: 365 * DAY }, phones: { A: 'mum: ', B: 'mum: ' }, accounts: { mum: [] }, settings: EAST_ALERTS },
  'saving beats removing at the same instant': {
    script: 'A joins mum; B joins mum; A saves zoo; A removes zoo; & B saves zoo; A syncs; B syncs; A syncs',
    phones: { A: 'mum: zoo', B: 'mum: zoo' }, accounts: { mum: ['zoo'] } },
  'on a shared phone, nothing passes from one account to the next': {
    script: `${sharedPhone}; A leaves; A joins dad`,
    phones: { A: 'dad: zoo', B: 'dad: zoo' }, accounts: { dad: ['zoo'], mum: ['park'] } },
  'a kept copy passes on its favourites but not its removals': {
    script: `${sharedPhone}; A leaves keeping; A joins dad`,
    phones: { A: 'dad: park zoo', B: 'dad: zoo' }, accounts: { dad: ['park', 'zoo'], mum: ['park'] } },
  'an answer that lands after sign-out is dropped': {
    script: 'A joins mum; B joins mum; B saves zoo; B syncs; A asks; A leaves; A hears; A joins dad',
    phones: { A: 'dad: ', B: 'mum: zoo' }, accounts: { mum: ['zoo'], dad: [] } },
  'deleting the account makes guests of both phones, with their favourites': {
    script: 'A joins mum; B joins mum; A saves zoo; A syncs; B syncs; A deletes; B syncs',
    phones: { A: 'guest: zoo', B: 'guest: zoo' }, accounts: { mum: [] } },
  'edits that were unsent at sign-out are sent when the account returns': {
    script: 'A joins mum; A saves zoo; A syncs; A removes zoo; A saves park; A leaves; A restarts; A joins mum',
    phones: { A: 'mum: park' }, accounts: { mum: ['park'] } },
  'an expired sign-in keeps the favourites': {
    script: 'A joins mum; A saves zoo; A idles; A syncs', phones: { A: 'guest: zoo' } },
  'a phone restored from a backup, which has no token, keeps the favourites': {
    script: 'A joins mum; A saves zoo; A restores', phones: { A: 'guest: zoo' } },
};

test.each(Object.entries(SCENARIOS))('%s', async (_, { script, clockErrors, ...expected }) => {
  const { phones, inAccount } = await play(script, clockErrors);
  const { stamps, updatedAt, ...defaults } = DEFAULT_SETTINGS;
  for (const [name, phone] of Object.entries(phones)) {
    phone.restart();
    const who = sessionOn(phone)?.user.email.split('@')[0] ?? 'guest';
    expect(`${who}: ${savedOn(phone).join(' ')}`).toBe(expected.phones[name]);
    expect(settingsOn(phone)).toEqual({ ...defaults, ...expected.settings });
  }
  for (const [name, saved] of Object.entries(expected.accounts ?? {}))
    expect(await inAccount(name)).toEqual(saved);
});

test('three phones with skewed clocks and lost answers converge, and lose no favourite that nobody removed', async () => {
  const step = fc.record({
    phone: fc.nat(2),
    action: fc.oneof(
      { weight: 3, arbitrary: fc.record({ toggle: fc.constantFrom(...'abcdefgh') }) },
      { weight: 3, arbitrary: fc.record({ network: fc.constantFrom('fine', 'fine', 'lost', 'offline') }) },
      fc.record({
        edit: fc.constantFrom(
          { language: 'ta' },
          { language: 'zh' },
          { regionId: 'west', townId: 'clementi' },
          { regionId: 'east', townId: undefined },
          EAST_ALERTS,
          { alertsOn: false },
        ),
      }),
      fc.constant({ restart: true }),
    ),
    wait: fc.constantFrom(0, 1, MINUTE),
  });
  const skews = fc.array(fc.constantFrom(0, 400, -3 * HOUR, 365 * DAY, -400 * DAY), {
    minLength: 3,
    maxLength: 3,
  });

  const run = fc.asyncProperty(
    skews,
    fc.array(step, { minLength: 20, maxLength: 40 }),
    async (errors, steps) => {
      const email = `three${households++}@example.com`;
      const phones = errors.map((clockError) => new HeadlessPhone(world.backend, { clockError }));
      const [saved, removed] = [new Set(), new Set()];
      // A phone is a guest, on its own wrong clock, until it first syncs.
      async function connect(phone, network) {
        if (!sessionOn(phone)) {
          world.time += MINUTE;
          await phone.signIn(email);
        }
        phone.fault = () => network;
        await sync(phone);
      }

      for (const { phone: index, action, wait } of steps) {
        const phone = phones[index];
        world.time += wait;
        if (action.toggle) {
          (savedOn(phone).includes(action.toggle) ? removed : saved).add(action.toggle);
          favouritesOf(phone.services).toggle(action.toggle);
        }
        if (action.edit) settingsOf(phone.services).edit(action.edit);
        if (action.restart) phone.restart();
        if (action.network) await connect(phone, action.network);
      }
      for (const phone of [...phones, ...phones]) await connect(phone, 'fine');

      const [first, ...others] = phones.map((phone) => ({
        saved: savedOn(phone),
        settings: settingsOn(phone),
      }));
      expect(others).toEqual([first, first]);
      expect(first.saved).toEqual(
        expect.arrayContaining([...saved].filter((venueId) => !removed.has(venueId))),
      );
    },
  );
  await fc.assert(run, { numRuns: 25, endOnFailure: true });
}, 180_000);

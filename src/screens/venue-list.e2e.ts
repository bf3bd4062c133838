import catalogue from '../../assets/venues.json';
import { at, expect, test } from '../../test/support/browser';
import { aVenue, daily } from '../../test/support/fixtures';
import { publishVenues } from '../../test/support/places';

async function choose(phone, filter, ...options) {
  await phone.tap(new RegExp(`^${filter}(:|$)`));
  for (const name of options) await phone.page.getByRole('dialog').getByRole('checkbox', { name }).click();
  await phone.tap('Done');
}

/** Scrolls to the end of the list, and gives every name that went by. */
async function allNames(phone, count) {
  const names = new Set();
  await expect(async () => {
    const hearts = await phone.button(/^Save /).evaluateAll((buttons) => {
      buttons.at(-1).scrollIntoView({ block: 'center' });
      return buttons.map(({ ariaLabel }) => ariaLabel);
    });
    hearts.forEach((label) => names.add(label.slice('Save '.length)));
    expect(names.size).toBeGreaterThanOrEqual(count);
  }).toPass({ intervals: [100] });
  return [...names];
}

test('in Elevated air all 56 places are listed, indoors first, and outdoor ones carry a warning', async ({
  phone,
  publish,
}) => {
  await publish((regionId) => ({ pm25: regionId === 'east' ? 40 : 60, psi: 80 }));
  await phone.open();
  await phone.tab('Places');
  await expect(phone.heading('Indoors first: the air is Elevated')).toBeVisible();
  await expect(phone.cards().first()).toContainText(/Bishan Library.*Open until 9 pm.*Central: Elevated/);
  await phone.picture('venue-list');

  const listed = (await allNames(phone, 56)).map((name) =>
    catalogue.venues.find(({ names }) => names.en === name),
  );
  expect(listed.map(({ setting }) => setting[0]).join('')).toMatch(/^[ib]+o+$/);
  await expect(phone.cards().last()).toContainText('North: Elevated · No active play');
});

test('search reads every language and forgives a slip', async ({ phone }) => {
  await phone.open();
  await phone.tab('Places');
  for (const typed of ['library woodlands', '兀兰 图书馆', 'woodlnds libary']) {
    await phone.search('zzzz');
    await expect(phone.cards()).toHaveCount(0);
    await phone.search(typed);
    await expect(phone.cards()).toHaveText([/^Woodlands Library/]);
  }
});

test('libraries read Closed on Chinese New Year', async ({ backend, phone }) => {
  backend.clock.set(at('12:00', '2027-02-06'));
  await phone.open();
  await phone.tab('Places');
  await expect(phone.cards().first()).toContainText(/Bishan Library.*Closed, opens Tue 10 am/);
});

test("refreshing brings an editor's correction, which then works offline", async ({
  backend,
  phone,
  site,
}) => {
  await phone.open();
  await phone.tab('Places');
  await expect(phone.cards().first()).toContainText('Bishan Library');
  await publishVenues(backend, [aVenue('Corrected Hall')]);
  await phone.tap('Refresh');
  await expect(phone.cards()).toHaveText([/^Corrected Hall/]);

  site.network = 'failing';
  await phone.launch();
  await phone.tab('Places');
  await phone.tap(/^Corrected Hall/);
  await expect(phone.text('All about Corrected Hall.')).toBeVisible();
});

for (const timezoneId of ['Asia/Singapore', 'Europe/London']) {
  test.describe(`on ${timezoneId} time`, () => {
    test.use({ timezoneId });

    test('filters narrow the list, say when nothing is left, and remember only the age', async ({
      backend,
      phone,
    }) => {
      await publishVenues(backend, [
        aVenue('Free Hall'),
        aVenue('Free Mix', { setting: 'both', ageMin: 6 }),
        aVenue('Free Park', { setting: 'outdoor' }),
        aVenue('Paid Hall', { costTier: 'mid', regionId: 'west' }),
      ]);
      await phone.open();
      await phone.tab('Places');
      await choose(phone, 'Indoor or outdoor', 'Indoor');
      await choose(phone, 'Cost', 'Free');
      await expect(phone.cards()).toHaveText([/^Free Hall/, /^Free Mix/]);

      await choose(phone, 'Region', 'West');
      await expect(phone.heading('No places match these filters')).toBeVisible();
      await phone.tap('Clear');
      await expect(phone.cards()).toHaveCount(4);

      await choose(phone, 'Age', 'Ages 3–5');
      await choose(phone, 'Cost', 'Free');
      await phone.launch();
      await phone.tab('Places');
      await expect(phone.cards()).toHaveText([/^Free Hall/, /^Paid Hall/, /^Free Park/]);
    });

    test('a venue open from 09:00 to 18:00 is Closed at 21:00 in Singapore', async ({
      backend,
      page,
      phone,
    }) => {
      backend.clock.set(at('21:00'));
      await publishVenues(backend, [
        aVenue('Day Hall'),
        aVenue('Late Hall', { hours: daily('12:00', '24:00') }),
        aVenue('Vague Hall', { hours: [] }),
      ]);
      await phone.open();
      await phone.tab('Places');
      await expect(phone.cards()).toHaveText([
        /Closed, opens Sun 9 am/,
        /Open until midnight/,
        /Hours unknown/,
      ]);
      await page.getByRole('checkbox', { name: 'Open now' }).click();
      await expect(phone.cards()).toHaveText([/^Late Hall/]);
    });
  });
}

test('a card follows the clock from open, through closing soon, to closed', async ({
  backend,
  page,
  phone,
  site,
}) => {
  await page.clock.install();
  await publishVenues(backend, [aVenue('Day Hall')]);
  await phone.open();
  await phone.tab('Places');
  await expect(phone.cards()).toHaveText([/Open until 6 pm/]);
  site.network = 'failing';
  await page.clock.fastForward('02:00:00');
  await expect(phone.cards()).toHaveText([/Closes soon, at 6 pm/]);
  await page.clock.fastForward('41:00');
  await expect(phone.cards()).toHaveText([/Closed/]);
});

import { expect, test } from '../../test/support/browser';
import { aVenue } from '../../test/support/fixtures';
import { publishVenues } from '../../test/support/places';

async function save(phone, ...names) {
  await phone.tab('Places');
  for (const name of names) {
    await phone.search(name);
    await phone.tap(`Save ${name}`);
  }
}

async function relaunchOnFavourites(phone) {
  await phone.launch();
  await phone.tab('Favourites');
}

test('hearts fill the list, survive a restart, and empty it again', async ({ phone, publish }) => {
  const names = [
    'ArtScience Museum',
    'Coastal PlayGrove',
    'Forest Ramble',
    "Jacob Ballas Children's Garden",
    'Curiosity Cove',
  ];
  await publish({ pm25: 18 });
  await phone.open();
  await save(phone, ...names);
  await relaunchOnFavourites(phone);
  await expect(phone.cards()).toContainText(names.toReversed());
  await phone.picture('favourites');

  for (const name of names) await phone.tap(`Remove ${name} from favourites`);
  await relaunchOnFavourites(phone);
  await expect(phone.heading('Tap the heart on a place to save it')).toBeVisible();
});

test('a saved place that leaves the catalogue is kept, and comes back with it', async ({
  backend,
  phone,
}) => {
  const refreshTo = async (venues, revision) => {
    await publishVenues(backend, venues, revision);
    await phone.tab('Places');
    await phone.tap('Refresh');
    await phone.tab('Favourites');
  };
  await phone.open();
  await save(phone, 'Bishan Library');
  await refreshTo([aVenue('Other Hall')], 1);
  await expect(phone.cards()).toHaveText([/bishan library.*No longer listed/]);
  await refreshTo([aVenue('Bishan Library')], 2);
  await expect(phone.cards()).toHaveText([/Bishan Library.*Open until/]);
});

test('damage to any one stored record costs no favourite', async ({ page, phone, publish }) => {
  await publish({ pm25: 18 });
  await phone.open();
  await save(phone, 'Bishan Library', 'Yishun Library');
  const damaged = [
    'air/central',
    'air/east',
    'catalogue',
    'covers',
    'clockOffset',
    'ageFilter',
    'settings/quiet',
    'settings/language',
    'alerts/recent',
    'version',
    'favourite/guest/bishan-library',
  ];

  for (const rubbish of ['{"half":', 'null', '[{"regionId":7}]']) {
    await phone.store(Object.fromEntries(damaged.map((key) => [key, rubbish])));
    await phone.launch();
    await expect(phone.gauge()).toHaveText('18');
    await phone.tab('Favourites');
    await expect(phone.cards()).toContainText(['Yishun Library', 'Bishan Library']);
  }
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a store that cannot be written says so, and saves the change once it can', async ({ page, phone }) => {
  await phone.open();
  await save(phone, 'Bishan Library');
  await page.evaluate(() => {
    for (let size = 1 << 23, key = 0; size; key++) {
      try {
        localStorage.setItem(`filler${key}`, 'x'.repeat(size));
      } catch {
        size >>= 1;
      }
    }
  });
  await save(phone, 'Yishun Library');
  await expect(phone.alert("Couldn't save on this phone")).toBeVisible();

  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key.startsWith('filler') && localStorage.removeItem(key)),
  );
  await phone.foreground();
  await relaunchOnFavourites(phone);
  await expect(phone.cards()).toContainText(['Yishun Library', 'Bishan Library']);
});

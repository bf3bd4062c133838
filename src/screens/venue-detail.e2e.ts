import { removeExtras } from '../../server/extras/repository';
import { at, expect, test } from '../../test/support/browser';
import { aVenue, daily } from '../../test/support/fixtures';
import { addCannedExtras, publishVenues } from '../../test/support/places';

test('from Elevated air, two taps give directions to an open indoor place', async ({ phone, publish }) => {
  await publish({ pm25: 72 });
  await phone.open();
  await phone.tap(/^Bishan Library Indoor · Free Open until 9 pm/);
  await expect(phone.text('Central: Elevated')).toBeVisible();
  await phone.picture('venue-detail');
  await phone.tap('Directions');
  expect(await phone.desk('handedOver')).toMatch(/maps\/dir\/\?api=1&destination=1\.349\d*%2C103\.848/);
});

test('each action goes to the system, and is hidden when its field is empty', async ({
  backend,
  page,
  phone,
}) => {
  await publishVenues(backend, [
    aVenue('Big Park', {
      names: { en: 'Big & Green #1' },
      roughPoint: true,
      website: 'https://park.example/',
      phone: '+65 6123 4567',
    }),
    aVenue('Bare Hall'),
  ]);
  await phone.open();
  await phone.followLink('kiteday://venue/bare-hall');
  await expect(phone.button('Directions')).toBeVisible();
  await expect(phone.button(/Website|Call/).or(phone.heading('Reviews'))).toHaveCount(0);

  await phone.followLink('kiteday://venue/big-park');
  for (const [action, handed] of [
    ['Directions', 'destination=Big%20%26%20Green%20%231%2C%201%20Test%20Road'],
    ['Share', 'kiteday://venue/big-park'],
    ['Website', 'https://park.example/'],
  ]) {
    await phone.tap(action);
    expect(await phone.desk('handedOver')).toContain(handed);
  }
  await page.evaluate(() => (window.open = null));
  await phone.tap('Website');
  await expect(phone.alert("This phone couldn't open that")).toBeVisible();
  await phone.tap('Call');
  expect(await phone.desk('handedOver')).toBe('tel:+6561234567');
});

test('an outdoor venue offers the nearest indoor place that is open and not about to close', async ({
  backend,
  phone,
}) => {
  await publishVenues(backend, [
    aVenue('Park', { setting: 'outdoor' }),
    aVenue('Shut Hall', { hours: daily('09:00', '12:00') }),
    aVenue('Closing Hall', { hours: daily('09:00', '15:30') }),
    aVenue('Near Hall', { lat: 1.36 }),
    aVenue('Far Hall', { lat: 1.38 }),
  ]);
  await phone.open();
  await phone.followLink('kiteday://venue/park');
  await expect(phone.heading('Plan B: indoors, 1.1 km away')).toBeVisible();
  await phone.tap(/^Near Hall/);
  await expect(phone.heading('Near Hall')).toBeVisible();
  await phone.followLink('kiteday://home');
  await expect(phone.heading('Places to go')).toBeVisible();
});

test('the week names its holidays, and says when the hours rest on an old source', async ({
  backend,
  page,
  phone,
}) => {
  backend.clock.set(at('10:00', '2027-03-09'));
  await publishVenues(backend, [
    aVenue('Hall', { sources: [{ title: 'Old guide', date: '2015', supports: ['hours'] }] }),
  ]);
  await phone.open();
  await phone.followLink('kiteday://venue/hall');
  const days = page.getByRole('list', { name: 'Opening hours' }).getByRole('listitem');
  await expect(days).toHaveCount(7);
  await expect(days.nth(0)).toHaveText('Tuesday (today)9 am – 6 pm');
  await expect(days.nth(1)).toContainText('Hari Raya Puasa · holiday hours may differ');
  await expect(phone.text('These hours come from a 2015 source')).toBeVisible();
});

test('photos and reviews show, stay when offline, and go when the editor removes them', async ({
  backend,
  page,
  phone,
  site,
}) => {
  const openLibrary = () => phone.launch().then(() => phone.followLink('kiteday://venue/bishan-library'));
  await addCannedExtras(backend, 'bishan-library');
  await phone.open();
  await openLibrary();
  await expect(phone.button('Photo 1 of 2 · teal credit')).toBeInViewport();
  await page.mouse.move(330, 130);
  await page.mouse.down();
  await page.mouse.move(60, 130, { steps: 8 });
  await page.mouse.up();
  await phone.tap('Photo 2 of 2 · orange credit');
  await expect(phone.button('Photo 1 of 2 · teal credit')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Rated 4.4 out of 5' })).toBeVisible();
  await expect(phone.text('<b>Canned</b> {{text}} $t(app.name)')).toHaveCount(5);
  await expect(phone.text(/(today|ago) · Test/)).toHaveText([
    /today/,
    /3 days/,
    /3 weeks/,
    /3 months/,
    /1 year/,
  ]);

  site.network = 'failing';
  await openLibrary();
  await expect(phone.text('Reviewer 1')).toBeVisible();

  site.network = 'working';
  await removeExtras(backend.db, 'bishan-library');
  await openLibrary();
  await expect(phone.text('Illustration')).toBeVisible();
  await expect(phone.heading('Reviews')).toHaveCount(0);
});

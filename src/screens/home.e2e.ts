import tamil from '../../assets/locales/ta.json';
import { at, expect, test } from '../../test/support/browser';

const TOAST = "Couldn't refresh air data";
const STALE = 'Reading may be out of date';
const upTo = (time, values) => (_, hour) => (hour <= at(time) ? values : undefined);
const strip = (page) => page.getByRole('list', { name: 'Places to go' }).getByRole('listitem');

test('a PM2.5 of 60 is Elevated, in amber, with indoor places first', async ({ page, phone, publish }) => {
  const now = { north: 41, south: 88, east: 38, west: 156, central: 60 };
  await publish((regionId, hour) => ({ pm25: now[regionId] - (hour < at('15:00') ? 12 : 0), psi: 84 }));
  await phone.open();

  await expect(phone.gauge()).toHaveAccessibleName('1-hour PM2.5 is 60, Elevated');
  await expect(phone.gauge().locator('path[stroke-opacity="1"]')).toHaveAttribute('stroke', '#F2A516');
  await expect(phone.heading('Best to play indoors')).toBeVisible();
  await expect(phone.text('Rising')).toBeVisible();
  await expect(phone.button(/^24-hour PSI 84 · Moderate Updated 3 pm · NEA/)).toBeVisible();
  await expect(strip(page)).toHaveText([/Indoor/, /Indoor/, /Indoor/]);
  await expect(phone.button('West 156 High')).toBeVisible();
  await expect(phone.button('East 38 Normal')).toBeVisible();
  await phone.picture('home');
});

test('a real 0 is Normal, with outdoor places first', async ({ page, phone, publish }) => {
  await publish({ pm25: 0 });
  await phone.open();
  await expect(phone.gauge()).toHaveAccessibleName('1-hour PM2.5 is 0, Normal');
  await expect(phone.heading('Good to go outside')).toBeVisible();
  await expect(strip(page)).toHaveText([/outdoor/i, /outdoor/i, /outdoor/i]);
});

test('the whole answer fits between the status bar and the home bar', async ({ page, phone, publish }) => {
  await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
  await publish({ pm25: 72 });
  await phone.open();
  await expect(phone.text('Close the windows')).toBeInViewport({ ratio: 1 });
  await expect(strip(page).first()).toBeInViewport({ ratio: 0.2 });
});

test('an unhealthy PSI takes the cheer out of a Normal hour', async ({ phone, publish }) => {
  await publish({ pm25: 30, psi: 128 });
  await phone.open();
  await expect(phone.heading('Keep outings short')).toBeVisible();
  await expect(phone.text('NEA advises that children minimise strenuous')).toBeVisible();
});

test('High air says to stay home, and when to call 995', async ({ phone, publish }) => {
  await publish({ pm25: 151 });
  await phone.open();
  await expect(phone.text('Staying home is best')).toBeVisible();
  await expect(phone.text('Call 995')).toBeVisible();
});

test('a reading from two hours ago is marked out of date', async ({ phone, publish }) => {
  await publish(upTo('13:00', { pm25: 20, psi: 40 }));
  await phone.open();
  await expect(phone.alert(STALE)).toContainText('2 hours ago');
  await expect(phone.text('Based on the reading from 1 pm.')).toHaveCount(2);
  await expect(phone.button('East 20 Normal (1 pm)')).toBeVisible();
  await phone.tab('Places');
  await expect(phone.cards().first()).toContainText('Central: Normal (1 pm)');
});

test('past six hours the gauge is grey and nothing advises going out', async ({ page, phone, publish }) => {
  await publish(upTo('09:00', { pm25: 20, psi: 40 }));
  await phone.open();
  await expect(phone.heading("We can't tell right now")).toBeVisible();
  await expect(phone.gauge().locator('path[stroke="#8A979B"]')).toHaveCount(4);
  await expect(strip(page)).toHaveText([/Indoor/, /Indoor/, /Indoor/]);
});

test('a late PSI is shown with its own time', async ({ phone, publish }) => {
  await publish((_, hour) => ({ pm25: 20, psi: hour <= at('12:00') ? 55 : null }));
  await phone.open();
  await expect(phone.button(/^24-hour PSI 55 · Moderate \(12 pm\) Updated 3 pm/)).toBeVisible();
});

test('refreshing in airplane mode shows the toast and keeps the values', async ({
  context,
  phone,
  publish,
}) => {
  await publish({ pm25: 60 });
  await phone.open();
  await expect(phone.gauge()).toHaveText('60');
  await context.setOffline(true);
  await phone.tap('Refresh');
  await expect(phone.alert(TOAST)).toBeVisible();
  await expect(phone.gauge()).toHaveText('60');
  await expect(phone.text('The latest reading is from 20 minutes ago.')).toBeVisible();
});

for (const network of ['stalled', 'portal', 'failing']) {
  test(`a relaunch on a ${network} connection opens on the cache, then shows the toast`, async ({
    phone,
    publish,
    site,
  }) => {
    await publish({ pm25: 60 });
    await phone.open();
    await expect(phone.gauge()).toHaveText('60');
    await publish({ pm25: 99 });
    site.network = network;
    await phone.launch();
    await expect(phone.gauge()).toHaveText('60');
    await expect(phone.alert(TOAST)).toBeVisible({ timeout: 20_000 });
    await expect(phone.gauge()).toHaveText('60');
  });
}

test('a first launch with no connection says so, and still offers places', async ({ page, phone, site }) => {
  site.network = 'failing';
  await phone.open();
  await expect(phone.text('Check your connection')).toBeVisible();
  await expect(strip(page)).toHaveCount(3);
});

test('coming back to the app an hour later refreshes it unasked', async ({ backend, phone, publish }) => {
  await publish({ pm25: 20 });
  await phone.open();
  await expect(phone.gauge()).toHaveText('20');
  backend.clock.set(at('16:20'));
  await publish({ pm25: 70 });
  await phone.foreground();
  await expect(phone.gauge()).toHaveText('70');
});

test('an open app fetches the new hour by itself', async ({ backend, page, phone, publish }) => {
  await page.clock.install();
  await publish({ pm25: 20 });
  await phone.open();
  await expect(phone.text('Steady')).toBeVisible();
  backend.clock.set(at('16:02'));
  await publish({ pm25: 70 });
  await page.clock.fastForward('42:00');
  await expect(phone.gauge()).toHaveText('70');
});

test("a phone whose clock is a day slow goes by the server's", async ({ page, phone, publish }) => {
  await page.clock.install({ time: Date.now() - 24 * 3_600_000 });
  await publish(upTo('13:00', { pm25: 20, psi: 40 }));
  await phone.open();
  await expect(phone.alert(STALE)).toContainText('2 hours ago');
});

test('switching to Tamil changes the guidance and the widgets', async ({ page, phone, publish }) => {
  await publish({ pm25: 60, psi: 84 });
  await phone.open();
  await phone.tap('Settings');
  await page.getByRole('radio', { name: 'தமிழ்' }).click();
  await phone.tap(tamil.common.back);

  await expect(phone.text(tamil.guidance.outdoors.Elevated)).toBeVisible();
  await expect(phone.text(tamil.guidance.home.Elevated)).toBeVisible();
  const { region, entries } = await phone.desk('glance');
  expect([region, entries[0].band, entries[0].verdict]).toEqual([
    tamil.region.central,
    tamil.band.Elevated,
    tamil.verdict.Elevated,
  ]);
  await page.emulateMedia({ colorScheme: 'dark' });
  await phone.picture('home-tamil-dark');
});

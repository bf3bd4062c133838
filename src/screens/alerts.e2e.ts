import { at, expect, test } from '../../test/support/browser';

const toggle = (phone) => phone.page.getByRole('switch', { name: 'Air alerts' });
const rung = async (phone) => ((await phone.desk('rung')) ?? []).map(({ title }) => title);

async function watchEastFromHigh(phone) {
  await phone.open({ regionId: 'east' });
  await phone.tab('Alerts');
  await phone.page.getByRole('radio', { name: /^High/ }).click();
  await toggle(phone).click();
  await expect(toggle(phone)).toContainText('Last checked just now');
}

/** Moves every clock, publishes the hour, and has the phone check in the foreground and background at once. */
async function reach(instant, pm25, { backend, phone, publish }) {
  backend.clock.set(instant);
  await publish({ pm25 });
  await Promise.all([phone.foreground(), phone.runBackground(), phone.runBackground()]);
}

test('east going from 140 to 160 gives exactly one notification', async ({ backend, phone, publish }) => {
  await publish({ pm25: 140 });
  await watchEastFromHigh(phone);
  await phone.picture('alerts');
  expect(await rung(phone)).toEqual([]);

  await reach(at('16:02'), 160, { backend, phone, publish });
  await phone.launch();
  await reach(at('20:02'), 160, { backend, phone, publish });
  expect(await phone.desk('rung')).toMatchObject([
    { title: 'East: PM2.5 is High', body: /^160 µg\/m³ at 4 pm\. Avoid all outdoor/ },
  ]);
  await phone.tab('Alerts');
  await expect(phone.text('East reached High')).toBeVisible();
});

test('at 23:00 the notification is held until 07:00, through a restart of phone and server', async ({
  backend,
  phone,
  publish,
}) => {
  const world = { backend, phone, publish };
  backend.clock.set(at('22:10'));
  await publish({ pm25: 140 });
  await watchEastFromHigh(phone);

  await reach(at('23:00'), 160, world);
  await reach(at('02:00', '2027-01-10'), 160, world);
  await backend.restart();
  await phone.launch();
  await reach(at('06:58', '2027-01-10'), 160, world);
  expect(await rung(phone)).toEqual([]);
  await reach(at('07:00', '2027-01-10'), 160, world);
  expect(await rung(phone)).toEqual(['East: PM2.5 is High']);
});

test('quick changes reach the server as one request, with the last values', async ({ page, phone }) => {
  await page.clock.install();
  await watchEastFromHigh(phone);
  const sent = [];
  page.on('request', (request) => request.method() === 'PUT' && sent.push(request.postDataJSON()));
  await page.clock.pauseAt(Date.now() + 10_000);
  for (const name of ['North', 'West', /^Very High/]) {
    await page.getByRole('radio', { name }).dispatchEvent('click');
    await page.clock.runFor(700);
  }
  await page.clock.resume();
  await expect
    .poll(() => sent)
    .toEqual([{ regionId: 'west', thresholdBand: 'VeryHigh', quietStart: '22:00', quietEnd: '07:00' }]);
  await expect(phone.text('Alerts watch West, but your area is East')).toBeVisible();
});

test('quiet hours are picked, and equal times mean none', async ({ page, phone }) => {
  await watchEastFromHigh(phone);
  await phone.tap('Start 10 pm');
  await page.getByRole('textbox', { name: 'Start' }).fill('07:00');
  await phone.tap('Done');
  await expect(phone.button('Start 7 am')).toBeVisible();
  await expect(phone.text('No quiet hours')).toBeVisible();
  await phone.tap('Send a test notification');
  expect(await rung(phone)).toEqual(['Test from Kiteday']);
});

test('when permission is refused, alerts stay off and the system settings are offered', async ({
  page,
  phone,
}) => {
  await phone.open();
  await page.evaluate(() => localStorage.setItem('desk/permission', '"refused"'));
  await phone.tab('Alerts');
  await toggle(phone).click();
  await phone.tap('Open phone settings');
  await expect(toggle(phone)).not.toBeChecked();
  expect(await phone.desk('handedOver')).toBe('Notification settings');
});

test('alerts turned on offline say so, and start after a restart', async ({ phone, publish, site }) => {
  await publish({ pm25: 80 });
  site.network = 'failing';
  await phone.open();
  await phone.tab('Alerts');
  await toggle(phone).click();
  await expect(phone.text('Waiting for a connection')).toBeVisible();
  site.network = 'working';
  await phone.launch();
  await expect.poll(() => rung(phone)).toEqual(['Central: PM2.5 is Elevated']);
});

test('alerts synced from another phone ask for permission before showing as on', async ({
  otherPhone,
  phone,
}) => {
  await watchEastFromHigh(otherPhone);
  await otherPhone.signIn('mum@example.com');
  await phone.open();
  await phone.signIn('mum@example.com');
  await phone.followLink('kiteday://home');
  await phone.tab('Alerts');
  await expect(toggle(phone)).not.toBeChecked();
  await phone.tap('Allow notifications');
  await expect(toggle(phone)).toBeChecked();
  await expect(phone.page.getByRole('radio', { name: 'East' })).toBeChecked();
});

import { expect, test } from '../../test/support/browser';

async function reachAreaStep(phone) {
  await phone.launch();
  await phone.tap('Continue');
  await phone.tap('I understand');
}

test('a new user picks a language, reads the notice, finds a town and lands on Home, once', async ({
  page,
  phone,
  publish,
}) => {
  await publish({ pm25: 21 });
  await phone.launch();
  await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
  await phone.picture('onboarding');
  await page.getByRole('radio', { name: 'Bahasa Melayu' }).click();
  await phone.tap('Teruskan');
  await expect(phone.text('Bukan nasihat perubatan')).toBeVisible();
  await phone.tap('Saya faham');
  await phone.search('tampinis');
  await phone.tap('Tampines Timur');

  await expect(phone.heading('Boleh bermain di luar')).toBeVisible();
  await phone.launch();
  await expect(phone.button('Timur. Tukar kawasan')).toBeVisible();
});

test('when location is denied, the town search sets the region', async ({ context, phone }) => {
  await context.grantPermissions([]);
  await reachAreaStep(phone);
  await phone.tap('Use my location');
  await expect(phone.alert('Location is off for Kiteday. Search for your town instead.')).toBeVisible();
  await phone.search('Clementi');
  await phone.tap('Clementi West');
  await expect(phone.button('West. Change area')).toBeVisible();
});

test('a position gives a region, and is never sent, stored or logged', async ({
  backend,
  context,
  page,
  phone,
  publish,
}) => {
  const seen = [];
  page.on('request', (request) =>
    seen.push(request.url(), request.postData(), JSON.stringify(request.headers())),
  );
  page.on('console', (message) => seen.push(message.text()));
  await publish({ pm25: 21 });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 1.39172, longitude: 103.89551 });
  await reachAreaStep(phone);
  await phone.tap('Use my location');
  await phone.tap('Use North');
  await phone.tab('Alerts');
  await page.getByRole('switch').click();
  await expect(phone.text('Last checked just now')).toBeVisible();
  await phone.signIn('mum@example.com');

  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  expect(stored).toContain('north');
  expect([...seen, stored, ...backend.logs()].join('\n')).not.toMatch(
    /(?<![\d:])1\.39|103\.[89]|latitude|longitude/,
  );
});

test('a phone in London is told that it seems to be outside Singapore', async ({ context, phone }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 51.5, longitude: -0.12 });
  await reachAreaStep(phone);
  await phone.tap('Use my location');
  await expect(phone.alert('You seem to be outside Singapore')).toBeVisible();
});

test('nothing reaches the widgets, and a link waits, until onboarding is over', async ({
  phone,
  publish,
}) => {
  await publish({ pm25: 21 });
  await reachAreaStep(phone);
  await phone.followLink('kiteday://venue/woodlands-library');
  await phone.runBackground();
  expect(await phone.desk('glance')).toBeNull();
  await phone.tap('Bedok East');
  await expect(phone.heading('Woodlands Library')).toBeVisible();
});

test.describe('on a phone set to Chinese', () => {
  test.use({ locale: 'zh-SG' });

  test('the welcome is in Chinese already', async ({ phone }) => {
    await phone.launch();
    await expect(phone.button('继续')).toBeVisible();
  });
});

import { expect, test } from '../../test/support/browser';

const byRegion = (regionId) => ({ pm25: regionId === 'west' ? 170 : 20, psi: 60 });

test('the chosen area shows at once, reaches the widgets and survives a force-quit', async ({
  phone,
  publish,
}) => {
  await publish(byRegion);
  await phone.open();
  await phone.tap('Central. Change area');
  await expect(phone.text('Now showing Central')).toBeVisible();
  await phone.picture('area-picker');
  await phone.search('CCK');
  await phone.tap('Choa Chu Kang West');

  await expect(phone.gauge()).toHaveText('170');
  expect(await phone.desk('glance')).toMatchObject({ region: 'West', entries: { 0: { pm25: '170' } } });
  await phone.launch();
  await expect(phone.button('West. Change area')).toBeVisible();
});

test("a slow answer for the previous area never shows under the new one's name", async ({
  page,
  phone,
  publish,
}) => {
  await publish(byRegion);
  const held = new Promise((resolve) => page.route(/region=central/, resolve));
  await phone.open();
  await phone.tap('Central. Change area');
  await phone.tap('Clementi West');
  await expect(phone.text('Steady')).toBeVisible();

  await Promise.all([page.waitForEvent('requestfinished'), (await held).continue()]);
  await expect(phone.gauge()).toHaveText('170');
  await expect(phone.button('Central 20 Normal')).toBeVisible();
});

import { expect, test } from '../../test/support/browser';

test('Settings holds the disclaimer, what is stored, the sources and the independence statement', async ({
  phone,
}) => {
  await phone.open();
  await phone.tap('Settings');
  await expect(phone.text('not connected with or endorsed by NEA or any of the venues')).toBeVisible();
  await phone.picture('settings');

  for (const [page, text] of [
    ['Disclaimer', 'Readings are regional'],
    ['Your data', 'until you delete your account'],
    ['About', 'Version 1.'],
  ]) {
    await phone.tap(page);
    await expect(phone.text(text)).toBeVisible();
    await phone.tap('Back');
  }
  await phone.tap('Data sources');
  await expect(phone.text('accessed on 2027-01-09 from data.gov.sg')).toBeVisible();
  await phone.tap('Read the licence');
  expect(await phone.desk('handedOver')).toBe('https://data.gov.sg/open-data-licence');
});

test('the area and language chosen here are kept', async ({ page, phone }) => {
  await phone.open();
  await phone.tap('Settings');
  await phone.tap('Area Central');
  await phone.tap('Bedok East');
  await expect(phone.button('Area Bedok · East')).toBeVisible();
  await page.getByRole('radio', { name: '中文' }).click();
  await phone.launch();
  await expect(phone.button('东部。更改地区')).toBeVisible();
});

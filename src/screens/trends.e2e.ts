import { SCENARIOS } from '../../dev/scenarios';
import { at, expect, test } from '../../test/support/browser';

const chart = (page, title) => page.getByRole('img', { name: `${title} chart` });

test('both charts draw 24 points, and tapping one gives its value and time', async ({
  page,
  phone,
  publish,
}) => {
  await publish(SCENARIOS.haze.source(at('15:00')));
  await phone.open();
  await phone.tap(/^24-hour PSI/);

  await expect(chart(page, '1-hour PM2.5').locator('circle')).toHaveCount(24);
  await expect(chart(page, '24-hour PSI').locator('circle')).toHaveCount(24);
  await expect(phone.text('134 at 3 pm')).toBeVisible();
  await chart(page, '1-hour PM2.5').locator('circle').nth(22).click();
  await expect(phone.text('164 at 2 pm')).toBeVisible();
  await phone.picture('trends');
});

test('a missing hour breaks the line, and is not drawn as 0', async ({ page, phone, publish }) => {
  await publish((_, hour) => ({ pm25: hour === at('09:00') ? -1 : 160, psi: 90 }));
  await phone.open();
  await phone.tap('East 160 High');
  const pm25 = chart(page, '1-hour PM2.5');
  await expect(pm25).toHaveAccessibleName(/23 hourly readings\. Lowest 160/);
  await expect(pm25.locator('path')).toHaveAttribute('d', /^M[^M]+M[^M]+$/);
  await expect(phone.text('East: PM2.5 is steady.')).toBeVisible();
});

test('one reading is not enough for a chart', async ({ phone, publish }) => {
  await publish((_, hour) => (hour === at('15:00') ? { pm25: 20, psi: 40 } : undefined));
  await phone.open();
  await phone.tap('Trends');
  await expect(phone.heading('Not enough data yet')).toBeVisible();
});

test.describe('on London time', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('the charts keep to Singapore time, and say so', async ({ page, phone, publish }) => {
    await publish({ pm25: 20 });
    await phone.open();
    await phone.tap('Trends');
    await expect(phone.text('20 at 3 pm SGT')).toBeVisible();
    await expect(chart(page, '1-hour PM2.5')).toContainText('7 pm3 am11 am');
    await expect(phone.text('Times are in Singapore time.')).toBeVisible();
  });
});

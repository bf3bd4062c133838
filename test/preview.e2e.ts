import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { expect, test as base } from '@playwright/test';
import { createThrowAwayDatabase } from '../dev/database';

const test = base.extend({
  /** What `npm run dev` runs, on a free port and a database of its own. */
  dev: async ({}, use) => {
    const database = await createThrowAwayDatabase();
    const env = { ...process.env, DATABASE_URL: database.url, PORT: '0', HOST: '', AGENCY_URL: '' };
    const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit');
    let url;
    for await (const line of createInterface(child.stdout)) if ((url = /http:\S+/.exec(line)?.[0])) break;
    await use(url);
    child.kill('SIGINT');
    const [code] = await exit;
    await database.drop();
    expect(code).toBe(0);
  },
});

test.describe.configure({ timeout: 600_000 });
test.use({ viewport: { width: 1300, height: 900 } });

test('the preview page drives the app, its alerts, its widgets and its mail', async ({
  dev,
  page,
  request,
}) => {
  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  const app = page.frameLocator('iframe');
  const tap = (name) => app.getByRole('button', { name }).click({ timeout: 60_000 });
  const press = (name) => page.getByRole('button', { name }).click();
  const gauge = app.getByRole('img', { name: '1-hour PM2.5 is' });

  await page.goto(dev);
  await expect(page.getByText("Not today's air")).toBeVisible();
  for (const name of ['Continue', 'I understand', 'Bishan']) await tap(name);
  await expect(gauge).toBeVisible();
  await press('Clear day');
  await expect(app.getByText('Good to go outside')).toBeVisible({ timeout: 60_000 });

  await page.getByLabel('Time in Singapore').fill('2099-01-10T10:10');
  await press('Set clock');
  await app.getByRole('tab', { name: 'Alerts' }).click();
  await app.getByRole('switch').click();
  await press('Set PM2.5');
  await press('Central: PM2.5 is Elevated');
  await expect(gauge).toHaveText('60');
  await expect(page.getByRole('img', { name: /^Central\. Elevated.* 60 / })).toHaveCount(6);

  if (process.env.PICTURES) await page.screenshot({ path: 'test-results/tour/preview.png', scale: 'css' });

  await tap('Settings');
  await tap('Account');
  await app.getByRole('textbox').fill('mum@example.com');
  await tap('Send me a code');
  await expect(page.getByRole('region', { name: 'Inbox' })).toContainText(/mum@example\.com.*\d{4} ?\d{4}/s);
  // react-content-loader passes a phone-only prop to the DOM, which React reports in development.
  expect(errors.filter((error) => !error.includes('collapsable'))).toEqual([]);

  await press('Dark');
  await expect(app.getByRole('tablist')).toHaveCSS('background-color', 'rgb(26, 43, 49)', {
    timeout: 60_000,
  });
  await press('Failing');
  await expect(app.getByText("Couldn't refresh air data")).toBeVisible();
  const underAnotherName = await request.get(`${dev}/dev/state`, { headers: { Host: 'elsewhere.example' } });
  expect(underAnotherName.status()).toBe(403);
});

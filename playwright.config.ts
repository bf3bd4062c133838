import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/chromium';

export default defineConfig({
  testMatch: '**/*.e2e.ts',
  globalSetup: './test/support/bundle.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: process.env.PICTURES ? 2 : 1,
    locale: 'en-SG',
    timezoneId: 'Asia/Singapore',
    actionTimeout: 15_000,
  },
});

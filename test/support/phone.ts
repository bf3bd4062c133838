import { join } from 'node:path';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { newestCode } from '../server/support/client';

/** The app in one browser profile, with what a person and their phone's system can do to it. */
export class Phone {
  crashes = [];

  static async on(page, site, backend) {
    const phone = Object.assign(new Phone(), { page, site, backend });
    page.on('pageerror', (error) => phone.crashes.push(error.message));
    await page.addInitScript(() => {
      // Hermes lacks these, so the app must not need them.
      delete Intl.RelativeTimeFormat;
      delete Intl.PluralRules;
      delete Crypto.prototype.getRandomValues;
      window.open = () => null;
    });
    return phone;
  }

  /** A fresh install, or a relaunch after a force-quit. */
  async launch({ text = 1 } = {}) {
    await this.page.goto(`${this.site.url}/app?text=${text}`);
  }

  /** Launches on a phone that has been through onboarding. */
  async open({ regionId = 'central', language = 'en', text = 1, records = {} } = {}) {
    await this.page.goto(`${this.site.url}/dev/fonts.css`);
    await this.store({
      'settings/area': { areaMode: 'gps', regionId },
      'settings/language': { language },
      ...records,
    });
    await this.launch({ text });
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  /** Writes records into the local store behind the app's back. A string is written as it is. */
  store(records) {
    return this.page.evaluate((entries) => {
      for (const [key, value] of entries) {
        localStorage.setItem(`kiteday\\${key}`, typeof value === 'string' ? value : JSON.stringify(value));
      }
    }, Object.entries(records));
  }

  button = (name) => this.page.getByRole('button', { name, exact: typeof name === 'string' });
  heading = (name) => this.page.getByRole('heading', { name, exact: typeof name === 'string' });
  /** Text on the screen in front, leaving out the screens that are mounted behind it. */
  text = (text) => this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  alert = (text) => this.page.getByRole('alert').filter({ hasText: text });
  gauge = () => this.page.getByRole('img', { name: /^(1-hour PM2\.5 is|No recent reading)/ });
  cards = () => this.page.getByRole('article');

  tap = (name) => this.button(name).click();
  tab = (name) => this.page.getByRole('tab', { name }).click();
  search = (text) => this.page.getByRole('searchbox').fill(text);

  /** What the stand-in system holds: `tray`, `rung`, `glance` or `handedOver`. */
  desk = (key) => this.page.evaluate((name) => JSON.parse(localStorage.getItem(`desk/${name}`)), key);
  followLink = (url) => this.page.evaluate((link) => window.phone.followLink(link), url);
  foreground = () => this.page.evaluate((offset) => window.phone.wake(offset), this.backend.clock.offset());
  runBackground = () => this.page.evaluate(() => window.phone.runBackground());

  mailedCode = () => newestCode(this.backend.inbox, this.backend.inbox.messages().at(-1).to);

  async askForCode(email) {
    await this.tab('Air');
    await this.tap('Settings');
    await this.tap(/^Account/);
    await this.page.getByLabel('E-mail address').fill(email);
    await this.tap('Send me a code');
  }

  async signIn(email) {
    // The server sends an address one code a minute.
    this.backend.clock.set(this.backend.clock.now() + 61_000);
    await this.askForCode(email);
    await expect(this.heading('Check your e-mail')).toBeVisible();
    await this.page.getByLabel('8-digit code').fill(this.mailedCode());
    await expect(this.text('Synced just now')).toBeVisible();
  }

  /** Rewrites the screen's picture beside its test, when run by `npm run pictures`. */
  async picture(name) {
    if (!process.env.PICTURES) return;
    await this.page.evaluate(() => document.fonts.ready);
    // Pictures and the lower cards are drawn a moment after the words.
    await this.page.waitForTimeout(1000);
    const shot = await this.page.screenshot({ animations: 'disabled' });
    await sharp(shot)
      .png({ palette: true })
      .toFile(join(__dirname, `../../src/screens/${name}.png`));
  }
}

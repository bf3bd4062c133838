import { test as base, expect } from '@playwright/test';
import { serveWebBundle } from '../../dev/webBundle';
import { startTestBackend } from './backend';
import { at } from './fixtures';
import { Phone } from './phone';

export { at, expect };

export const test = base.extend({
  /** The real server on a database of its own, at twenty past three. */
  backend: async ({}, use) => {
    const backend = await startTestBackend();
    backend.clock.set(at('15:20'));
    await use(backend);
    await backend.close();
  },

  /** Has the agency publish the same values everywhere, or what a function of region and hour gives. */
  publish: async ({ backend }, use) => {
    await use(async (air) => {
      backend.agency.fill(typeof air === 'function' ? air : () => ({ psi: 48, ...air }));
      await backend.poll();
    });
  },

  site: async ({ backend }, use) => {
    const site = await serveWebBundle(backend, 'app');
    await use(site);
    await site.app.close();
  },

  phone: async ({ page, site, backend }, use) => {
    const phone = await Phone.on(page, site, backend);
    await use(phone);
    expect(phone.crashes).toEqual([]);
  },

  /** A second browser profile. */
  otherPhone: async ({ browser, site, backend }, use) => {
    const context = await browser.newContext();
    await use(await Phone.on(await context.newPage(), site, backend));
    await context.close();
  },
});

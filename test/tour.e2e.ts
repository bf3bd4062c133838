import AxeBuilder from '@axe-core/playwright';
import catalogue from '../assets/venues.json';
import { loadSampleExtras } from '../dev/samples';
import { SCENARIOS } from '../dev/scenarios';
import { LANGUAGES } from '../src/types/language';
import { inLanguage, translator } from '../src/utils/translate';
import { at, expect, test } from './support/browser';
import { layoutFaults } from './support/layout';

const PHONES = [
  { width: 390, height: 844, text: 1, scheme: 'light' },
  { width: 320, height: 640, text: 1, scheme: 'dark' },
  { width: 320, height: 640, text: 2, scheme: 'light' },
];

/** Goes through the whole app as a new user would, and calls `inspect` at every screen and state. */
async function tour({ backend, page, phone, publish, site }, language, inspect) {
  const t = translator(language);
  const tap = (key, values) =>
    page
      .getByRole('button', { name: t(key, values) })
      .first()
      .click();
  const see = async (key, name, values) => {
    await expect(phone.text(t(key, values)).first()).toBeVisible();
    await inspect(name);
  };
  const library = inLanguage(catalogue.venues.find(({ id }) => id === 'bishan-library').names, language);

  await page.getByRole('radio').nth(LANGUAGES.indexOf(language)).click();
  await see('onboarding.promise', 'welcome');
  await tap('common.continue');
  await see('onboarding.notice', 'notice');
  await tap('onboarding.understood');
  await tap('area.useLocation');
  await see('area.rough', 'first-area');
  await tap('area.use', { region: t('region.central') });
  await see('verdict.Unknown', 'home-empty');
  await tap('home.trends');
  await see('trends.notEnough', 'trends-empty');
  await tap('common.back');

  await publish(SCENARIOS.clear.source());
  await phone.foreground();
  await see('verdict.Normal', 'home-clear');
  await publish(SCENARIOS.severe.source(backend.clock.now()));
  await phone.foreground();
  await see('verdict.VeryHigh', 'home-severe');
  await tap('home.trends');
  await see('trends.hint', 'trends');
  await tap('common.back');

  await phone.tab(t('tabs.Favourites'));
  await see('favourites.empty', 'favourites-empty');
  await tap('favourites.browse');
  await tap('favourites.save', { name: library });
  await see('filter.openNow', 'places');
  await phone.tap(t('filter.cost'));
  await see('common.done', 'filter');
  await tap('common.done');
  await phone.search('zzzzqq');
  await see('places.none', 'places-empty');
  await phone.followLink('kiteday://venue/bishan-ang-mo-kio-park');
  await see('venue.photo', 'venue', { n: 1, total: 3, credit: 'Sample' });
  await phone.followLink('kiteday://venue/long-gone');
  await see('venue.unlistedBody', 'venue-gone');
  await phone.followLink('kiteday://home');
  await phone.tab(t('tabs.Favourites'));
  await see('favourites.title', 'favourites');

  await phone.tab(t('tabs.Alerts'));
  await page.getByRole('switch').click();
  await see('alerts.worsened', 'alerts', { region: t('region.central'), band: t('band.VeryHigh') });

  await phone.tab(t('tabs.Home'));
  await phone.tap(t('settings.title'));
  await see('settings.goodToKnow', 'settings');
  for (const info of ['disclaimer', 'privacy', 'sources', 'about']) {
    await tap(`${info}.title`);
    await see(`${info}.title`, info);
    await tap('common.back');
  }
  await tap('settings.area');
  await phone.search('zzzzqq');
  await see('area.noTown', 'area-picker');
  await tap('common.back');

  await tap('account.title');
  await tap('account.sendCode');
  await see('account.badEmail', 'account-email');
  await page.getByRole('textbox').fill('a.parent.with.a.long.address@example.com');
  await tap('account.sendCode');
  await see('account.checkMail', 'account-code');
  await page.getByRole('textbox').fill(phone.mailedCode());
  await see('account.synced', 'account', { ago: t('ago.now') });
  await tap('account.signOut');
  await see('account.signOutBody', 'sign-out');
  await tap('common.close');
  await tap('account.delete');
  await see('account.deleteBody', 'delete');
  await tap('common.cancel');

  await phone.followLink('kiteday://home');
  site.network = 'failing';
  backend.clock.set(at('17:20'));
  await phone.foreground();
  await see('air.refreshFailed', 'home-offline');
}

for (const language of LANGUAGES) {
  for (const { text, scheme, ...viewport } of PHONES) {
    test(`every screen holds up in ${language}, ${scheme}, ${viewport.width} wide, at ${text}00% text`, async ({
      backend,
      context,
      page,
      phone,
      publish,
      site,
    }, { outputDir }) => {
      test.slow();
      await loadSampleExtras(backend.db, backend.clock.now());
      await context.grantPermissions(['geolocation']);
      await context.setGeolocation({ latitude: 1.3508, longitude: 103.8482 });
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme: scheme });
      await phone.launch({ text });

      await tour({ backend, page, phone, publish, site }, language, async (name) => {
        await page.evaluate(() => document.fonts.ready);
        // A sheet becomes a dialog when it has finished fading in.
        await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
        expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
        // Roles and colours do not change with the language or the text size.
        if (language === 'en' && text === 1) {
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const found = violations.flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
          );
          expect.soft(found, name).toEqual([]);
        }
        if (process.env.PICTURES) {
          await page.setViewportSize({ ...viewport, height: 1400 });
          await page.evaluate(() => document.querySelectorAll('div').forEach((box) => (box.scrollTop = 0)));
          await page.screenshot({
            path: `${outputDir}/../tour/${language}-${viewport.width}-${text}/${name}.png`,
            scale: 'css',
          });
          await page.setViewportSize(viewport);
        }
      });
    });
  }
}

import { expect, test } from '../../test/support/browser';

const EMAIL = 'mum@example.com';
const MINUTE = 60_000;
const codeField = (phone) => phone.page.getByLabel('8-digit code');

async function save(phone, ...names) {
  await phone.followLink('kiteday://home');
  await phone.tab('Places');
  for (const name of names) await phone.tap(`Save ${name}`);
}

async function openFavourites(phone) {
  await phone.followLink('kiteday://home');
  await phone.tab('Favourites');
}

test("two favourites saved as a guest join the account's one", async ({ otherPhone, phone }) => {
  await otherPhone.open();
  await save(otherPhone, 'Amazonia');
  await otherPhone.signIn(EMAIL);

  await phone.open();
  await save(phone, 'Bishan Library', 'Toa Payoh Library');
  await phone.signIn(' Mum@Example.com ');
  await phone.picture('account');
  await openFavourites(phone);
  await expect(phone.cards()).toHaveCount(3);

  await openFavourites(otherPhone);
  await otherPhone.foreground();
  await expect(otherPhone.cards()).toHaveCount(3);
});

test('each way that a code can fail has its own message', async ({ backend, phone, site }) => {
  const wait = async (minutes) => {
    backend.clock.set(backend.clock.now() + minutes * MINUTE);
    await phone.foreground();
  };
  await phone.open();
  backend.inbox.setDown(true);
  await phone.askForCode(EMAIL);
  await expect(phone.alert("We couldn't send the e-mail")).toBeVisible();
  backend.inbox.setDown(false);
  await phone.tap('Send me a code');
  await expect(phone.button(/^Send a new code in [01]:\d\d/)).toBeDisabled();

  const wrong = phone.mailedCode().startsWith('0') ? '11111111' : '00000000';
  await codeField(phone).fill(wrong);
  for (let guess = 1; guess < 5; guess++) {
    await expect(phone.alert("That code isn't right")).toBeVisible();
    await phone.tap('Sign in');
  }
  await expect(phone.alert('Too many tries')).toBeVisible();

  await wait(1);
  await phone.tap('Send a new code');
  await expect(phone.text('Use the newest e-mail')).toBeVisible();
  await wait(11);
  await codeField(phone).fill(phone.mailedCode());
  await expect(phone.alert('That code has expired')).toBeVisible();

  site.network = 'portal';
  await phone.tap('Sign in');
  await expect(phone.alert('No connection')).toBeVisible();
});

test('a code pasted with spaces works, even when the app was closed to read it', async ({ phone }) => {
  await phone.open();
  await phone.askForCode(EMAIL);
  await expect(phone.heading('Check your e-mail')).toBeVisible();
  await phone.launch();
  await phone.tap('Settings');
  await phone.tap(/^Account/);
  await codeField(phone).fill(` ${[...phone.mailedCode()].join(' ')} `);
  await expect(phone.heading('Signed in')).toBeVisible();
});

test('a change made offline waits, survives a restart, and then reaches the account', async ({
  otherPhone,
  page,
  phone,
  site,
}) => {
  await phone.open();
  await phone.signIn(EMAIL);
  site.network = 'failing';
  await save(phone, 'Bishan Library');
  await phone.launch();
  await phone.tap('Settings');
  await phone.tap(/^Account/);
  await expect(phone.text('Waiting for a connection')).toBeVisible();
  site.network = 'working';
  await expect(phone.text('Synced just now')).toBeVisible({ timeout: 30_000 });

  await otherPhone.open();
  await otherPhone.signIn(EMAIL);
  await openFavourites(otherPhone);
  await expect(otherPhone.cards()).toHaveText([/^Bishan Library/]);

  const stored = await page.evaluate(() => ({ ...localStorage }));
  const { token } = JSON.parse(stored['kiteday-tokens\\session']);
  expect(Object.keys(stored).filter((key) => stored[key].includes(token))).toEqual([
    'kiteday-tokens\\session',
  ]);
});

for (const [choice, kept] of [
  ['Sign out and keep a copy', 1],
  ['Sign out without a copy', 0],
]) {
  test(`"${choice}" leaves ${kept} on the phone`, async ({ phone }) => {
    await phone.open();
    await save(phone, 'Bishan Library');
    await phone.signIn(EMAIL);
    await phone.tap('Sign out');
    await phone.tap(choice);
    await expect(phone.button('Send me a code')).toBeVisible();
    await openFavourites(phone);
    await expect(phone.heading('Favourites')).toBeVisible();
    await expect(phone.cards()).toHaveCount(kept);
  });
}

test("deleting the account removes the server's rows, and the phone keeps its favourites and alerts", async ({
  backend,
  page,
  phone,
  publish,
}) => {
  await phone.open();
  await save(phone, 'Bishan Library');
  await phone.tab('Alerts');
  await page.getByRole('switch').click();
  await phone.signIn(EMAIL);
  await phone.tap('Delete account');
  await phone.tap('Delete for good');
  await expect(phone.button('Send me a code')).toBeVisible();
  expect(await backend.db.selectFrom('users').selectAll().execute()).toEqual([]);

  await openFavourites(phone);
  await expect(phone.cards()).toHaveText([/^Bishan Library/]);
  await publish({ pm25: 90 });
  await phone.runBackground();
  expect(await phone.desk('rung')).toHaveLength(1);
});

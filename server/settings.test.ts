import { readSettings } from './settings';

const required = {
  DATABASE_URL: 'postgres://kiteday@db.invalid/kiteday',
  SMTP_URL: 'smtps://kiteday:hunter2@mail.invalid',
  MAIL_FROM: 'Kiteday <hello@kiteday.invalid>',
  AUTH_SECRET: 'x'.repeat(32),
};

test('has safe defaults, for blank variables too', () => {
  expect(readSettings({ ...required, PORT: '', AGENCY_API_KEY: ' ' })).toEqual({
    ...required,
    HOST: '127.0.0.1',
    PORT: 3000,
    AGENCY_URL: 'https://api-open.data.gov.sg/v2/real-time/api',
    AGENCY_POLL_SECONDS: 60,
    TRUST_PROXY: false,
  });
});

test('names every missing setting at once', () => {
  expect(() => readSettings({})).toThrow(
    /DATABASE_URL is required.*\nSMTP_URL .*\nMAIL_FROM .*\nAUTH_SECRET /,
  );
});

test.each([
  ['DATABASE_URL', 'mysql://root:hunter2@db.invalid'],
  ['SMTP_URL', 'mail.invalid:587'],
  ['MAIL_FROM', 'nobody'],
  ['AUTH_SECRET', 'hunter2'],
  ['PORT', '70000'],
  ['PORT', 'http'],
  ['AGENCY_URL', 'agency.invalid'],
  ['AGENCY_API_KEY', 'two words'],
  ['AGENCY_POLL_SECONDS', '-5'],
  ['TRUST_PROXY', 'my-proxy'],
])('refuses %s=%s by name, without quoting it', (name, value) => {
  const read = () => readSettings({ ...required, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} .*must`));
  expect(read).not.toThrow(value);
});

test.each([
  ['false', false],
  ['0', false],
  ['true', true],
  ['loopback, 10.0.0.0/8\r', 'loopback, 10.0.0.0/8'],
])('reads TRUST_PROXY=%j as %j', (given, read) => {
  expect(readSettings({ ...required, TRUST_PROXY: given }).TRUST_PROXY).toBe(read);
});

import { once } from 'node:events';
import { sql } from 'kysely';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../../server/auth/mailer';
import { LANGUAGES } from '../../src/types/language';
import { DEFAULT_SETTINGS } from '../../src/utils/settings';
import { DAY, HOUR, MINUTE, SECOND } from '../../src/utils/time';
import { call, eventually, newEmail, newestCode, signIn } from './support/client';
import { favourite, iso, times } from './support/fixtures';
import { useBackend } from './support/useBackend';

const backend = useBackend();
let email;
beforeEach(() => void (email = newEmail()));

const request = (server = backend) => call(server, 'POST /auth/code', { body: { email } });
const verify = (code, server = backend) => call(server, 'POST /auth/verify', { body: { email, code } });
const outcome = async (...args) => (await verify(...args)).body.error ?? 'signed in';
const wrong = (code) => String((Number(code) + 1) % 1e8).padStart(8, '0');
const retryAfter = async (server) => (await request(server)).headers.get('retry-after');
const sessionStatus = async (session) => (await call(backend, 'GET /sync/favourites', session)).status;

async function getCode() {
  expect((await request()).status).toBe(204);
  return newestCode(backend.inbox, email);
}

/** Every row of every table, with binary columns readable. */
function everyRow() {
  return backend.db.transaction().execute(async (trx) => {
    await sql`set local bytea_output = escape`.execute(trx);
    const found = [];
    for (const { name } of await trx.introspection.getTables()) {
      found.push(
        ...(await sql`select t::text from ${sql.table(name)} t`.execute(trx)).rows.map(({ t }) => t),
      );
    }
    return found.sort();
  });
}

describe('signing in', () => {
  test('a code from the inbox creates the account, and later finds it again', async () => {
    const first = await signIn(backend, email);
    expect(first.user).toEqual({ id: expect.any(String), email, createdAt: iso(backend.clock.now()) });
    expect(Buffer.from(first.token, 'base64url')).toHaveLength(32);
    backend.clock.advance(MINUTE);
    const { body: second } = await verify(await getCode());
    expect(second.user).toEqual(first.user);
    expect(second.token).not.toBe(first.token);
  });

  test("the e-mail is in the user's language, as text and as HTML", async () => {
    for (const language of LANGUAGES)
      await call(backend, 'POST /auth/code', { body: { email: newEmail(), language } });
    const mails = backend.inbox.messages().slice(-4);
    [/code/, /验证码/, /kod/i, /குறியீ/].forEach((word, index) => {
      const { to, subject, text, html } = mails[index];
      expect([subject, text, html]).toEqual(Array(3).fill(expect.stringMatching(word)));
      expect(html).toContain(`lang="${LANGUAGES[index]}"`);
      expect(html).toContain(newestCode(backend.inbox, to));
      expect(text).toMatch(/ 10 /);
    });
  });

  test('an address and a code work as people type and paste them', async () => {
    await call(backend, 'POST /auth/code', { body: { email: ` ${email.toUpperCase()}\n` } });
    const code = newestCode(backend.inbox, email);
    expect((await verify(` ${code.slice(0, 4)} ${code.slice(4)} `)).body.user.email).toBe(email);
  });

  test.each(['a@example.org\r\nBcc: b@example.org', 'a@example.org, b@example.org', 'a@b', ''])(
    '%j is refused, and nothing is sent',
    async (typed) => {
      const sent = backend.inbox.messages().length;
      email = typed;
      expect(await request()).toMatchObject({
        status: 400,
        body: { message: 'email: must be an e-mail address' },
      });
      expect(backend.inbox.messages()).toHaveLength(sent);
    },
  );
});

describe('a code', () => {
  test('sent twice at once gives one token', async () => {
    const [code, second] = await Promise.all([getCode(), backend.another()]);
    const outcomes = await Promise.all([outcome(code), outcome(code, second), outcome(code)]);
    expect(outcomes.sort()).toEqual(['expired_code', 'expired_code', 'signed in']);
  });

  test.each([
    [10 * MINUTE, 'signed in'],
    [10 * MINUTE + 1, 'expired_code'],
  ])('after %i ms gives: %s', async (age, expected) => {
    const code = await getCode();
    backend.clock.advance(age);
    expect(await outcome(code)).toBe(expected);
  });

  test('is ended by a new one, for good', async () => {
    const old = await getCode();
    backend.clock.advance(MINUTE);
    const code = await getCode();
    expect([await outcome(old), await outcome(code), await outcome(old)]).toEqual([
      'wrong_code',
      'signed in',
      'expired_code',
    ]);
  });

  test('works for its own address only', async () => {
    const code = await getCode();
    email = newEmail();
    expect(await verify(code)).toMatchObject({ status: 401, body: { error: 'expired_code' } });
    await getCode();
    expect(await verify(code)).toMatchObject({ status: 401, body: { error: 'wrong_code' } });
  });

  test('may be right at the fifth guess', async () => {
    const code = await getCode();
    await Promise.all(times(4, () => verify(wrong(code))));
    expect(await outcome(code)).toBe('signed in');
  });

  test('is used up by twenty wrong guesses at once, across two processes and a restart', async () => {
    const [code, second] = await Promise.all([getCode(), backend.another()]);
    const outcomes = await Promise.all(
      times(20, (index) => outcome(wrong(code), index % 2 ? second : backend)),
    );
    expect(outcomes.sort()).toEqual([...Array(16).fill('too_many_tries'), ...Array(4).fill('wrong_code')]);
    await backend.restart();
    expect(await outcome(code)).toBe('too_many_tries');

    backend.clock.advance(MINUTE);
    expect(await outcome(await getCode())).toBe('signed in');
  });
});

describe('the allowance of an address', () => {
  test('is one e-mail a minute, across two processes and a restart', async () => {
    const second = await backend.another();
    const answers = await Promise.all(times(10, (index) => request(index % 2 ? second : backend)));
    expect(answers.map(({ status }) => status).sort()).toEqual([204, ...Array(9).fill(429)]);
    expect(
      [backend, second].flatMap(({ inbox }) => inbox.messages()).filter(({ to }) => to === email),
    ).toHaveLength(1);

    await backend.restart();
    backend.clock.advance(17.5 * SECOND);
    expect([await retryAfter(backend), await retryAfter(second)]).toEqual(['43', '43']);
  });

  test('is five an hour, and Retry-After says when the next may go', async () => {
    for (let sent = 0; sent < 5; sent++) {
      await verify(await getCode());
      backend.clock.advance(MINUTE);
    }
    await backend.restart();
    expect(await retryAfter()).toBe(String(55 * 60));
    backend.clock.advance(55 * MINUTE - 1);
    expect(await retryAfter()).toBe('1');
    backend.clock.advance(1);
    expect((await request()).status).toBe(204);
  });

  test('is not blocked by a clock that was set back', async () => {
    await getCode();
    backend.clock.advance(-DAY);
    expect(await outcome(await getCode())).toBe('signed in');
  });

  test('is not used by a failed send, which leaves the earlier code valid', async () => {
    const code = await getCode();
    backend.clock.advance(MINUTE);
    backend.inbox.setDown(true);
    for (let tries = 0; tries < 5; tries++) {
      expect(await request()).toMatchObject({ status: 503, body: { error: 'mail_unavailable' } });
    }
    expect(await outcome(code)).toBe('signed in');
    backend.inbox.setDown(false);
    expect(await outcome(await getCode())).toBe('signed in');
  });
});

describe('a session', () => {
  async function twoPhones() {
    const first = await signIn(backend, email);
    backend.clock.advance(MINUTE);
    return [first, await signIn(backend, email)];
  }

  test("ends at sign-out, and the other phone's goes on", async () => {
    const [first, second] = await twoPhones();
    expect((await call(backend, 'POST /auth/sign-out', first)).status).toBe(204);
    expect([await sessionStatus(first), await sessionStatus(second)]).toEqual([401, 200]);
  });

  test('lapses after 180 idle days, and is then removed with the old codes', async () => {
    const [idle, active] = await twoPhones();
    backend.clock.advance(179 * DAY);
    await sessionStatus(active);
    backend.clock.advance(DAY + HOUR);
    expect([await sessionStatus(idle), await sessionStatus(active)]).toEqual([401, 200]);

    await backend.restart();
    const rows = (table) => backend.db.selectFrom(table).selectAll().execute();
    await eventually(async () => expect(await rows('sessions')).toHaveLength(1));
    expect(await rows('sign_in_codes')).toEqual([]);
    expect(await sessionStatus(active)).toBe(200);
  });

  test("deleting the account ends every session, and removes the user's rows and no others", async () => {
    await signIn(backend);
    const before = await everyRow();
    const [first, second] = await twoPhones();
    await call(backend, 'PUT /sync/favourites', { ...first, body: [favourite('zoo')] });
    await call(backend, 'PUT /sync/settings', { ...first, body: { ...DEFAULT_SETTINGS, language: 'ta' } });

    expect((await call(backend, 'DELETE /account', first)).status).toBe(204);
    expect(await everyRow()).toEqual(before);
    expect([await sessionStatus(first), await sessionStatus(second)]).toEqual([401, 401]);
  });
});

describe('secrets', () => {
  test('the database holds no code or token, and no address until it has signed in', async () => {
    const code = await getCode();
    expect((await everyRow()).join()).not.toMatch(new RegExp(`${code}|${email}`));
    const [session, device] = [await verify(code), await call(backend, 'POST /devices')];
    expect((await everyRow()).join()).not.toMatch(new RegExp(`${session.body.token}|${device.body.token}`));
  });

  test('the log holds no code, token or address', async () => {
    backend.inbox.setDown(true);
    await request();
    backend.inbox.setDown(false);
    const code = await getCode();
    await Promise.all([request(), verify(wrong(code)), verify(`${code}!`)]);
    await call(backend, 'POST /auth/verify', { raw: `{"email":"${email}" "code":"${code}"}` });
    const { token } = (await verify(code)).body;
    await call(backend, `GET /${email}?token=${token}`, { token });
    await call(backend, 'DELETE /account', { token });

    const log = backend.logs().join();
    expect(log).toContain('could not send a sign-in code');
    expect(log).not.toMatch(new RegExp(`example\\.org|\\b${code}\\b|${token}`));
  });

  test("a mail server's refusal is passed on without the address that it quotes", async () => {
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: ({ address }, _session, done) => done(new Error(`${address} is unknown`)),
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const mailer = createSmtpMailer({
      url: `smtp://127.0.0.1:${smtp.server.address().port}`,
      from: 'a@kiteday.invalid',
    });
    const error = await mailer
      .send({ to: email, subject: '', text: '', html: '' })
      .catch((refusal) => refusal);
    await new Promise((closed) => smtp.close(closed));
    expect(error.stack).toContain('"responseCode":550');
    expect(error.stack).not.toContain(email);
  });
});

import closeWithGrace from 'close-with-grace';
import { SECOND } from '../src/utils/time';
import { createServer } from './app';
import { createSmtpMailer } from './auth/mailer';
import { openDatabase } from './db/database';
import { createAgency, RATE_WINDOW } from './readings/agency';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const pollEveryMs = settings.AGENCY_POLL_SECONDS * SECOND;
  const mailer = createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM });
  const db = await openDatabase(settings.DATABASE_URL);

  const { app } = await createServer({
    db,
    mailer,
    agency: createAgency({
      url: settings.AGENCY_URL,
      apiKey: settings.AGENCY_API_KEY,
      // Polling faster than the keyless limit allows says that the key, or the mirror, has a higher one.
      rateWindowMs: Math.min(RATE_WINDOW, pollEveryMs),
    }),
    clock: Date,
    pollEveryMs,
    authSecret: settings.AUTH_SECRET,
    trustProxy: settings.TRUST_PROXY,
    logStream: process.stdout,
  });

  closeWithGrace({ delay: 20 * SECOND, logger: app.log }, async ({ signal, err }) => {
    app.log[err ? 'fatal' : 'info']({ signal, err }, 'closing');
    await app.close();
    mailer.close();
    await db.destroy();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

main().catch((error: Error) => {
  console.error(`Kiteday's server could not start:\n${error.message}`);
  process.exit(1);
});

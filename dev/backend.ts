import { randomBytes } from 'node:crypto';
import { createServer, type Server, type ServerOptions } from '../server/app';
import { createSmtpMailer } from '../server/auth/mailer';
import { openDatabase, type Database } from '../server/db/database';
import { createAgency } from '../server/readings/agency';
import type { Clock } from '../src/types/clock';
import { startAgency, type StandInAgency } from './agency';
import type { DevClock } from './clock';
import { startInbox, type Inbox } from './inbox';

/** Shared by the backends of one process, as the servers behind one address would share it. */
const AUTH_SECRET = randomBytes(32).toString('hex');
const PINO_WARN = 40;

export interface BackendOptions<C extends Clock = DevClock> extends Partial<
  Pick<ServerOptions, 'catalogue' | 'logStream' | 'requestsPerIpPerMinute'>
> {
  databaseUrl: string;
  clock: C;
  /** A real feed to read. The stand-in is then never called. */
  agencyUrl?: string;
  agencyApiKey?: string;
}

export interface Backend<C extends Clock = DevClock> {
  url: string;
  databaseUrl: string;
  db: Database;
  clock: C;
  agency: StandInAgency;
  inbox: Inbox;
  /** Reads the feeds now, and resolves when the result, and any published catalogue, is being served. */
  poll(): Promise<void>;
  /** Forgets every reading, then fills the last day again. */
  reloadReadings(): Promise<void>;
  /** Starts a new server on the same port and database. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

function printProblems(line: string): void {
  const { level, msg, err } = JSON.parse(line) as { level: number; msg: string; err?: Error };
  if (level >= PINO_WARN && err) console.warn(`Server: ${msg}: ${err.message}`);
}

/** The real server on a free loopback port, with a stand-in agency and a local inbox. */
export async function startBackend<C extends Clock>(options: BackendOptions<C>): Promise<Backend<C>> {
  const { databaseUrl, clock, agencyUrl, agencyApiKey, ...overrides } = options;
  const db = await openDatabase(databaseUrl);
  const [agency, inbox] = await Promise.all([startAgency(clock), startInbox()]);

  const serverOptions: ServerOptions = {
    db,
    clock,
    agency: createAgency(
      agencyUrl
        ? { url: agencyUrl, apiKey: agencyApiKey }
        : { url: agency.url, rateWindowMs: 0, backOffMs: 0 },
    ),
    mailer: createSmtpMailer({ url: inbox.url, from: 'Kiteday <hello@kiteday.invalid>' }),
    authSecret: AUTH_SECRET,
    logStream: { write: printProblems },
    // Every phone here shares the loopback address, and a test lives through days in a second.
    requestsPerIpPerMinute: 1_000_000,
    ...overrides,
  };

  let server: Server;
  async function listen(port: number): Promise<string> {
    server = await createServer(serverOptions);
    return server.app.listen({ host: '127.0.0.1', port });
  }

  async function stop(): Promise<void> {
    // A browser opens connections ahead of need, and draining would wait for those.
    const { app } = server;
    const impatience = setInterval(() => app.server.closeAllConnections(), 250);
    await app.close();
    clearInterval(impatience);
  }

  async function poll(): Promise<void> {
    await server.poller.run();
    await server.refresh();
  }

  const idle = (): Promise<void> => server.poller.idle();

  const url = await listen(0);
  // The first poll ends before anyone can give the stand-in data, so readings appear only when asked for.
  if (!agencyUrl) await idle();

  return {
    url,
    databaseUrl,
    db,
    clock,
    agency,
    inbox,
    poll,
    async reloadReadings() {
      await idle();
      await db.deleteFrom('measurements').execute();
      await server.poller.run();
      await db
        .updateTable('measurements_revision')
        .set((row) => ({ revision: row('revision', '+', 1) }))
        .execute();
      await server.refresh();
    },
    async restart() {
      await stop();
      await listen(Number(new URL(url).port));
    },
    async close() {
      await stop();
      await Promise.all([db.destroy(), agency.close(), inbox.close()]);
    },
  };
}

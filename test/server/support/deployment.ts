import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { startAgency, type StandInAgency } from '../../../dev/agency';
import { createThrowAwayDatabase, type ThrowAwayDatabase } from '../../../dev/database';
import { startInbox, type Inbox } from '../../../dev/inbox';
import { buildServer, START } from '../../../scripts/build-server';

export interface Build {
  folder: string;
  remove(): void;
}

export interface ServerProcess {
  url: string;
  pid: number;
  inbox: Inbox;
  logs(): string;
  /** Resolves with the exit code. */
  stop(signal: NodeJS.Signals): Promise<unknown>;
}

export interface Deployment {
  database: ThrowAwayDatabase;
  agency: StandInAgency;
  /** Starts one more process. Rejects with what it printed, if it ends before it listens. */
  start(settings?: Record<string, string>): Promise<ServerProcess>;
  close(): Promise<void>;
}

/** The production build, in a folder outside the checkout, where there is no node_modules to lean on. */
export function buildOutsideCheckout(): Build {
  const folder = mkdtempSync(path.join(tmpdir(), 'kiteday-dist-'));
  buildServer(folder);
  return { folder, remove: () => rmSync(folder, { recursive: true }) };
}

/** An empty database, a stand-in agency and an inbox, for production processes to share. */
export async function createDeployment({ folder }: Build): Promise<Deployment> {
  const database = await createThrowAwayDatabase();
  const [agency, inbox] = await Promise.all([startAgency(Date), startInbox()]);
  const stops: ServerProcess['stop'][] = [];

  async function start(settings = {}): Promise<ServerProcess> {
    const env = {
      ...process.env,
      DATABASE_URL: database.url,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Kiteday <hello@kiteday.invalid>',
      AUTH_SECRET: 'a secret that only these tests know',
      AGENCY_URL: agency.url,
      HOST: '127.0.0.1',
      PORT: '0',
      ...settings,
    };
    const child = spawn(process.execPath, START.split(' ').slice(1), { cwd: folder, env });
    const ended = once(child, 'close');
    const stop = async (signal: NodeJS.Signals): Promise<unknown> => {
      child.kill(signal);
      return (await ended)[0];
    };
    stops.push(stop);

    const lines: string[] = [];
    child.stderr.on('data', (chunk) => lines.push(String(chunk)));
    const url = await new Promise<string>((resolve, reject) => {
      createInterface(child.stdout).on('line', (line) => {
        lines.push(line);
        const address = /listening at ([^"]+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
      void ended.then(([code]) => reject(new Error(`Exit code ${code}: ${lines.join('\n')}`)));
    });
    return { url, pid: Number(child.pid), inbox, logs: () => lines.join('\n'), stop };
  }

  async function close(): Promise<void> {
    await Promise.all(stops.map((stop) => stop('SIGKILL')));
    await Promise.all([database.drop(), agency.close(), inbox.close()]);
  }

  return { database, agency, start, close };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import proxy from '@fastify/http-proxy';
import type { FastifyInstance } from 'fastify';

export const BUNDLE_URL = '/dev/index.bundle?platform=web&dev=true';

export interface Metro {
  url: string;
  stop(): void;
}

/** Metro's usual port is left free for a phone build's own Metro. */
async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Resolves once Metro has bundled the app, so that the first page load is quick. */
export async function startMetro(): Promise<Metro> {
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--localhost', '--port', `${port}`],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  );
  const stop = (): void => void child.kill();
  process.once('exit', stop);

  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(url + BUNDLE_URL).catch(() => sleep(250));
    if (!response) continue;
    const body = await response.text();
    if (!response.ok) console.error(body);
    return { url, stop };
  }
  throw new Error('Metro stopped before it had bundled the app.');
}

/** Serves the bundle, and the sockets for fast refresh, from the page's own address. */
export async function metroRoutes(app: FastifyInstance, { url }: Metro): Promise<void> {
  await app.register(proxy, {
    upstream: url,
    routes: ['/dev/index.bundle', '/dev/index.map', '/symbolicate', '/hot', '/message'],
    websocket: true,
  });
}

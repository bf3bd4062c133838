import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import files from '@fastify/static';
import type { Backend } from './backend';
import { createSite, type Site } from './site';

const ROOT = join(__dirname, '..');
const OUT = join(ROOT, 'build/web');

/** A release build of an entry for the browser, as build/web/<name>.js. */
export async function buildWebBundle(entry: string, name: string): Promise<void> {
  const options = [
    '--entry-file',
    entry,
    '--platform',
    'web',
    '--dev',
    'false',
    '--bundle-output',
    join(OUT, `${name}.js`),
  ];
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), 'export:embed', ...options], {
    cwd: ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves a built bundle at /app, on a free loopback port. */
export async function serveWebBundle(
  backend: Pick<Backend, 'url' | 'clock'>,
  name: string,
): Promise<Site & { url: string }> {
  const site = await createSite(backend, `/build/${name}.js`);
  await site.app.register(files, { root: OUT, prefix: '/build', decorateReply: false });
  return Object.assign(site, { url: await site.app.listen({ host: '127.0.0.1', port: 0 }) });
}

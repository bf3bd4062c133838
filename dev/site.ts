import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import proxy from '@fastify/http-proxy';
import files from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Backend } from './backend';

const ASSETS = join(__dirname, '../assets');

export const NETWORKS = ['working', 'slow', 'stalled', 'failing', 'portal'] as const;
export type Network = (typeof NETWORKS)[number];

const DELAYS: Partial<Record<Network, number>> = { slow: 3000, stalled: 15_000 };

export interface Site {
  app: FastifyInstance;
  /** What happens to requests between the app and the real server. */
  network: Network;
}

/** A phone finds each font by its file name, so the browser is given the same names. */
function fontFaces(): string {
  return readdirSync(join(ASSETS, 'fonts'))
    .filter((file) => file.endsWith('.ttf'))
    .map((file) => `@font-face { font-family: '${parse(file).name}'; src: url('/assets/fonts/${file}'); }`)
    .join('\n');
}

/** Serves the app at /app, from the script at `bundleUrl`, and passes every other request to the real server. */
export async function createSite(backend: Pick<Backend, 'url' | 'clock'>, bundleUrl: string): Promise<Site> {
  const app = Fastify({ forceCloseConnections: true });
  const site: Site = { app, network: 'working' };
  const page = readFileSync(join(__dirname, 'app.html'), 'utf8').replace('%BUNDLE%', bundleUrl);

  app.get('/app', (_, reply) =>
    reply
      .type('text/html')
      .send(page.replace('clock-offset="0"', `clock-offset="${backend.clock.offset()}"`)),
  );
  app.get('/dev/fonts.css', (_, reply) => reply.type('text/css').send(fontFaces()));
  await app.register(files, { root: ASSETS, prefix: '/assets', decorateReply: false });
  await app.register(async (api) => {
    api.addHook('onRequest', async (_, reply) => {
      const { network } = site;
      if (network === 'failing') return reply.code(502).send('Bad Gateway');
      if (network === 'portal') return reply.type('text/html').send('<h1>Sign in to use this Wi-Fi</h1>');
      if (DELAYS[network]) await sleep(DELAYS[network], undefined, { ref: false });
    });
    await api.register(proxy, { upstream: backend.url, routes: ['/*'] });
  });
  return site;
}

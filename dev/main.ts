import type { AddressInfo } from 'node:net';
import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { NEA_URL } from '../server/readings/agency';
import { startBackend } from './backend';
import { createDevClock } from './clock';
import { ensureDevDatabase } from './database';
import { BUNDLE_URL, metroRoutes, startMetro } from './metro';
import { loopbackOnly, previewRoutes } from './preview/routes';
import { loadSampleExtras } from './samples';
import { createSite } from './site';

async function main(): Promise<void> {
  const env = process.env as Record<string, string | undefined>;
  const { live } = parseArgs({ options: { live: { type: 'boolean' } } }).values;
  const agencyUrl = env.AGENCY_URL || (live ? NEA_URL : undefined);
  const databaseUrl = await ensureDevDatabase();

  console.log('Starting the server and bundling the app. The first time takes about a minute.');
  const clock = createDevClock();
  const [backend, metro] = await Promise.all([
    startBackend({ databaseUrl, clock, agencyUrl, agencyApiKey: env.AGENCY_API_KEY }),
    startMetro(),
  ]);
  await loadSampleExtras(backend.db, clock.now());

  const site = await createSite(backend, BUNDLE_URL);
  await site.app.register(async (tools) => {
    loopbackOnly(tools);
    await metroRoutes(tools, metro);
    await previewRoutes(tools, { backend, site, live: agencyUrl !== undefined });
  });
  await site.app.listen({ port: Number(env.PORT || 3000), host: env.HOST || '127.0.0.1' });
  console.log(`Kiteday is at http://localhost:${(site.app.server.address() as AddressInfo).port}`);

  closeWithGrace({ delay: 3000, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    metro.stop();
    await Promise.all([site.app.close(), backend.close()]);
  });
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE' ? `${error.message}\nSet PORT to use another port.` : error.message,
  );
  process.exit(1);
});

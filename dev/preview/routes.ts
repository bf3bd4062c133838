import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod/mini';
import { regionIdSchema, type RegionId } from '../../src/types/region';
import { startOfHour } from '../../src/utils/time';
import type { Source } from '../agency';
import type { Backend } from '../backend';
import { SCENARIOS, type ScenarioId } from '../scenarios';
import { NETWORKS, type Site } from '../site';
import type { PreviewChange, PreviewState } from './protocol';

const changeSchema: z.ZodMiniType<PreviewChange> = z.partial(
  z.object({
    scenario: z.enum(Object.keys(SCENARIOS) as ScenarioId[]),
    value: z.object({ regionId: regionIdSchema, pm25: z.int().check(z.gte(0), z.lte(999)) }),
    network: z.enum(NETWORKS),
    clock: z.nullable(z.int()),
    mailDown: z.boolean(),
  }),
);

const LOOPBACK = /^(localhost|(::ffff:)?127\.[\d.]+|\[?::1\]?)$/;

/** With HOST open for a phone, the inbox and controls must still answer this computer alone. */
export function loopbackOnly(app: FastifyInstance): void {
  app.addHook('onRequest', async ({ ip, hostname }, reply) => {
    if (!LOOPBACK.test(ip) || !LOOPBACK.test(hostname))
      return reply.code(403).send('Open this page at localhost.');
  });
}

async function previewPage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, 'index.tsx')],
    bundle: true,
    minify: true,
    write: false,
    outdir: 'unused',
  });
  const output = (ending: string): string =>
    outputFiles.find(({ path }) => path.endsWith(ending))?.text ?? '';
  const page = await readFile(join(__dirname, 'index.html'), 'utf8');
  return page.replace(
    '</body>',
    () => `<style>${output('.css')}</style><script>${output('.js')}</script></body>`,
  );
}

interface PreviewOptions {
  backend: Backend;
  site: Site;
  live: boolean;
}

/** The preview page, and the controls behind it. */
export async function previewRoutes(
  app: FastifyInstance,
  { backend, site, live }: PreviewOptions,
): Promise<void> {
  const { agency, clock, inbox } = backend;
  let scenario: ScenarioId = 'haze';
  let source: Source;
  let mailDown = false;

  async function startScenario(): Promise<void> {
    source = SCENARIOS[scenario].source(clock.now());
    agency.fill(source);
    await backend.reloadReadings();
  }

  /** The value holds from this hour on, so that it is still there when the clock is moved forward. */
  function hold(held: RegionId, pm25: number): void {
    const [before, from] = [source, startOfHour(clock.now())];
    source = (regionId, hour) =>
      regionId === held && hour >= from ? { ...before(regionId, hour), pm25 } : before(regionId, hour);
    agency.fill(source);
  }

  async function changeAir(change: PreviewChange): Promise<void> {
    const before = clock.now();
    if (change.clock === null) clock.reset();
    else if (change.clock !== undefined) clock.set(change.clock);
    if (change.value) hold(change.value.regionId, change.value.pm25);
    scenario = change.scenario ?? scenario;
    await (change.scenario || clock.now() < before ? startScenario() : backend.poll());
  }

  const state = (): PreviewState => ({
    scenario: live ? null : scenario,
    network: site.network,
    clockOffset: clock.offset(),
    mailDown,
    mail: inbox.messages().slice(-5).reverse(),
  });

  // An earlier run may have left replayed readings in the database, and they must never pass for live ones.
  await (live ? backend.reloadReadings() : startScenario());

  app.get('/', async (_, reply) => reply.type('text/html').send(await previewPage()));
  app.get('/dev/state', state);
  app.post('/dev/state', async ({ body }, reply) => {
    const { data: change, error } = changeSchema.safeParse(body);
    if (error) return reply.code(400).send(z.prettifyError(error));
    site.network = change.network ?? site.network;
    mailDown = change.mailDown ?? mailDown;
    inbox.setDown(mailDown);
    if (!live) await changeAir(change);
    return state();
  });
}

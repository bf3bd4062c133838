import * as z from 'zod/mini';
import {
  alertPrefsSchema,
  collectionSchema,
  collectRequestSchema,
  deviceSchema,
  shownSchema,
  type AlertPrefs,
} from '../../src/types/alerts';
import type { Clock } from '../../src/types/clock';
import type { Database } from '../db/database';
import { errorResponses } from '../http/errors';
import { bearerHash } from '../http/tokens';
import type { App } from '../http/types';
import type { Readings } from '../readings/memory';
import { changeDevice, deviceFinder, registerDevice } from './devices';
import { collect, withPrefs, withShown } from './state';

const security = [{ device: [] }];
const write = { security, response: { 204: z.undefined(), ...errorResponses } };

export function alertsRoutes(
  app: App,
  { db, clock, readings }: { db: Database; clock: Clock; readings: Readings },
): void {
  const findDevice = deviceFinder(db);
  const setPrefs = (tokenHash: Buffer, prefs: AlertPrefs | null): Promise<void> =>
    changeDevice(db, tokenHash, clock.now(), (device) => withPrefs(device, prefs, readings.current()));

  app.post(
    '/devices',
    {
      config: { rateLimit: {} },
      schema: { summary: 'Register a phone for alerts', response: { 200: deviceSchema, ...errorResponses } },
    },
    async () => ({ token: await registerDevice(db, clock.now()) }),
  );

  app.put(
    '/devices/alerts',
    { schema: { summary: 'Turn alerts on, or change them', body: alertPrefsSchema, ...write } },
    async (request, reply) => {
      await setPrefs(bearerHash(request), request.body);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/devices/alerts',
    { schema: { summary: 'Turn alerts off', ...write } },
    async (request, reply) => {
      await setPrefs(bearerHash(request), null);
      return reply.code(204).send();
    },
  );

  app.post(
    '/devices/collect',
    {
      config: { isRead: true },
      schema: {
        summary: 'The notice that is due now, if any',
        security,
        body: collectRequestSchema,
        response: { 200: collectionSchema, ...errorResponses },
      },
    },
    async (request) => {
      const device = await findDevice(bearerHash(request), clock.now());
      return collect(device, readings.current(), clock.now(), request.body.utcOffsetMinutes);
    },
  );

  app.post(
    '/devices/shown',
    { schema: { summary: 'Confirm that a notice was shown', body: shownSchema, ...write } },
    async (request, reply) => {
      const now = clock.now();
      await changeDevice(db, bearerHash(request), now, (device) => withShown(device, request.body, now));
      return reply.code(204).send();
    },
  );
}

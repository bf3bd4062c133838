import { catalogueSchema } from '../../src/types/venue';
import { errorResponses } from '../http/errors';
import { sendPayload } from '../http/payload';
import type { App } from '../http/types';
import type { HeldCatalogue } from './memory';

export function catalogueRoute(app: App, catalogue: HeldCatalogue): void {
  app.get(
    '/catalogue',
    {
      schema: {
        summary: 'The venues and public holidays',
        response: { 200: catalogueSchema, ...errorResponses },
      },
    },
    (_request, reply) => sendPayload(reply, catalogue.current().payload),
  );
}

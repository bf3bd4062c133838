import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { sendPayload, toPayload, type Payload } from './payload';
import type { App } from './types';

/** Describes the routes that are added after it, from their schemas. */
export async function openapiRoute(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kiteday', description: 'Air readings, venues, alerts and accounts.', version: '1' },
      components: {
        securitySchemes: {
          session: { type: 'http', scheme: 'bearer', description: 'The token from POST /auth/verify.' },
          device: { type: 'http', scheme: 'bearer', description: 'The token from POST /devices.' },
        },
      },
    },
    transform: jsonSchemaTransform,
  });

  let document: Payload | undefined;
  app.get('/openapi.json', { schema: { summary: 'This document' } }, (_request, reply) => {
    sendPayload(reply, (document ??= toPayload(app.swagger())));
  });
}

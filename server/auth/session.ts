import type { FastifyRequest } from 'fastify';
import type { Clock } from '../../src/types/clock';
import type { Database } from '../db/database';
import { bearerHash } from '../http/tokens';
import type { App } from '../http/types';
import { findSession, type SignedIn } from './accounts';

/** Every route that `addRoutes` adds needs a session, which is checked before the body is read. */
export function withSession(
  app: App,
  { db, clock }: { db: Database; clock: Clock },
  addRoutes: (scope: App) => void,
): void {
  app.register((scope: App, _options, done) => {
    scope.decorateRequest('signedIn', null);
    scope.addHook('onRequest', async (request) => {
      request.setDecorator<SignedIn>('signedIn', await findSession(db, bearerHash(request), clock.now()));
    });
    scope.addHook('onRoute', (route) => {
      route.schema = { ...route.schema, security: [{ session: [] }] };
    });
    addRoutes(scope);
    done();
  });
}

/** Throws on a route that was not added through `withSession`. */
export function signedInAs(request: FastifyRequest): SignedIn {
  return request.getDecorator<SignedIn>('signedIn');
}

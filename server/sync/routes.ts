import type { Clock } from '../../src/types/clock';
import { favouritesSchema, MAX_FAVOURITES } from '../../src/types/favourite';
import { settingsSchema } from '../../src/types/settings';
import { mergeFavourites, mergeSettings } from '../../src/utils/merge';
import { signedInAs, withSession } from '../auth/session';
import type { Database } from '../db/database';
import { errorResponses, Refusal } from '../http/errors';
import type { App } from '../http/types';
import { changeSynced, findSynced } from './repository';

function withinLimit<T>(favourites: T): T {
  if (!Array.isArray(favourites) || favourites.length <= MAX_FAVOURITES) return favourites;
  const limit = MAX_FAVOURITES.toLocaleString('en');
  throw new Refusal(400, 'too_many_favourites', `favourites: an account holds at most ${limit}`);
}

const favourites = { 200: favouritesSchema, ...errorResponses };
const settings = { 200: settingsSchema, ...errorResponses };

export function syncRoutes(app: App, { db, clock }: { db: Database; clock: Clock }): void {
  withSession(app, { db, clock }, (scope) => {
    scope.get(
      '/sync/favourites',
      { schema: { summary: "The account's favourites, removed ones included", response: favourites } },
      (request) => findSynced(db, signedInAs(request).userId, 'favourites'),
    );

    scope.put(
      '/sync/favourites',
      {
        schema: {
          summary: "Merge favourites into the account's",
          body: favouritesSchema,
          response: favourites,
        },
        // The schema would report on every row before it looked at their number.
        preValidation: (request, _reply, done) => {
          withinLimit(request.body);
          done();
        },
      },
      (request) =>
        changeSynced(db, signedInAs(request).userId, 'favourites', (stored) =>
          withinLimit(mergeFavourites(stored, request.body)),
        ),
    );

    scope.get(
      '/sync/settings',
      { schema: { summary: "The account's settings", response: settings } },
      (request) => findSynced(db, signedInAs(request).userId, 'settings'),
    );

    scope.put(
      '/sync/settings',
      { schema: { summary: "Merge settings into the account's", body: settingsSchema, response: settings } },
      (request) =>
        changeSynced(db, signedInAs(request).userId, 'settings', (stored) =>
          mergeSettings(stored, request.body),
        ),
    );
  });
}

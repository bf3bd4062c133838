import { sessionSchema } from '../src/types/account';
import type { DeviceClock } from '../src/types/clock';
import { coversSchema, placeExtrasSchema } from '../src/types/extras';
import { favouritesSchema } from '../src/types/favourite';
import { readingsSchema } from '../src/types/reading';
import type { Services } from '../src/types/services';
import { settingsSchema } from '../src/types/settings';
import { catalogueSchema } from '../src/types/venue';
import { correctClock } from './clock';
import { createHttp } from './http';
import { createPushService } from './push/service';

type Local = Pick<Services, 'store' | 'vault' | 'tray'>;

interface Connection extends Local {
  url: string;
  deviceClock: DeviceClock;
  fetch: typeof fetch;
}

type Backend = Local &
  Pick<Services, 'clock' | 'air' | 'places' | 'account' | 'push'> & { abortRequests: () => void };

/** The services that talk to Kiteday's backend. */
export function connectBackend({ url, deviceClock, fetch, ...local }: Connection): Backend {
  const clock = correctClock(deviceClock, local.store);
  const http = createHttp(url, clock, fetch);
  return {
    ...local,
    clock,
    abortRequests: () => http.abortAll(),
    push: createPushService({ ...local, http, clock }),
    air: {
      latest: () => http.send('GET', '/readings', { schema: readingsSchema }),
      history: (regionId) =>
        http.send('GET', `/readings/history?region=${regionId}&hours=24`, { schema: readingsSchema }),
    },
    places: {
      catalogue: () => http.send('GET', '/catalogue', { schema: catalogueSchema }),
      covers: () => http.send('GET', '/extras', { schema: coversSchema }),
      extras: (venueId) => http.send('GET', `/extras/${venueId}`, { schema: placeExtrasSchema }),
      photoUrl: (path) => http.url(path),
    },
    account: {
      requestCode: (email, language) => http.send('POST', '/auth/code', { body: { email, language } }),
      verify: (email, code) =>
        http.send('POST', '/auth/verify', { body: { email, code }, schema: sessionSchema }),
      signOut: (token) => http.send('POST', '/auth/sign-out', { token }),
      deleteAccount: (token) => http.send('DELETE', '/account', { token }),
      syncFavourites: (token, body) =>
        http.send('PUT', '/sync/favourites', { token, body, schema: favouritesSchema }),
      syncSettings: (token, body) =>
        http.send('PUT', '/sync/settings', { token, body, schema: settingsSchema }),
    },
  };
}

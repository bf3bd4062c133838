import { FORMAT_VERSION } from '../adapters/store';
import { airOf } from '../src/state/air';
import { favouritesOf } from '../src/state/favourites';
import { sessionOf } from '../src/state/session';
import { settingsOf } from '../src/state/settings';
import { at } from './support/fixtures';
import { HeadlessPhone } from './support/headless';

const USER = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const STAMP = '2027-01-09T01:00:00.000Z';

// What phones hold in format 1. Never edit these: add the next format beside them, with its migration.
const FORMAT_1 = {
  store: {
    version: '1',
    'settings/language': `{"language":"ta","stamp":"${STAMP}"}`,
    'settings/area': `{"areaMode":"town","townId":"bedok","regionId":"east","stamp":"${STAMP}"}`,
    'settings/alerts': `{"alertsOn":true,"alertRegionId":"west","stamp":"${STAMP}"}`,
    'settings/threshold': '{"thresholdBand":"High"}',
    'settings/quiet': '{"quietStart":"21:00","quietEnd":"06:30"}',
    signedInAs: `"${USER}"`,
    [`favourite/${USER}/amazonia`]: `{"venueId":"amazonia","addedAt":"${STAMP}","deleted":true,"updatedAt":"${STAMP}"}`,
    'air/east': `[{"regionId":"east","timestamp":"${STAMP}","pm25OneHour":60,"psi24h":null,"fetchedAt":"${STAMP}"}]`,
  },
  vault: {
    version: '1',
    session: `{"token":"session-token","user":{"id":"${USER}","email":"mum@example.com","createdAt":"${STAMP}"}}`,
    device: '{"token":"device-token","accepted":null}',
  },
};

test('what format 1 stored opens whole', async () => {
  const phone = new HeadlessPhone({ clock: { now: () => at('10:00') } });
  for (const [name, records] of Object.entries(FORMAT_1)) {
    for (const [key, text] of Object.entries(records)) phone.disks[name].set(key, text);
  }
  phone.restart();
  const { services } = phone;

  expect(FORMAT_VERSION).toBe(1);
  expect(settingsOf(services).current()).toEqual({
    language: 'ta',
    areaMode: 'town',
    townId: 'bedok',
    regionId: 'east',
    alertsOn: true,
    alertRegionId: 'west',
    thresholdBand: 'High',
    quietStart: '21:00',
    quietEnd: '06:30',
    updatedAt: STAMP,
    stamps: { language: STAMP, area: STAMP, alerts: STAMP },
  });
  expect(favouritesOf(services).state.getState().rows).toEqual([
    { venueId: 'amazonia', addedAt: STAMP, deleted: true, updatedAt: STAMP },
  ]);
  expect(airOf(services).state.getState().readings.east).toMatchObject([{ pm25OneHour: 60 }]);
  expect(sessionOf(services).state.getState()).toMatchObject({ token: 'session-token' });
  expect(await services.push.register()).toBe('device-token');
});

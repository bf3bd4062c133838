import Geolocation from '@react-native-community/geolocation';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { connectBackend } from '../adapters/backend';
import { deviceClock } from '../adapters/clock';
import { createLocation } from '../adapters/location';
import { openStore } from '../adapters/mmkv';
import { followLink, system } from '../adapters/system';
import { App } from '../src/App';
import { runBackground } from '../src/state/background';
import { settingsOf } from '../src/state/settings';
import type { Services } from '../src/types/services';
import { MINUTE } from '../src/utils/time';
import { put } from './standIns/desk';
import { TimePicker } from './standIns/TimePicker';
import { tray } from './standIns/tray';

const page = document.documentElement.dataset;

/** The real screens, backend client and store, with stand-ins for what a browser lacks. */
const services: Services = {
  ...connectBackend({
    url: location.origin,
    fetch,
    deviceClock: { ...deviceClock, now: () => deviceClock.now() + Number(page.clockOffset) },
    tray,
    store: openStore('kiteday'),
    vault: openStore('kiteday-tokens'),
  }),
  system: {
    ...system,
    openUrl: (url) => put('handedOver', url).then(() => system.openUrl(url)),
    share: (message) => put('handedOver', message),
  },
  location: createLocation(Geolocation),
  glance: { publish: (snapshot) => put('glance', snapshot) },
  mayRunInBackground: () => Promise.resolve(true),
  TimePicker,
  entitlement: { isEntitled: () => false },
};

window.phone = {
  runBackground: () => runBackground(services),
  followLink,
  wake(clockOffset) {
    page.clockOffset = String(clockOffset);
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
setInterval(() => void runBackground(services), 15 * MINUTE);

// A browser picks the forms of Chinese characters by the page's language.
const markLanguage = (): void =>
  void (document.documentElement.lang = settingsOf(services).current().language);
settingsOf(services).state.subscribe(markLanguage);
markLanguage();

/** The preview page sets the text size and the look through the address. */
function Root(): ReactNode {
  const query = new URLSearchParams(location.search);
  const scheme = useColorScheme();
  return (
    <App
      services={services}
      textScale={Number(query.get('text') ?? 1)}
      dark={(query.get('look') ?? scheme) === 'dark'}
    />
  );
}

registerRootComponent(Root);

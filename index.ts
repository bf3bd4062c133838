import { registerRootComponent } from 'expo';
import { createElement, useEffect, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { connectBackend } from './adapters/backend';
import { registerBackgroundTask } from './adapters/backgroundTask';
import { deviceClock } from './adapters/clock';
import { openStore } from './adapters/mmkv';
import { glanceBridge, privateDirectory } from './adapters/native';
import { onNoticePress, tray } from './adapters/notifications';
import { phoneLocation } from './adapters/phoneLocation';
import { followLaunchLink, followLink, system } from './adapters/system';
import { TimePicker } from './adapters/TimePicker';
import { App } from './src/App';
import { runBackground } from './src/state/background';
import type { Services } from './src/types/services';
import { HOME_LINK } from './src/utils/links';

const url = process.env.EXPO_PUBLIC_API_URL as string | undefined;
if (!url) throw new Error("Set EXPO_PUBLIC_API_URL to the backend's address, then build again.");

const { abortRequests, ...backend } = connectBackend({
  url,
  fetch,
  deviceClock,
  tray,
  store: openStore('kiteday'),
  vault: openStore('kiteday-tokens', privateDirectory()),
});

const services: Services = {
  ...backend,
  system,
  location: phoneLocation,
  glance: glanceBridge,
  mayRunInBackground: async () => (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE,
  TimePicker,
};

function Root(): ReactNode {
  useEffect(followLaunchLink, []);
  return createElement(App, {
    services,
    textScale: useWindowDimensions().fontScale,
    dark: useColorScheme() === 'dark',
  });
}

registerBackgroundTask(BackgroundFetch, { run: () => runBackground(services), abort: abortRequests });
onNoticePress(() => followLink(HOME_LINK));
registerRootComponent(Root);

import { getLocales } from 'expo-localization';
import { AppState, Linking, Platform, Share } from 'react-native';
import { LANGUAGES } from '../src/types/language';
import type { SystemService } from '../src/types/services';

let linkListener: ((url: string) => void) | undefined;
let heldLink: string | undefined;

/** Opens one of the app's own links. One that comes before the screens are ready waits for them. */
export function followLink(url: string): void {
  if (linkListener) linkListener(url);
  else heldLink = url;
}

/** Call each time the app gains a screen: Android starts new activities, with new links, in a live process. */
export function followLaunchLink(): void {
  // On iOS the scene delegate sends it as an event, and the initial URL stays the process's first for ever.
  if (Platform.OS === 'android') void Linking.getInitialURL().then((url) => url && followLink(url));
}

// At module scope, because a background launch on iOS runs this file long before any screen mounts.
Linking.addEventListener('url', ({ url }) => followLink(url));

export const system: SystemService = {
  language: () =>
    getLocales().flatMap(({ languageCode }) =>
      LANGUAGES.filter((language) => language === languageCode),
    )[0] ?? 'en',
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  onLink(listener) {
    linkListener = listener;
    if (heldLink) listener(heldLink);
    heldLink = undefined;
    return () => {
      if (linkListener === listener) linkListener = undefined;
    };
  },
  openUrl: (url) => Linking.openURL(url),
  share: (message) => Share.share({ message }),
};

import { getLocales } from 'expo-localization';
import { AppState, Linking, Share } from 'react-native';
import { LANGUAGES } from '../src/types/language';
import type { SystemService } from '../src/types/services';

const linkListeners = new Set<(url: string) => void>();
let launchLinkTaken = false;

/** Opens one of the app's own links, without a round trip through the system. */
export function followLink(url: string): void {
  linkListeners.forEach((listener) => listener(url));
}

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
    if (!launchLinkTaken) void Linking.getInitialURL().then((url) => url && followLink(url));
    launchLinkTaken = true;
    linkListeners.add(listener);
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => {
      linkListeners.delete(listener);
      subscription.remove();
    };
  },
  openUrl: (url) => Linking.openURL(url),
  share: (message) => Share.share({ message }),
};

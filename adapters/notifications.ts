import notifee, {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { NotificationTray } from '../src/types/push';
import { translator } from '../src/utils/translate';

const CHANNEL_ID = 'air-alerts';

async function isAllowed(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED && !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

export const tray: NotificationTray = {
  isAllowed,
  askPermission: () => notifee.requestPermission({ badge: false, carPlay: false }).then(isAllowed),
  // notifee's call does nothing on iOS.
  openSettings: () => (Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings()),
  async show({ id, title, body, silent = false }, language) {
    // Creating the channel again only renames it, which keeps its name in the app's language.
    const name = translator(language)('notice.channel');
    await notifee.createChannel({
      id: CHANNEL_ID,
      name,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: '#0B6E7F',
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: body },
        visibility: AndroidVisibility.PUBLIC,
        showTimestamp: true,
        onlyAlertOnce: silent,
      },
      ios: {
        ...(silent ? { interruptionLevel: 'passive' } : { sound: 'default' }),
        foregroundPresentationOptions: { banner: !silent, sound: !silent, list: true, badge: false },
      },
    });
  },
  isShowing: async (id) => (await notifee.getDisplayedNotifications()).some((shown) => shown.id === id),
  withdraw: (id) => notifee.cancelDisplayedNotification(id),
};

/** Call once, at module scope: notifee has one background handler, and wants it before any screen mounts. */
export function onNoticePress(listener: () => void): void {
  const handle = ({ type }: Event): void => {
    if (type === EventType.PRESS) listener();
  };
  notifee.onForegroundEvent(handle);
  notifee.onBackgroundEvent((event) => Promise.resolve(handle(event)));
}

import type { NotificationTray, TrayNotice } from '../../src/types/push';
import { look, put } from './desk';

const without = (id: string): TrayNotice[] => look('tray').filter((notice) => notice.id !== id);

export const tray: NotificationTray = {
  isAllowed: () => Promise.resolve(look('permission') === 'allowed'),
  async askPermission() {
    if (look('permission') === 'willAllow') await put('permission', 'allowed');
    return tray.isAllowed();
  },
  openSettings: () => put('handedOver', 'Notification settings'),
  async show(notice) {
    await put('tray', [notice, ...without(notice.id)]);
    if (!notice.silent) await put('rung', [...look('rung'), notice]);
  },
  isShowing: (id) => Promise.resolve(look('tray').some((notice) => notice.id === id)),
  withdraw: (id) => put('tray', without(id)),
};

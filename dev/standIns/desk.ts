import type { GlanceSnapshot } from '../../src/types/glance';
import type { TrayNotice } from '../../src/types/push';

/** What a phone's system would hold. It lives in localStorage, where the preview page and tests can see it. */
interface Desk {
  tray: TrayNotice[];
  /** Every notice that made a sound, including those since replaced or dismissed. */
  rung: TrayNotice[];
  /** What the user will answer when asked, and then whether they have allowed it. */
  permission: 'willAllow' | 'allowed' | 'refused';
  glance: GlanceSnapshot | null;
  /** The last link or message that the app handed to the system. */
  handedOver: string | null;
}

const EMPTY: Desk = { tray: [], rung: [], permission: 'willAllow', glance: null, handedOver: null };

export function look<Key extends keyof Desk>(key: Key): Desk[Key] {
  const text = localStorage.getItem(`desk/${key}`);
  return text ? (JSON.parse(text) as Desk[Key]) : EMPTY[key];
}

export function put<Key extends keyof Desk>(key: Key, value: Desk[Key]): Promise<void> {
  localStorage.setItem(`desk/${key}`, JSON.stringify(value));
  return Promise.resolve();
}

/** What the system would do to the app. The dev entry puts this on `window.phone`. */
export interface Phone {
  runBackground(): Promise<void>;
  followLink(url: string): void;
  /** Moves the device's clock, and brings the app to the foreground. */
  wake(clockOffset: number): void;
}

declare global {
  interface Window {
    phone?: Phone;
  }
}

import type { AlertPrefs, Notice } from './alerts';
import type { Unsubscribe } from './common';
import type { Language } from './language';

export interface PushStatus {
  /** When the backend last answered a collection. */
  checkedAt?: string;
  /** The backend could not be reached, and does not have the latest preferences yet. */
  waiting: boolean;
  /** Newest first. */
  recent: Notice[];
}

export interface PushService {
  /** This phone's device token, or undefined while the backend is out of reach. Safe to repeat. */
  register(): Promise<string | undefined>;
  /** Turns alerts on. Debounced by 800 ms, and retried until the backend accepts. */
  setAlertPrefs(prefs: AlertPrefs): void;
  /** Turns alerts off, with the same debounce and retries. */
  unregister(): void;
  /** The language that notices are worded in. */
  setLanguage(language: Language): void;
  /** Shows whatever is due now. */
  check(): Promise<void>;
  status(): PushStatus;
  onStatus(listener: (status: PushStatus) => void): Unsubscribe;
}

export interface TrayNotice {
  /** A notice replaces any other with the same id. */
  id: string;
  title: string;
  body: string;
  /** Changes the text of a notice that is showing, without sound or banner. */
  silent?: boolean;
}

export interface NotificationTray {
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  show(notice: TrayNotice, language: Language): Promise<void>;
  isShowing(id: string): Promise<boolean>;
  withdraw(id: string): Promise<void>;
}

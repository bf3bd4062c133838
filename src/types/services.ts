import type { ComponentType } from 'react';
import type { AccountApi } from './account';
import type { PhoneClock } from './clock';
import type { Unsubscribe } from './common';
import type { Cover, PlaceExtras } from './extras';
import type { GlanceBridge } from './glance';
import type { Result } from './http';
import type { Language } from './language';
import type { NotificationTray, PushService } from './push';
import type { AirApi } from './reading';
import type { FoundRegion } from './region';
import type { LocalStore } from './store';
import type { Catalogue } from './venue';

export interface PlacesApi {
  catalogue(): Promise<Result<Catalogue>>;
  covers(): Promise<Result<Cover[]>>;
  extras(venueId: string): Promise<Result<PlaceExtras>>;
  photoUrl(path: string): string;
}

export type LocationOutcome = FoundRegion | 'denied' | 'unavailable';

export interface LocationService {
  /** Reads one coarse position. Only its region leaves this service. */
  findRegion(): Promise<LocationOutcome>;
}

export interface SystemService {
  /** The first of the phone's languages that Kiteday speaks, or English. */
  language(): Language;
  onForeground(listener: () => void): Unsubscribe;
  /** Reports the link that opened the app, if any, and each later one. */
  onLink(listener: (url: string) => void): Unsubscribe;
  /** Rejects when nothing on the phone opens the link. */
  openUrl(url: string): Promise<unknown>;
  share(message: string): Promise<unknown>;
}

export interface TimePickerProps {
  title: string;
  /** "HH:mm". */
  value: string;
  language: Language;
  accent: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface EntitlementService {
  isEntitled(): boolean;
}

/** Everything that touches the world outside the app. An entry point builds it and hands it in. */
export interface Services {
  clock: PhoneClock;
  store: LocalStore;
  /** For tokens: a file of its own, outside device backups. */
  vault: LocalStore;
  air: AirApi;
  places: PlacesApi;
  account: AccountApi;
  push: PushService;
  tray: NotificationTray;
  location: LocationService;
  system: SystemService;
  glance: GlanceBridge;
  /** False when the user has switched background work off for the app. */
  mayRunInBackground: () => Promise<boolean>;
  TimePicker: ComponentType<TimePickerProps>;
  /** Kiteday sells nothing, so the phone entry has none and no screen asks. */
  entitlement?: EntitlementService;
}

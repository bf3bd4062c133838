import { SETTINGS_GROUPS, type Settings, type SettingsGroup, type SettingsValues } from '../types/settings';
import { nextStamp } from './stamp';

export const GROUPS = Object.keys(SETTINGS_GROUPS) as SettingsGroup[];

export const DEFAULT_SETTINGS: Settings = {
  language: 'en',
  areaMode: 'town',
  regionId: 'central',
  alertsOn: false,
  alertRegionId: 'central',
  thresholdBand: 'Elevated',
  quietStart: '22:00',
  quietEnd: '07:00',
  updatedAt: new Date(0).toISOString(),
  stamps: {},
};

/** A record with no `stamps` at all was edited as a whole, at `updatedAt`. */
export function stampOf(settings: Settings, group: SettingsGroup): string | undefined {
  return settings.stamps ? settings.stamps[group] : settings.updatedAt;
}

/** Sets `updatedAt` to the latest of the stamps. */
export function withStamps(values: SettingsValues, stamps: NonNullable<Settings['stamps']>): Settings {
  const updatedAt = Object.values(stamps).reduce(
    (latest, stamp) => (Date.parse(stamp) > Date.parse(latest) ? stamp : latest),
    DEFAULT_SETTINGS.updatedAt,
  );
  return { ...values, stamps, updatedAt };
}

/** Applies a user's edit, and stamps each group that it touches. */
export function editSettings(settings: Settings, edit: Partial<SettingsValues>, now: number): Settings {
  const stamps: Settings['stamps'] = {};
  for (const group of GROUPS) {
    const previous = stampOf(settings, group);
    const stamp = SETTINGS_GROUPS[group].some((field) => field in edit) ? nextStamp(now, previous) : previous;
    if (stamp) stamps[group] = stamp;
  }
  return withStamps({ ...settings, ...edit }, stamps);
}

import * as z from '../types/zod.shaken';
import { createStore, useStore } from 'zustand';
import { instantSchema } from '../types/common';
import {
  SETTINGS_GROUPS,
  settingsSchema,
  type Settings,
  type SettingsGroup,
  type SettingsValues,
} from '../types/settings';
import type { LocalStore } from '../types/store';
import { mergeSettings } from '../utils/merge';
import { DEFAULT_SETTINGS, editSettings, GROUPS, withStamps } from '../utils/settings';
import { perApp, useServices } from './services';

interface SettingsState {
  settings: Settings;
  /** Onboarding ends when an area is chosen. Without one, the app asks again and never guesses. */
  onboarded: boolean;
  /** Counts the user's own edits, which is what starts a sync. */
  edits: number;
}

type GroupRecord = Partial<SettingsValues> & { stamp?: string };

/** Each group is a record of its own, so damage to one leaves the others. */
function readGroup(store: LocalStore, group: SettingsGroup): GroupRecord | undefined {
  const fields = Object.fromEntries(
    SETTINGS_GROUPS[group].map((field) => [field, settingsSchema.shape[field]]),
  );
  return store.read(`settings/${group}`, z.object({ ...fields, stamp: z.optional(instantSchema) }));
}

function writeGroup(store: LocalStore, group: SettingsGroup, settings: Settings): void {
  const fields = Object.fromEntries(SETTINGS_GROUPS[group].map((field) => [field, settings[field]]));
  store.write(`settings/${group}`, { ...fields, stamp: settings.stamps?.[group] });
}

export const settingsOf = perApp(({ store, clock, system }) => {
  const state = createStore<SettingsState>(() => {
    const values = { ...DEFAULT_SETTINGS };
    const stamps: Settings['stamps'] = {};
    let onboarded = false;
    for (const group of GROUPS) {
      const record = readGroup(store, group);
      const { stamp, ...fields } = record ?? {};
      Object.assign(values, fields);
      if (stamp) stamps[group] = stamp;
      if (group === 'area') onboarded = record !== undefined;
      if (group === 'language' && !record) values.language = system.language();
    }
    return { settings: withStamps(values, stamps), onboarded, edits: 0 };
  });

  function save(settings: Settings, edits = state.getState().edits): void {
    const onboarded = state.getState().onboarded || settings.stamps?.area !== undefined;
    for (const group of GROUPS) if (onboarded || group !== 'area') writeGroup(store, group, settings);
    state.setState({ settings, onboarded, edits });
  }

  const current = (): Settings => state.getState().settings;

  return {
    state,
    current,
    edit: (edit: Partial<SettingsValues>): void =>
      save(editSettings(current(), edit, clock.now()), state.getState().edits + 1),
    merge: (theirs: Settings): void => save(mergeSettings(current(), theirs)),
    /** After sign-out, so that one account's edits cannot outrank the next account's. */
    forgetStamps: (): void => save(withStamps(current(), {})),
  };
});

export function useSettings<T>(select: (settings: Settings) => T): T {
  return useStore(settingsOf(useServices()).state, ({ settings }) => select(settings));
}

export function useEditSettings(): (edit: Partial<SettingsValues>) => void {
  return settingsOf(useServices()).edit;
}

export function useOnboarded(): boolean {
  return useStore(settingsOf(useServices()).state, ({ onboarded }) => onboarded);
}

import * as z from '../types/zod.shaken';
import { createStore, useStore } from 'zustand';
import type { Unsubscribe } from '../types/common';
import type { Services } from '../types/services';
import { isUnauthorised } from '../utils/result';
import { createWorker } from '../utils/worker';
import { accountOf } from './account';
import { favouritesOf } from './favourites';
import { perApp, useServices } from './services';
import { sessionOf } from './session';
import { settingsOf } from './settings';

/** Gathers a run of taps into one request. */
const AFTER_EDIT = 500;

export interface SyncState {
  /** `full`: the account and this phone together hold more favourites than an account may. */
  status: 'synced' | 'syncing' | 'waiting' | 'full';
  syncedAt?: number;
}

export const syncOf = perApp((services) => {
  const { store, clock, account: api } = services;
  const account = accountOf(services);
  const session = sessionOf(services).state;
  const favourites = favouritesOf(services);
  const settings = settingsOf(services);
  const state = createStore<SyncState>(() => ({
    status: 'syncing',
    syncedAt: store.read('syncedAt', z.number()),
  }));

  // Everything is sent each time and merging is idempotent, so there is no queue to lose in a restart.
  const worker = createWorker(async () => {
    const current = session.getState();
    if (!current) return 'done';
    const [rows, values] = await Promise.all([
      api.syncFavourites(current.token, favourites.state.getState().rows),
      api.syncSettings(current.token, settings.current()),
    ]);
    if (session.getState() !== current) return 'done';
    if (isUnauthorised(rows) || isUnauthorised(values)) {
      account.lapse(current.user.id);
      return 'done';
    }

    if (rows.ok) favourites.merge(rows.data);
    if (values.ok) settings.merge(values.data);
    if (!rows.ok || !values.ok) {
      const full = !rows.ok && rows.problem === 'refused' && rows.status === 400;
      state.setState({ status: full ? 'full' : 'waiting' });
      return 'retry';
    }
    store.write('syncedAt', clock.now());
    state.setState({ status: 'synced', syncedAt: clock.now() });
    return 'done';
  });

  return {
    state,
    now: (): Promise<void> => worker.run(),
    soon: (): void => {
      state.setState({ status: 'syncing' });
      worker.schedule(AFTER_EDIT);
    },
  };
});

/** Syncs after sign-in and after each of the user's edits. */
export function watchSync(services: Services): Unsubscribe[] {
  const { soon } = syncOf(services);
  const afterEdit = (state: { edits: number }, previous: { edits: number }): void => {
    if (state.edits !== previous.edits) soon();
  };
  return [
    sessionOf(services).state.subscribe(soon),
    favouritesOf(services).state.subscribe(afterEdit),
    settingsOf(services).state.subscribe(afterEdit),
  ];
}

export function useSyncState(): SyncState {
  return useStore(syncOf(useServices()).state);
}

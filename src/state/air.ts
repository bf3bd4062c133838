import memoizeOne from 'memoize-one';
import { createStore, useStore } from 'zustand';
import type { Result } from '../types/http';
import { readingsSchema, type Reading } from '../types/reading';
import { REGION_IDS, type RegionId } from '../types/region';
import { airAt, type Air } from '../utils/air';
import { mergeReadings } from '../utils/readings';
import { HOUR } from '../utils/time';
import { nowOf, useNow } from './now';
import { perApp, useServices } from './services';
import { settingsOf } from './settings';
import { toastOf } from './toast';

/** `loading` lasts until the first attempt ends. After it, the outcome of the latest attempt. */
type Connection = 'loading' | 'ok' | 'failed';

interface AirState {
  /** Oldest first. */
  readings: Record<RegionId, Reading[]>;
  connection: Connection;
}

function byRegion<T>(valueOf: (regionId: RegionId) => T): Record<RegionId, T> {
  return Object.fromEntries(REGION_IDS.map((regionId) => [regionId, valueOf(regionId)])) as Record<
    RegionId,
    T
  >;
}

export const airOf = perApp((services) => {
  const { store, clock } = services;
  const state = createStore<AirState>(() => ({
    readings: byRegion((regionId) => store.read(`air/${regionId}`, readingsSchema) ?? []),
    connection: 'loading',
  }));
  const homeRegion = (): RegionId => settingsOf(services).current().regionId;
  let latestAttempt = 0;

  // Each reading is filed under its own region, whichever area is chosen by the time it arrives.
  function take(result: Result<Reading[]>): boolean {
    if (!result.ok) return false;
    const readings = { ...state.getState().readings };
    for (const regionId of new Set(result.data.map((reading) => reading.regionId))) {
      const incoming = result.data.filter((reading) => reading.regionId === regionId);
      const merged = mergeReadings(readings[regionId], incoming, clock.now());
      // Most refreshes bring nothing new, and should redraw nothing.
      if (JSON.stringify(merged) === JSON.stringify(readings[regionId])) continue;
      readings[regionId] = merged;
      store.write(`air/${regionId}`, merged);
    }
    nowOf(services).tick();
    state.setState({ readings });
    return true;
  }

  /** False when it failed, and no later attempt has taken over. */
  async function refreshQuietly(regionId: RegionId = homeRegion()): Promise<boolean> {
    const attempt = ++latestAttempt;
    const taken = await Promise.all([
      services.air.latest().then(take),
      services.air.history(regionId).then(take),
    ]);
    if (attempt !== latestAttempt) return true;
    const ok = taken.every(Boolean);
    state.setState({ connection: ok ? 'ok' : 'failed' });
    return ok;
  }

  return {
    state,
    /** Every card in a region asks the same question, so it is answered once. */
    airAt: byRegion(() => memoizeOne(airAt)),
    refreshQuietly,
    refresh: async (regionId?: RegionId): Promise<void> => {
      if (!(await refreshQuietly(regionId))) toastOf(services).show('air.refreshFailed');
    },
    /** Whether NEA should by now have published something that the phone lacks. */
    isDue: (): boolean => {
      const { readings, connection } = state.getState();
      const { reading } = airAt(readings[homeRegion()], clock.now());
      if (!reading || connection === 'failed') return true;
      return reading.psi24h === null || clock.now() - Date.parse(reading.timestamp) >= HOUR;
    },
  };
});

export function useReadings(regionId: RegionId): Reading[] {
  return useStore(airOf(useServices()).state, ({ readings }) => readings[regionId]);
}

export function useAir(regionId: RegionId): Air {
  return airOf(useServices()).airAt[regionId](useReadings(regionId), useNow());
}

/** True until the first attempt ends, unless the cache is enough for the caller. */
export function useAirLoading(cacheIsEnough: boolean): boolean {
  return useStore(airOf(useServices()).state, ({ connection }) => connection === 'loading' && !cacheIsEnough);
}

export function useRefreshFailed(): boolean {
  return useStore(airOf(useServices()).state, ({ connection }) => connection === 'failed');
}

export function useRefreshAir(): (regionId?: RegionId) => Promise<void> {
  return airOf(useServices()).refresh;
}

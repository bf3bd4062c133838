import * as z from '../src/types/zod.shaken';
import type { DeviceClock, PhoneClock } from '../src/types/clock';
import type { LocalStore } from '../src/types/store';
import { SECOND } from '../src/utils/time';

export interface CorrectedClock extends PhoneClock {
  /** Takes the server's time from an answer that took `roundTrip` milliseconds. */
  learn(serverTime: number, roundTrip: number): void;
}

export const deviceClock: DeviceClock = {
  now: () => Date.now(),
  utcOffsetMinutes: () => -new Date().getTimezoneOffset(),
};

export function correctClock(device: DeviceClock, store: LocalStore): CorrectedClock {
  let offset = store.read('clockOffset', z.number()) ?? 0;
  return {
    now: () => device.now() + offset,
    utcOffsetMinutes: () => device.utcOffsetMinutes(),
    serverOffset: () => offset,
    learn(serverTime, roundTrip) {
      // The header drops milliseconds and was written some time during the trip, so it gives only a range.
      const least = serverTime - device.now();
      const fits = (candidate: number): boolean =>
        candidate >= least && candidate <= least + SECOND + roundTrip;
      offset = [0, offset].find(fits) ?? least;
      store.write('clockOffset', offset);
    },
  };
}

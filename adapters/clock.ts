import * as z from '../src/types/zod.shaken';
import type { DeviceClock, PhoneClock } from '../src/types/clock';
import type { LocalStore } from '../src/types/store';
import { SECOND } from '../src/utils/time';

export interface CorrectedClock extends PhoneClock {
  /** Call as a request leaves. Give the result the time in the answer's Date header. */
  timeRequest(path: string): (serverTime: number) => void;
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
    timeRequest(path) {
      const sentAt = device.now();
      return (serverTime) => {
        // A time seen before is the phone's own cache repeating a stored header.
        if (serverTime === store.read(`serverTime${path}`, z.number())) return;
        store.write(`serverTime${path}`, serverTime);
        // The header drops milliseconds and was written some time during the trip, so it gives only a range.
        const [least, most] = [serverTime - device.now(), serverTime + SECOND - sentAt];
        offset = [0, offset].find((candidate) => candidate >= least && candidate <= most) ?? least;
        store.write('clockOffset', offset);
      };
    },
  };
}

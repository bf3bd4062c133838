import type { Clock } from '../src/types/clock';

export interface DevClock extends Clock {
  /** Milliseconds ahead of the machine's clock. */
  offset(): number;
  set(instant: number): void;
  reset(): void;
}

/** A clock that keeps ticking from wherever it is set. */
export function createDevClock(): DevClock {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    offset: () => offset,
    set(instant) {
      offset = instant - Date.now();
    },
    reset() {
      offset = 0;
    },
  };
}

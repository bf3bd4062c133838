import { pause } from '../repeat';

export interface Pacer {
  /** Resolves when another call may be made, or `stop` fires. */
  turn(stop: AbortSignal): Promise<void>;
  /** Holds every call back for a while. */
  hold(ms: number): void;
}

/** Lets at most `calls` through in any `windowMs`. */
export function createPacer(calls: number, windowMs: number): Pacer {
  const freeAt = Array<number>(calls).fill(0);
  let heldUntil = 0;
  const wait = (): number => Math.max(heldUntil, freeAt[0] ?? 0) - performance.now();

  return {
    async turn(stop) {
      while (wait() > 0) if (!(await pause(wait(), stop))) return;
      freeAt.shift();
      freeAt.push(performance.now() + windowMs);
    },
    hold(ms) {
      heldUntil = Math.max(heldUntil, performance.now() + ms);
    },
  };
}

import { MINUTE, SECOND } from './time';

const FIRST_RETRY = 2 * SECOND;
const LONGEST_RETRY = 5 * MINUTE;

export interface Worker {
  /** Resolves after a run that started no earlier than this call. Calls that wait together share one run. */
  run(): Promise<void>;
  /** Runs after `delay`, in place of any run that was scheduled before. */
  schedule(delay: number): void;
}

/** Runs `task` one at a time, and again with back-off for as long as it answers 'retry' or throws. */
export function createWorker(task: () => Promise<'done' | 'retry'>): Worker {
  let last = Promise.resolve();
  let waiting: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  async function attempt(): Promise<void> {
    waiting = undefined;
    clearTimeout(timer);
    timer = undefined;
    if ((await task().catch(() => 'retry')) === 'done') {
      failures = 0;
    } else if (timer === undefined) {
      // Jitter keeps phones from returning all at once after an outage.
      schedule(Math.min(FIRST_RETRY * 2 ** failures++, LONGEST_RETRY) * (1 + Math.random() / 4));
    }
  }

  function run(): Promise<void> {
    waiting ??= last = last.then(attempt);
    return waiting;
  }

  function schedule(delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => void run(), delay);
  }

  return { run, schedule };
}

import { setTimeout } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';

/** Waits, and says whether to go on. It says no as soon as `stop` fires. */
export function pause(ms: number, stop: AbortSignal): Promise<boolean> {
  return setTimeout(Math.max(ms, 0), true, { signal: stop }).catch(() => false);
}

export interface Job {
  name: string;
  /** Milliseconds from the start of one run to the start of the next. Runs never overlap. */
  every: number;
  run(): Promise<unknown>;
}

/** Runs a job now, and again until `stop` fires. A streak of failures is logged once. */
export async function repeat(job: Job, stop: AbortSignal, log: FastifyBaseLogger): Promise<void> {
  let failing = false;
  let next: number;
  do {
    next = performance.now() + job.every;
    try {
      await job.run();
      if (failing) log.info({ job: job.name }, 'job recovered');
      failing = false;
    } catch (err) {
      if (!failing) log.error({ job: job.name, err }, 'job failed');
      failing = true;
    }
  } while (await pause(next - performance.now(), stop));
}

/** Wraps a task so that each call starts only when the calls before it have ended. */
export function oneAtATime(task: () => Promise<void>): Record<'run' | 'idle', () => Promise<void>> {
  let last = Promise.resolve();
  return {
    run() {
      const result = last.then(task);
      last = result.catch(() => {});
      return result;
    },
    idle: () => last,
  };
}

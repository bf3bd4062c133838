import type BackgroundFetch from 'react-native-background-fetch';

interface Task {
  run: () => Promise<void>;
  /** The system is about to take the time back. */
  abort: () => void;
}

/** Call at module scope: on Android the task also runs with no screen mounted, and after a reboot. */
export function registerBackgroundTask(scheduler: typeof BackgroundFetch, { run, abort }: Task): void {
  async function handle({ taskId, timeout }: { taskId: string; timeout: boolean }): Promise<void> {
    try {
      if (timeout) abort();
      else await run();
    } finally {
      scheduler.finish(taskId);
    }
  }

  scheduler.registerHeadlessTask(handle);
  scheduler
    .configure(
      {
        minimumFetchInterval: 15,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
        requiredNetworkType: scheduler.NETWORK_TYPE_ANY,
      },
      (taskId) => void handle({ taskId, timeout: false }),
      (taskId) => void handle({ taskId, timeout: true }),
    )
    // iOS refuses when Background App Refresh is off. The Alerts screen says so.
    .catch(() => undefined);
}

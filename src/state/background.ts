import type { Services } from '../types/services';
import { airOf } from './air';
import { alertsOf } from './alerts';
import { glanceOf } from './glance';
import { settingsOf } from './settings';
import { syncOf } from './sync';

/** What the phone does every 15 minutes or so, with or without a screen. One part failing stops no other. */
export async function runBackground(services: Services): Promise<void> {
  const refreshWidgets = async (): Promise<void> => {
    if (!settingsOf(services).state.getState().onboarded) return;
    await airOf(services).refreshQuietly();
    await glanceOf(services).run();
  };
  await Promise.allSettled([alertsOf(services).check(), refreshWidgets(), syncOf(services).now()]);
}

import type { Unsubscribe } from '../types/common';
import type { Services } from '../types/services';
import { buildGlance } from '../utils/glance';
import { createWorker } from '../utils/worker';
import { airOf } from './air';
import { perApp } from './services';
import { settingsOf } from './settings';

/** Publishes the snapshot that the widgets and the watch draw. */
export const glanceOf = perApp((services) => {
  let published: string | undefined;
  return createWorker(async () => {
    const { settings, onboarded } = settingsOf(services).state.getState();
    if (!onboarded) return 'done';
    const { language, regionId } = settings;
    const snapshot = buildGlance({
      language,
      regionId,
      readings: airOf(services).state.getState().readings[regionId],
      now: services.clock.now(),
      serverOffsetMs: services.clock.serverOffset(),
      utcOffsetMinutes: services.clock.utcOffsetMinutes(),
    });
    // The system rations widget reloads, so an unchanged snapshot is not sent again.
    const text = JSON.stringify(snapshot);
    if (text !== published) await services.glance.publish(snapshot);
    published = text;
    return 'done';
  });
});

export function watchGlance(services: Services): Unsubscribe[] {
  const publish = (): void => void glanceOf(services).run();
  publish();
  return [airOf(services).state.subscribe(publish), settingsOf(services).state.subscribe(publish)];
}

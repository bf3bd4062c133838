import type { Unsubscribe } from '../types/common';
import type { Services } from '../types/services';
import { MINUTE } from '../utils/time';
import { airOf } from './air';
import { alertsOf, watchAlerts } from './alerts';
import { watchGlance } from './glance';
import { nowOf } from './now';
import { refreshPlacesIfDue } from './places';
import { settingsOf } from './settings';
import { syncOf, watchSync } from './sync';
import { toastOf } from './toast';

function wake(services: Services): void {
  const air = airOf(services);
  nowOf(services).tick();
  services.store.flush();
  services.vault.flush();
  // Fetching during onboarding lets Home open with a reading, but a toast there would mean nothing yet.
  void (settingsOf(services).state.getState().onboarded ? air.refresh() : air.refreshQuietly());
  void alertsOf(services).check();
  void syncOf(services).now();
  void refreshPlacesIfDue(services);
}

/** On the minute, so that a venue that shuts at six reads Closed at six. */
function tickEachMinute(services: Services): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(
      () => {
        nowOf(services).tick();
        wait();
      },
      MINUTE - (services.clock.now() % MINUTE),
    );
  };
  wait();
  return () => clearTimeout(timer);
}

/** Counted from launch and not from the minute, so that phones do not all ask in the same second. */
function refreshWhenDue(services: Services): Unsubscribe {
  const air = airOf(services);
  const timer = setInterval(() => {
    if (air.isDue())
      void (air.state.getState().connection === 'failed' ? air.refreshQuietly() : air.refresh());
  }, MINUTE);
  return () => clearInterval(timer);
}

/** Keeps the app's data current for as long as it has a screen. */
export function startApp(services: Services): Unsubscribe {
  const reportUnsaved = (): void => toastOf(services).show('common.saveFailed');
  wake(services);
  const stops = [
    services.store.onWriteRefused(reportUnsaved),
    services.vault.onWriteRefused(reportUnsaved),
    services.system.onForeground(() => wake(services)),
    settingsOf(services).state.subscribe(({ settings }, previous) => {
      if (settings.regionId !== previous.settings.regionId) void airOf(services).refresh();
    }),
    tickEachMinute(services),
    refreshWhenDue(services),
    watchAlerts(services),
    ...watchSync(services),
    ...watchGlance(services),
  ];
  return () => stops.forEach((stop) => stop());
}

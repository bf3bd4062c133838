import { createStore, useStore } from 'zustand';
import type { Unsubscribe } from '../types/common';
import type { PushStatus } from '../types/push';
import type { RegionId } from '../types/region';
import type { Services } from '../types/services';
import type { Settings } from '../types/settings';
import { translator } from '../utils/translate';
import { perApp, useServices } from './services';
import { settingsOf } from './settings';

export interface AlertsState extends PushStatus {
  /** Whether this phone may show notifications. Undefined until the system has said. */
  allowed?: boolean;
  /** The user said no when asked, so only the system settings can help. */
  refused: boolean;
  mayRunInBackground: boolean;
}

/** Alerts follow the chosen area until the user first turns them on or picks a region. */
export function alertRegionOf({ alertsOn, alertRegionId, regionId, stamps }: Settings): RegionId {
  return alertsOn || stamps?.alerts ? alertRegionId : regionId;
}

export const alertsOf = perApp((services) => {
  const { push, tray } = services;
  const settings = settingsOf(services);
  const state = createStore<AlertsState>(() => ({
    ...push.status(),
    refused: false,
    mayRunInBackground: true,
  }));
  push.onStatus((status) => state.setState(status));

  /** A phone that cannot show a notice must not collect it, whatever a synced setting says. */
  function apply(): void {
    const { language, alertsOn, alertRegionId, thresholdBand, quietStart, quietEnd } = settings.current();
    const { allowed } = state.getState();
    push.setLanguage(language);
    if (allowed === undefined) return;
    if (alertsOn && allowed)
      push.setAlertPrefs({ regionId: alertRegionId, thresholdBand, quietStart, quietEnd });
    else push.unregister();
  }

  return {
    state,
    apply,
    check: async (): Promise<void> => {
      const [allowed, mayRunInBackground] = await Promise.all([
        tray.isAllowed(),
        services.mayRunInBackground(),
      ]);
      state.setState(({ refused }) => ({ allowed, mayRunInBackground, refused: refused && !allowed }));
      apply();
      await push.check();
    },
    turnOn: async (): Promise<void> => {
      const allowed = await tray.askPermission();
      state.setState({ allowed, refused: !allowed });
      if (allowed) settings.edit({ alertsOn: true, alertRegionId: alertRegionOf(settings.current()) });
    },
    turnOff: (): void => settings.edit({ alertsOn: false }),
    sendTest: (): Promise<void> => {
      const { language } = settings.current();
      const t = translator(language);
      return tray.show({ id: 'test', title: t('notice.testTitle'), body: t('notice.testBody') }, language);
    },
  };
});

export function watchAlerts(services: Services): Unsubscribe {
  return settingsOf(services).state.subscribe(alertsOf(services).apply);
}

export function useAlerts(): AlertsState {
  return useStore(alertsOf(useServices()).state);
}

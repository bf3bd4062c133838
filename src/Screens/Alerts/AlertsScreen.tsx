import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Choice } from '../../components/Choice';
import { Intro } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { useWords } from '../../components/language';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { useTheme } from '../../components/theme';
import { alertsOf, useAlerts } from '../../state/alerts';
import { useNow } from '../../state/now';
import { useServices } from '../../state/services';
import { useSettings } from '../../state/settings';
import { formatAgo } from '../../utils/formatTime';
import { AlertRegion } from './AlertRegion';
import { QuietHours } from './QuietHours';
import { RecentAlerts } from './RecentAlerts';
import { Threshold } from './Threshold';

export function AlertsScreen(): ReactNode {
  const { t } = useWords();
  const caution = useTheme().tone('Elevated');
  const services = useServices();
  const now = useNow();
  const { turnOn, turnOff, sendTest } = alertsOf(services);
  const { allowed, refused, waiting, checkedAt, recent, mayRunInBackground } = useAlerts();
  const wanted = useSettings((settings) => settings.alertsOn);
  const on = wanted && allowed === true;
  const lastCheck = checkedAt
    ? t('alerts.checked', { ago: formatAgo(t, Date.parse(checkedAt), now) })
    : t('alerts.notChecked');

  return (
    <Screen title={t('alerts.title')}>
      <Intro scene="alerts" title={t('alerts.promise')} />
      <RowCard>
        <Choice
          role="switch"
          icon="bell"
          title={t('alerts.toggle')}
          detail={on ? lastCheck : t('alerts.off')}
          checked={on}
          onPress={on ? turnOff : () => void turnOn()}
        />
      </RowCard>
      {refused ? (
        <Note
          role="alert"
          icon="warning"
          tone={caution}
          strong
          title={t('alerts.blockedTitle')}
          body={t('alerts.blocked')}
        >
          <Button
            kind="secondary"
            label={t('alerts.openSettings')}
            onPress={() => void services.tray.openSettings()}
          />
        </Note>
      ) : (
        wanted &&
        allowed === false && (
          <Note
            icon="warning"
            tone={caution}
            strong
            title={t('alerts.needsPermissionTitle')}
            body={t('alerts.needsPermission')}
          >
            <Button label={t('alerts.allow')} onPress={() => void turnOn()} />
          </Note>
        )
      )}
      {on && waiting && (
        <Note icon="offline" tone={caution} title={t('account.waiting')} body={t('alerts.unsent')} />
      )}
      {on && !mayRunInBackground && (
        <Note
          icon="warning"
          tone={caution}
          title={t('alerts.noBackgroundTitle')}
          body={t('alerts.noBackground')}
        />
      )}
      <Footnote>{t('alerts.canBeLate')}</Footnote>
      <AlertRegion />
      <Threshold />
      <QuietHours />
      {on && <Button kind="secondary" icon="bell" label={t('alerts.test')} onPress={() => void sendTest()} />}
      {(on || recent.length > 0) && <RecentAlerts notices={recent} />}
    </Screen>
  );
}

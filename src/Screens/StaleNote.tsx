import type { ReactNode } from 'react';
import { useWords } from '../components/language';
import { Note } from '../components/Note';
import { useTheme } from '../components/theme';
import { useRefreshFailed } from '../state/air';
import { useNow } from '../state/now';
import type { Air } from '../utils/air';
import { formatAgo } from '../utils/formatTime';

/** Gives the reading's age when it is out of date or could not be refreshed. */
export function StaleNote({ air: { reading, freshness } }: { air: Air }): ReactNode {
  const { t } = useWords();
  const { tone } = useTheme();
  const now = useNow();
  const failed = useRefreshFailed();
  const age = reading && t('air.age', { ago: formatAgo(t, Date.parse(reading.timestamp), now) });

  if (reading && freshness !== 'fresh') {
    return (
      <Note role="alert" icon="clock" tone={tone('Elevated')} strong title={t('air.stale')} body={age} />
    );
  }
  return (
    failed && (
      <Note icon="offline" tone={tone(null)} title={t('air.offline')} body={age ?? t('air.offlineEmpty')} />
    )
  );
}

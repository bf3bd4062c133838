import type { ReactNode } from 'react';
import { useWords } from '../../components/language';
import { Note } from '../../components/Note';
import { useTheme } from '../../components/theme';
import type { TextKey } from '../../types/language';
import type { Air } from '../../utils/air';
import { guidanceFor } from '../../utils/guidance';
import { StaleNote } from '../StaleNote';
import { useMoment } from '../useMoment';

export function GuidanceCards({ air }: { air: Air }): ReactNode {
  const { t } = useWords();
  const { tone, psiTone } = useTheme();
  const moment = useMoment();
  const guidance = guidanceFor(air);
  const advice = (key: TextKey): string =>
    air.freshness === 'stale'
      ? `${t('guidance.basedOn', { time: moment(air.reading.timestamp) })} ${t(key)}`
      : t(key);

  return (
    <>
      <StaleNote air={air} />
      <Note
        icon="outdoors"
        tone={tone(air.band)}
        title={t('guidance.outdoors.title')}
        body={advice(guidance.outdoors)}
      />
      <Note icon="home" tone={tone(air.band)} title={t('guidance.home.title')} body={advice(guidance.home)} />
      {guidance.psi && air.psi && (
        <Note
          icon="warning"
          tone={psiTone(air.psi.level)}
          title={t('guidance.psi.title', { level: t(`psi.${air.psi.level}`) })}
          body={t(guidance.psi)}
        />
      )}
      {guidance.urgent && (
        <Note
          icon="health"
          tone={tone('High')}
          title={t('guidance.urgent.title')}
          body={t('guidance.urgent.body')}
        />
      )}
    </>
  );
}

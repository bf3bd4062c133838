import type { ReactNode } from 'react';
import { BandMark } from '../../components/Band';
import { RowCard } from '../../components/Card';
import { Choice } from '../../components/Choice';
import { Footnote } from '../../components/Footnote';
import { useWords } from '../../components/language';
import { Section } from '../../components/Section';
import { useEditSettings, useSettings } from '../../state/settings';
import { BANDS } from '../../utils/bands';

export function Threshold(): ReactNode {
  const { t } = useWords();
  const edit = useEditSettings();
  const threshold = useSettings((settings) => settings.thresholdBand);
  return (
    <>
      <Section title={t('alerts.threshold')} />
      <RowCard role="radiogroup" aria-label={t('alerts.threshold')}>
        {BANDS.map(
          ({ key, min }) =>
            key !== 'Normal' && (
              <Choice
                key={key}
                role="radio"
                leading={<BandMark band={key} size={16} />}
                title={t(`band.${key}`)}
                detail={t(`alerts.meaning.${key}`, { min })}
                checked={key === threshold}
                onPress={() => edit({ thresholdBand: key })}
              />
            ),
        )}
      </RowCard>
      <Footnote>{t('alerts.limit')}</Footnote>
    </>
  );
}

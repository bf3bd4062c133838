import type { ReactNode } from 'react';
import { Chip, Chips } from '../../components/Chip';
import { useWords } from '../../components/language';
import { Note } from '../../components/Note';
import { Section } from '../../components/Section';
import { alertRegionOf } from '../../state/alerts';
import { useEditSettings, useSettings } from '../../state/settings';
import { REGION_IDS } from '../../types/region';

export function AlertRegion(): ReactNode {
  const { t } = useWords();
  const edit = useEditSettings();
  const watched = useSettings(alertRegionOf);
  const home = useSettings((settings) => settings.regionId);
  return (
    <>
      <Section title={t('alerts.region')} />
      <Chips role="radiogroup" aria-label={t('alerts.region')}>
        {REGION_IDS.map((regionId) => (
          <Chip
            key={regionId}
            role="radio"
            label={t(`region.${regionId}`)}
            active={regionId === watched}
            onPress={() => edit({ alertRegionId: regionId })}
          />
        ))}
      </Chips>
      {watched !== home && (
        <Note
          icon="info"
          title={t('alerts.otherRegion', { watched: t(`region.${watched}`), home: t(`region.${home}`) })}
        />
      )}
    </>
  );
}

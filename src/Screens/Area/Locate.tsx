import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { useWords } from '../../components/language';
import { Note } from '../../components/Note';
import { Problem } from '../../components/Problem';
import { useServices } from '../../state/services';
import type { RegionId } from '../../types/region';
import type { LocationOutcome } from '../../types/services';

/** A coarse position near a border can be wrong, so the region is shown before it is used. */
export function Locate({ onChoose }: { onChoose: (regionId: RegionId) => void }): ReactNode {
  const { t } = useWords();
  const { location } = useServices();
  const [outcome, setOutcome] = useState<LocationOutcome | 'locating'>();

  function locate(): void {
    setOutcome('locating');
    location.findRegion().then(setOutcome, () => setOutcome('unavailable'));
  }

  if (typeof outcome === 'object') {
    const region = t(`region.${outcome.regionId}`);
    return (
      <Note
        role="alert"
        icon="locate"
        title={t(outcome.abroad ? 'area.abroad' : 'area.found', { region })}
        body={t(outcome.abroad ? 'area.nearest' : 'area.rough', { region })}
      >
        <Button label={t('area.use', { region })} onPress={() => onChoose(outcome.regionId)} />
      </Note>
    );
  }
  return (
    <>
      <Button icon="locate" label={t('area.useLocation')} busy={outcome === 'locating'} onPress={locate} />
      {outcome === 'denied' || outcome === 'unavailable' ? (
        <Problem message={t(`area.${outcome}`)} />
      ) : (
        <Footnote>{t('area.private')}</Footnote>
      )}
    </>
  );
}

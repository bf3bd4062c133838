import type { ReactNode } from 'react';
import { useWords } from '../../components/language';
import { Note } from '../../components/Note';

export function Disclaimer(): ReactNode {
  const { t } = useWords();
  return (
    <>
      <Note icon="health" title={t('disclaimer.medicalTitle')} body={t('disclaimer.medical')} />
      <Note icon="wind" title={t('disclaimer.regionalTitle')} body={t('disclaimer.regional')} />
      <Note icon="pin" title={t('disclaimer.venuesTitle')} body={t('disclaimer.venues')} />
      <Note icon="info" title={t('disclaimer.independentTitle')} body={t('disclaimer.independent')} />
    </>
  );
}

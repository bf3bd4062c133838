import type { ReactNode } from 'react';
import { Footnote } from '../components/Footnote';
import { useWords } from '../components/language';
import { useServices } from '../state/services';
import { SINGAPORE_OFFSET_MINUTES } from '../utils/time';

/** Says once, for a screen full of times, that they are Singapore's. Nothing when the phone is there too. */
export function ZoneFootnote(): ReactNode {
  const { t } = useWords();
  const abroad = useServices().clock.utcOffsetMinutes() !== SINGAPORE_OFFSET_MINUTES;
  return abroad && <Footnote>{t('time.allInSingapore')}</Footnote>;
}

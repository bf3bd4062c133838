import type { ReactNode } from 'react';
import { Footnote } from '../../components/Footnote';
import { useWords } from '../../components/language';
import { Note } from '../../components/Note';
import { Section } from '../../components/Section';
import { useTheme } from '../../components/theme';
import type { Notice } from '../../types/alerts';
import { bandOf } from '../../utils/bands';
import { useMoment } from '../useMoment';

/** Worded in the past, so that an old notice is never read as the air now. */
export function RecentAlerts({ notices }: { notices: Notice[] }): ReactNode {
  const { t } = useWords();
  const { tone } = useTheme();
  const moment = useMoment();
  return (
    <>
      <Section title={t('alerts.recent')} />
      {notices.map(({ kind, shownAt, reading: { regionId, pm25OneHour } }) => (
        <Note
          key={shownAt}
          icon={kind === 'worsened' ? 'rising' : 'falling'}
          tone={tone(bandOf(pm25OneHour))}
          title={t(`alerts.${kind}`, {
            region: t(`region.${regionId}`),
            band: t(`band.${bandOf(pm25OneHour)}`),
          })}
          body={`${moment(shownAt)} · PM2.5 ${pm25OneHour}`}
        />
      ))}
      {!notices.length && <Footnote>{t('alerts.noneYet')}</Footnote>}
    </>
  );
}

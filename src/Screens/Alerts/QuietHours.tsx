import { useState, type ReactNode } from 'react';
import { RowCard } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { useWords } from '../../components/language';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useTheme } from '../../components/theme';
import { useServices } from '../../state/services';
import { useEditSettings, useSettings } from '../../state/settings';
import { SETTINGS_GROUPS } from '../../types/settings';
import { formatMinutes } from '../../utils/formatTime';
import { minutesOf } from '../../utils/time';

export function QuietHours(): ReactNode {
  const { t, language } = useWords();
  const { colours } = useTheme();
  const { TimePicker } = useServices();
  const edit = useEditSettings();
  const settings = useSettings((all) => all);
  const [picking, setPicking] = useState<'quietStart' | 'quietEnd'>();

  return (
    <>
      <Section title={t('alerts.quietHours')} />
      <RowCard>
        {SETTINGS_GROUPS.quiet.map((end) => (
          <Row
            key={end}
            icon={end === 'quietStart' ? 'moon' : 'sun'}
            title={t(`alerts.${end}`)}
            detail={formatMinutes(t, minutesOf(settings[end]))}
            onPress={() => setPicking(end)}
          />
        ))}
      </RowCard>
      <Footnote>{t(settings.quietStart === settings.quietEnd ? 'alerts.noQuiet' : 'alerts.quiet')}</Footnote>
      {picking && (
        <TimePicker
          title={t(`alerts.${picking}`)}
          value={settings[picking]}
          language={language}
          accent={colours.accent}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onCancel={() => setPicking(undefined)}
          onConfirm={(time) => {
            setPicking(undefined);
            edit({ [picking]: time });
          }}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { RowCard } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import type { IconName } from '../../components/Icon';
import { useWords } from '../../components/language';
import { LanguageChoices } from '../../components/LanguageChoices';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useSession } from '../../state/account';
import { useEditSettings } from '../../state/settings';
import type { InfoPage, StackProps } from '../../types/navigation';
import { useAreaName } from '../Area/useAreaName';

const INFO_PAGES: [InfoPage, IconName][] = [
  ['disclaimer', 'health'],
  ['privacy', 'privacy'],
  ['sources', 'sources'],
  ['about', 'info'],
];

export function SettingsScreen({ navigation }: StackProps<'Settings'>): ReactNode {
  const { t } = useWords();
  const edit = useEditSettings();
  const email = useSession()?.user.email;
  return (
    <Screen title={t('settings.title')} onBack={() => navigation.goBack()}>
      <RowCard>
        <Row
          icon="pin"
          title={t('settings.area')}
          detail={useAreaName()}
          onPress={() => navigation.navigate('AreaPicker')}
        />
        <Row
          icon="user"
          title={t('account.title')}
          detail={email ?? t('settings.accountOptional')}
          onPress={() => navigation.navigate('Account')}
        />
      </RowCard>
      <Section title={t('settings.language')} />
      <LanguageChoices onChoose={(language) => edit({ language })} />
      <Section title={t('settings.goodToKnow')} />
      <RowCard>
        {INFO_PAGES.map(([page, icon]) => (
          <Row
            key={page}
            icon={icon}
            title={t(`${page}.title`)}
            onPress={() => navigation.navigate('Info', { page })}
          />
        ))}
      </RowCard>
      <Footnote>{t('disclaimer.independent')}</Footnote>
    </Screen>
  );
}

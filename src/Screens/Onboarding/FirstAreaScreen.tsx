import type { ReactNode } from 'react';
import { useWords } from '../../components/language';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useEditSettings } from '../../state/settings';
import type { StackProps } from '../../types/navigation';
import { AreaChooser } from '../Area/AreaChooser';

/** Choosing an area ends onboarding, and the navigator moves to Home. */
export function FirstAreaScreen({ navigation }: StackProps<'FirstArea'>): ReactNode {
  const { t } = useWords();
  return (
    <Screen title={t('onboarding.area')} onBack={() => navigation.goBack()}>
      <Text colour="muted">{t('onboarding.regions')}</Text>
      <AreaChooser onChoose={useEditSettings()} />
    </Screen>
  );
}

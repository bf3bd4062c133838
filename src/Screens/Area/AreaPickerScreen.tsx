import type { ReactNode } from 'react';
import { useWords } from '../../components/language';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useEditSettings } from '../../state/settings';
import type { StackProps } from '../../types/navigation';
import { AreaChooser } from './AreaChooser';
import { useAreaName } from './useAreaName';

export function AreaPickerScreen({ navigation }: StackProps<'AreaPicker'>): ReactNode {
  const { t } = useWords();
  const edit = useEditSettings();
  return (
    <Screen title={t('area.title')} onBack={() => navigation.goBack()}>
      <Text colour="muted">{t('area.current', { area: useAreaName() })}</Text>
      <AreaChooser
        onChoose={(area) => {
          edit(area);
          navigation.goBack();
        }}
      />
    </Screen>
  );
}

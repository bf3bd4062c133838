import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SceneArt } from '../../components/art/SceneArt';
import { Button } from '../../components/Button';
import { useWords } from '../../components/language';
import { Screen } from '../../components/Screen';
import type { StackProps } from '../../types/navigation';
import { Disclaimer } from '../Settings/Disclaimer';

export function FirstNoticeScreen({ navigation }: StackProps<'FirstNotice'>): ReactNode {
  const { t } = useWords();
  return (
    <Screen title={t('onboarding.notice')} onBack={() => navigation.goBack()}>
      <View style={styles.picture}>
        <SceneArt scene="notice" width={190} />
      </View>
      <Disclaimer />
      <Button label={t('onboarding.understood')} onPress={() => navigation.navigate('FirstArea')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});

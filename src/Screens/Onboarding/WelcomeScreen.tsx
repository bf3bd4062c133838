import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SceneArt } from '../../components/art/SceneArt';
import { Button } from '../../components/Button';
import { useWords } from '../../components/language';
import { LanguageChoices } from '../../components/LanguageChoices';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useEditSettings } from '../../state/settings';
import type { StackProps } from '../../types/navigation';

export function WelcomeScreen({ navigation }: StackProps<'Welcome'>): ReactNode {
  const { t } = useWords();
  const edit = useEditSettings();
  const { width, height } = useWindowDimensions();
  return (
    <Screen>
      <View style={styles.welcome}>
        <SceneArt
          scene="welcome"
          width={Math.min(340, width - space.xxl, height > 740 ? height : height / 3.2)}
        />
        <Text variant="title" role="heading" language="en" centred>
          {t('app.name')}
        </Text>
        <Text colour="muted" centred>
          {t('onboarding.promise')}
        </Text>
      </View>
      <LanguageChoices onChoose={(language) => edit({ language })} />
      <Button label={t('common.continue')} onPress={() => navigation.navigate('FirstNotice')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingBottom: space.sm,
  },
});

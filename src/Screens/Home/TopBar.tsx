import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useWords } from '../../components/language';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { space, useTheme } from '../../components/theme';
import { useSettings } from '../../state/settings';

interface TopBarProps {
  refreshButton: ReactNode;
  onArea: () => void;
  onSettings: () => void;
}

export function TopBar({ refreshButton, onArea, onSettings }: TopBarProps): ReactNode {
  const { t } = useWords();
  const { colours } = useTheme();
  const region = t(`region.${useSettings((settings) => settings.regionId)}`);
  return (
    <View style={styles.bar}>
      <Tappable aria-label={t('home.changeArea', { region })} onPress={onArea} style={styles.area}>
        <Icon name="pin" colour={colours.ink} size={18} />
        <Text variant="heading">{region}</Text>
        <Icon name="chevronDown" colour={colours.ink} size={18} />
      </Tappable>
      {refreshButton}
      <IconButton icon="settings" label={t('settings.title')} onPress={onSettings} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  area: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1, marginRight: 'auto' },
});

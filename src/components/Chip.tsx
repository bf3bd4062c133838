import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { space, TARGET, useTheme } from './theme';

interface ChipProps extends Omit<TappableProps, 'style' | 'children'> {
  label: string;
  active: boolean;
  icon?: IconName;
}

export function Chip({ label, active, icon, ...rest }: ChipProps): ReactNode {
  const { colours } = useTheme();
  const text = active ? 'onAccent' : 'ink';
  const paint = {
    backgroundColor: colours[active ? 'accent' : 'card'],
    borderColor: colours[active ? 'accent' : 'line'],
  };
  return (
    <Tappable aria-checked={rest.role && active} style={[styles.chip, paint]} {...rest}>
      <Text variant="label" colour={text}>
        {label}
      </Text>
      {icon && <Icon name={icon} colour={colours[text]} size={16} />}
    </Tappable>
  );
}

export function Chips(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View style={styles.chips} {...props} />;
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: TARGET / 2,
  },
});

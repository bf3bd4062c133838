import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, space, useTheme, type ColourRole } from './theme';

const KINDS = {
  primary: { ground: 'accent', text: 'onAccent' },
  secondary: { ground: 'accentTint', text: 'accent' },
  danger: { ground: 'danger', text: 'onAccent' },
  plain: { ground: undefined, text: 'accent' },
} satisfies Record<string, { ground?: ColourRole; text: ColourRole }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({ label, onPress, kind = 'primary', icon, busy, disabled }: ButtonProps): ReactNode {
  const { colours } = useTheme();
  const ground = KINDS[kind].ground && (disabled ? 'line' : KINDS[kind].ground);
  const text = disabled ? 'muted' : KINDS[kind].text;
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, ground && { backgroundColor: colours[ground] }]}
    >
      {busy ? (
        <ActivityIndicator color={colours[text]} aria-hidden />
      ) : (
        icon && <Icon name={icon} colour={colours[text]} size={20} />
      )}
      <Text variant="strong" colour={text} centred>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
});

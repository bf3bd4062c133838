import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { radius, useTheme, type ColourRole } from './theme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  colour?: ColourRole;
  filled?: boolean;
  /** On a disc, to stand out from a picture. */
  raised?: boolean;
  busy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  colour = 'ink',
  filled,
  raised,
  busy,
}: IconButtonProps): ReactNode {
  const { colours } = useTheme();
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.button, raised && [styles.raised, { backgroundColor: colours.card }]]}
    >
      {busy ? (
        <ActivityIndicator color={colours[colour]} aria-hidden />
      ) : (
        <Icon name={icon} colour={colours[colour]} filled={filled} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  raised: { boxShadow: '0 1px 6px #0B1A1F47' },
});

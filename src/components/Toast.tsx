import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

const SHOWN_FOR = 5000;
const ABOVE_TAB_BAR = 76;

export function Toast({ message, onDone }: { message: string; onDone: () => void }): ReactNode {
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(onDone, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [onDone]);

  return (
    <View style={[styles.place, { bottom: bottom + ABOVE_TAB_BAR }]}>
      <View role="alert" style={[styles.toast, { backgroundColor: colours.ink }]}>
        <Icon name="warning" colour={colours.paper} size={18} />
        <Text variant="label" colour="paper">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
});

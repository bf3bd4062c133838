import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { radius, space, useTheme } from '../../components/theme';

/** A small label for the bottom corner of the gallery. */
export function Caption({ children }: { children: string }): ReactNode {
  const { colours } = useTheme();
  return (
    <Text variant="fixed" colour="muted" style={[styles.caption, { backgroundColor: colours.card }]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: {
    alignSelf: 'flex-end',
    margin: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
    overflow: 'hidden',
  },
});

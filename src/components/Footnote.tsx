import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" colour="muted" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: space.xs } });

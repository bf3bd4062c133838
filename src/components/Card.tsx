import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { radius, space, useTheme } from './theme';

export function useCardStyle(): StyleProp<ViewStyle> {
  const { colours } = useTheme();
  return [styles.card, { backgroundColor: colours.card, borderColor: colours.line }];
}

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[useCardStyle(), styles.padded, style]} {...rest} />;
}

/** A card of rows, with a line between each two. */
export function RowCard({ children, ...rest }: Omit<ViewProps, 'style'>): ReactNode {
  const { colours } = useTheme();
  return (
    <View style={useCardStyle()} {...rest}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.line, { backgroundColor: colours.line }]} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  line: { height: 1, marginHorizontal: space.lg },
});

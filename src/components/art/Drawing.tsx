import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Layer } from './layers';

interface Props<Role extends string> {
  /** From back to front. */
  layers: Layer<Role>[];
  palette: Record<Role, string>;
  viewBox: string;
  fit?: 'xMidYMid meet' | 'xMidYMid slice' | 'xMidYMax slice';
  style: StyleProp<ViewStyle>;
}

/** Draws a decorative picture, which screen readers and touches pass by. */
export function Drawing<Role extends string>({
  layers,
  palette,
  viewBox,
  fit = 'xMidYMid meet',
  style,
}: Props<Role>): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio={fit}>
        {layers.map(({ role, d, lineWidth }, index) =>
          lineWidth ? (
            <Path
              key={index}
              d={d}
              fill="none"
              stroke={palette[role]}
              strokeWidth={lineWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ) : (
            <Path key={index} d={d} fill={palette[role]} />
          ),
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { pointerEvents: 'none' } });

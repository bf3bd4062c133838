import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { BandKey } from '../types/reading';
import { BAND_LOOK, type Mark } from '../utils/bandLook';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';
import { useTextScale } from './typography';

const SHAPES: Record<Mark, string> = {
  circle: 'M6 1a5 5 0 1 0 0 10A5 5 0 0 0 6 1Z',
  diamond: 'M6 0l6 6-6 6-6-6Z',
  triangle: 'M6 .5 12 11H0Z',
  square: 'M1 1h10v10H1Z',
  ring: 'M6 1a5 5 0 1 0 0 10A5 5 0 0 0 6 1Zm0 2a3 3 0 1 1 0 6 3 3 0 0 1 0-6Z',
};

/** A band's shape, so that it can be told apart without colour. Null is an unknown band. */
export const BandMark = memo(function BandMark({
  band,
  size = 11,
}: {
  band: BandKey | null;
  size?: number;
}): ReactNode {
  const { tone } = useTheme();
  const side = size * Math.min(useTextScale(), 1.5);
  return (
    <Svg width={side} height={side} viewBox="0 0 12 12" style={styles.mark} aria-hidden>
      <Path d={SHAPES[BAND_LOOK[band ?? 'Unknown'].mark]} fill={tone(band).text} />
    </Svg>
  );
});

export function BandPill({ band, label }: { band: BandKey | null; label: string }): ReactNode {
  const { tint, text } = useTheme().tone(band);
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      <BandMark band={band} />
      <Text variant="tag" style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexShrink: 0 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.small,
  },
});

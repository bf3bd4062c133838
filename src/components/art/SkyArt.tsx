import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BandKey } from '../../types/reading';
import { useTheme } from '../theme';
import { useTextScale } from '../typography';
import { Drawing } from './Drawing';
import { skyPalette } from './skyPalette';
import { SIDE_VIEW, SKY_SIDES, SKYLINE, SKYLINE_VIEW } from './skyPictures';

/** The weather around the gauge. It covers a parent that has the band's tint. */
export const SkyArt = memo(function SkyArt({ band }: { band: BandKey | null }): ReactElement {
  const palette = skyPalette(band, useTheme().scheme, useTextScale());
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.sky]}>
      {band && (
        <View style={styles.sides}>
          {SKY_SIDES[band].map((layers, side) => (
            <Drawing key={side} layers={layers} palette={palette} viewBox={SIDE_VIEW} style={styles.side} />
          ))}
        </View>
      )}
      <Drawing
        layers={SKYLINE}
        palette={palette}
        viewBox={SKYLINE_VIEW}
        fit="xMidYMax slice"
        style={styles.skyline}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // Built from the bottom, as the status bar and a long headline both push the gauge down.
  sky: { justifyContent: 'flex-end', pointerEvents: 'none' },
  sides: { flexDirection: 'row', gap: 240, height: 150, marginBottom: 32 },
  side: { flex: 1 },
  skyline: { height: 80 },
});

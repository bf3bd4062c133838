import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { BAND_KEYS, type BandKey } from '../types/reading';
import { gaugePosition } from '../utils/bands';
import { Text } from './Text';
import { useTheme } from './theme';
import { NUMBER_FONT } from './typography';

const WIDTH = 232;
const HEIGHT = 126;
const RADIUS = 100;
const CENTRE = WIDTH / 2;
/** Of the whole arc, left free at each end of a band for its round cap. */
const INSET = 0.03;
const QUARTER = 1 / BAND_KEYS.length;

function pointAt(position: number): { x: number; y: number } {
  const angle = Math.PI * position;
  return { x: CENTRE - RADIUS * Math.cos(angle), y: CENTRE - RADIUS * Math.sin(angle) };
}

function arc(index: number): string {
  const from = pointAt(index * QUARTER + INSET);
  const to = pointAt((index + 1) * QUARTER - INSET);
  return `M${from.x} ${from.y}A${RADIUS} ${RADIUS} 0 0 1 ${to.x} ${to.y}`;
}

/** Keeps the knob on its own band's arc, so 55 and 56 are plainly on different sides of a gap. */
function knobAt(value: number, band: BandKey): { x: number; y: number } {
  const start = BAND_KEYS.indexOf(band) * QUARTER;
  return pointAt(start + INSET + ((gaugePosition(value) - start) / QUARTER) * (QUARTER - 2 * INSET));
}

interface GaugeProps {
  value: number | undefined;
  /** Null greys the gauge out. */
  band: BandKey | null;
  summary: string;
}

export const Gauge = memo(function Gauge({ value, band, summary }: GaugeProps): ReactNode {
  const { colours, tone } = useTheme();
  const knob = band && value !== undefined && knobAt(value, band);
  return (
    <View accessible role="img" aria-label={summary} style={styles.gauge}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        {BAND_KEYS.map((key, index) => (
          <Path
            key={key}
            d={arc(index)}
            fill="none"
            stroke={tone(band && key).colour}
            strokeOpacity={key === band ? 1 : 0.4}
            strokeWidth={key === band ? 16 : 12}
            strokeLinecap="round"
          />
        ))}
        {knob && (
          <Circle
            cx={knob.x}
            cy={knob.y}
            r={10}
            fill={colours.card}
            stroke={tone(band).text}
            strokeWidth={4}
          />
        )}
      </Svg>
      <Text colour={band ? 'ink' : 'muted'} language="en" centred style={styles.value}>
        {value ?? '–'}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  gauge: { width: WIDTH, height: HEIGHT, justifyContent: 'flex-end' },
  // Already four times body size, and it must stay on one line inside the arc, so it does not scale.
  value: { fontFamily: NUMBER_FONT, fontSize: 64, lineHeight: 80 },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useWords } from '../../components/language';
import { Text } from '../../components/Text';
import { space, useTheme } from '../../components/theme';
import type { Tone } from '../../utils/bandLook';
import { formatTime } from '../../utils/formatTime';
import { DAY, HOUR, startOfHour } from '../../utils/time';
import type { TrendPoint } from '../../utils/trend';

/** A shaded step of the scale, from the step before it up to `max`. */
export interface Zone {
  max: number;
  name: string;
  tone: Tone;
}

interface ChartProps {
  points: TrendPoint[];
  zones: Zone[];
  now: number;
  selected: TrendPoint;
  onSelect: (time: number) => void;
  summary: string;
}

const HEIGHT = 176;
const AXIS_WIDTH = 32;
const LABEL_HEIGHT = 16;
/** Where in its zone a name can go: the top or bottom of each third of the width. */
const LABEL_PLACES = (['flex-start', 'center', 'flex-end'] as const).flatMap((alignItems, third) =>
  (['flex-start', 'flex-end'] as const).map((justifyContent) => ({
    third,
    style: { alignItems, justifyContent },
  })),
);
/** Three labels share the width equally, so each is centred under one of these hours. */
const LABELLED_HOURS_AGO = [20, 12, 4];
/** Room for the newest point's dot. */
const MARGIN = 8;

/** The zones up to the one that holds the highest value, and always two, so that a calm day shows its margin. */
function visibleZones(zones: Zone[], highest: number): (Zone & { min: number })[] {
  const count = Math.max(2, zones.findIndex(({ max }) => highest * 1.05 <= max) + 1);
  return zones.slice(0, count).map((zone, index) => {
    const min = zones[index - 1]?.max ?? 0;
    return { ...zone, min, max: zone.max === Infinity ? Math.max(highest * 1.1, min * 1.3) : zone.max };
  });
}

export function Chart({ points, zones, now, selected, onSelect, summary }: ChartProps): ReactNode {
  const { t } = useWords();
  const { colours } = useTheme();
  const [width, setWidth] = useState(0);

  const shaded = visibleZones(zones, Math.max(...points.map(({ value }) => value)));
  const top = Math.max(...shaded.map(({ max }) => max));
  const end = startOfHour(now);
  const x = (time: number): number => (1 - (end - time) / DAY) * (width - MARGIN);
  const y = (value: number): number => (1 - value / top) * (HEIGHT - MARGIN);
  const line = points
    .map(({ time, value, joined }) => `${joined ? 'L' : 'M'}${x(time)} ${y(value)}`)
    .join('');

  /** Puts a zone's name where the line crosses it least. */
  function labelPlace(min: number, max: number): ViewStyle | undefined {
    const crossings = LABEL_PLACES.map(({ third, style }) => {
      const middle =
        style.justifyContent === 'flex-start' ? y(max) + LABEL_HEIGHT / 2 : y(min) - LABEL_HEIGHT / 2;
      return points
        .filter(({ time }) => Math.floor((3 * x(time)) / width) === third)
        .reduce((sum, { value }) => sum + Math.max(0, LABEL_HEIGHT - Math.abs(y(value) - middle)), 0);
    });
    return LABEL_PLACES[crossings.indexOf(Math.min(...crossings))]?.style;
  }

  const selectAt = (touch: { x: number }): void => {
    const gap = ({ time }: TrendPoint): number => Math.abs(x(time) - touch.x);
    onSelect(points.reduce((nearest, point) => (gap(point) < gap(nearest) ? point : nearest)).time);
  };
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-8, 8]).failOffsetY([-12, 12]).onUpdate(selectAt),
    Gesture.Tap().runOnJS(true).onEnd(selectAt),
  );

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <GestureHandlerRootView style={styles.plot}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            style={styles.plot}
            collapsable={false}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            {shaded.map(({ name, min, max, tone }) => (
              <View
                key={name}
                style={[
                  styles.zone,
                  labelPlace(min, max),
                  { top: y(max), bottom: min ? HEIGHT - y(min) : 0, backgroundColor: tone.tint },
                ]}
              >
                <Text variant="fixed" style={{ color: tone.text }}>
                  {name}
                </Text>
              </View>
            ))}
            <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
              <Rect x={x(selected.time) - 0.5} width={1} height={HEIGHT} fill={colours.outline} />
              <Path d={line} fill="none" stroke={colours.ink} strokeWidth={2} strokeLinejoin="round" />
              {points.map(({ time, value }) =>
                time === selected.time ? (
                  <Circle
                    key={time}
                    cx={x(time)}
                    cy={y(value)}
                    r={5}
                    fill={colours.card}
                    stroke={colours.ink}
                    strokeWidth={3}
                  />
                ) : (
                  <Circle key={time} cx={x(time)} cy={y(value)} r={2.5} fill={colours.ink} />
                ),
              )}
            </Svg>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      {shaded.map(({ min }) => (
        <Text
          key={min}
          variant="fixed"
          colour="muted"
          language="en"
          style={[styles.value, { top: y(min) - 8 }]}
        >
          {min}
        </Text>
      ))}
      <View style={styles.times}>
        {LABELLED_HOURS_AGO.map((hours) => (
          <Text key={hours} variant="fixed" colour="muted" centred style={styles.time}>
            {formatTime(t, end - hours * HOUR)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingLeft: AXIS_WIDTH },
  plot: { height: HEIGHT, borderRadius: space.sm, overflow: 'hidden' },
  zone: { position: 'absolute', left: 0, right: 0, paddingHorizontal: 6, paddingVertical: 1 },
  value: { position: 'absolute', left: 0, width: AXIS_WIDTH - space.xs, textAlign: 'right' },
  times: { flexDirection: 'row', marginTop: space.xs, marginRight: MARGIN },
  time: { flex: 1 },
});

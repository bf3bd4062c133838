import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { useWords } from '../../components/language';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useNow } from '../../state/now';
import type { TrendPoint } from '../../utils/trend';
import { useMoment } from '../useMoment';
import { Chart, type Zone } from './Chart';

interface ChartCardProps {
  title: string;
  points: TrendPoint[];
  zones: Zone[];
  /** Names the step of the scale that a value is in. */
  describe: (value: number) => ReactNode;
}

export function ChartCard({ title, points, zones, describe }: ChartCardProps): ReactNode {
  const { t } = useWords();
  const now = useNow();
  const moment = useMoment();
  const [tappedTime, setTappedTime] = useState<number>();
  const latest = points.at(-1);
  const selected = points.find(({ time }) => time === tappedTime) ?? latest;
  const values = points.map(({ value }) => value);
  const enough = latest && selected && points.length >= 2;

  return (
    <Card>
      <View>
        <View style={styles.header}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {enough && describe(selected.value)}
        </View>
        <Text variant="label" colour="muted" aria-live="polite">
          {enough
            ? t('trends.point', { value: selected.value, time: moment(selected.time) })
            : t('trends.notEnough')}
        </Text>
      </View>
      {enough && (
        <Chart
          points={points}
          zones={zones}
          now={now}
          selected={selected}
          onSelect={setTappedTime}
          summary={t('trends.summary', {
            title,
            n: points.length,
            low: Math.min(...values),
            high: Math.max(...values),
            latest: latest.value,
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});

import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SkyArt } from '../../components/art/SkyArt';
import { BandMark } from '../../components/Band';
import { Gauge } from '../../components/Gauge';
import { Icon } from '../../components/Icon';
import { useWords } from '../../components/language';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { radius, space, useTheme } from '../../components/theme';
import { useCramped } from '../../components/typography';
import { useFirstFrameDone } from '../../components/useFirstFrameDone';
import { useAir, useReadings } from '../../state/air';
import { useNow } from '../../state/now';
import type { RegionId } from '../../types/region';
import { guidanceFor } from '../../utils/guidance';
import { directionOf } from '../../utils/trend';
import { useMoment } from '../useMoment';

interface AirPanelProps {
  regionId: RegionId;
  loading: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** The answer in words, then the number, its time and its source. */
export function AirPanel({ regionId, loading, onPress, children }: AirPanelProps): ReactNode {
  const { t } = useWords();
  const { colours, tone } = useTheme();
  const settled = useFirstFrameDone();
  const cramped = useCramped();
  const moment = useMoment();
  const air = useAir(regionId);
  const direction = directionOf(useReadings(regionId), useNow());
  const { reading, band, psi } = air;
  const { tint, text } = tone(band);
  const bandName = t(`band.${band ?? 'Unknown'}`);
  const psiLine = psi && t('home.psi', { value: psi.value, level: t(`psi.${psi.level}`) });

  return (
    <View>
      <View style={[styles.overscroll, { backgroundColor: tint }]} />
      <View style={[styles.panel, { backgroundColor: tint }]}>
        {settled && <SkyArt band={band} />}
        {children}
        <Text variant="title" role="heading" centred>
          {t(loading ? 'home.checking' : guidanceFor(air).verdict)}
        </Text>
        {/* A shortcut for fingers. The button below does the same, and is the one that is announced. */}
        <Pressable onPress={onPress} accessible={false} tabIndex={-1} style={styles.centre}>
          <Gauge
            value={reading?.pm25OneHour}
            band={band}
            summary={band ? t('home.gauge', { value: reading.pm25OneHour, band: bandName }) : bandName}
          />
          <Text variant="caption" centred style={{ color: text }}>
            {t('air.pm25')} · {t('air.unit')}
          </Text>
          <View style={styles.band}>
            <View style={styles.pair}>
              <BandMark band={band} size={15} />
              <Text variant="heading" style={{ color: text }}>
                {bandName}
              </Text>
            </View>
            {direction && (
              <View style={styles.pair}>
                <Icon name={direction} colour={text} size={18} />
                <Text variant="label" style={{ color: text }}>
                  {t(`direction.${direction}`)}
                </Text>
              </View>
            )}
          </View>
        </Pressable>
        {reading && (
          <Tappable
            onPress={onPress}
            accessibilityHint={t('trends.title')}
            style={[styles.details, { backgroundColor: colours.card }]}
          >
            <View style={styles.lines}>
              <Text variant="label">
                {psi && psi.timestamp !== reading.timestamp
                  ? `${psiLine} (${moment(psi.timestamp)})`
                  : (psiLine ?? t('home.noPsi'))}
              </Text>
              <Text variant="caption" colour="muted">
                {t('air.updated', { time: moment(reading.timestamp) })} · NEA
              </Text>
            </View>
            {!cramped && <Icon name="chart" colour={colours.accent} size={20} />}
            <Icon name="chevronRight" colour={colours.muted} size={18} />
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Continues the sky above the page while iOS lets it be pulled down.
  overscroll: { position: 'absolute', bottom: '100%', width: '100%', height: 1000 },
  panel: {
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
    paddingTop: space.xs,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  centre: { alignItems: 'center', marginTop: space.xs },
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
    maxWidth: '100%',
    marginTop: space.xs,
  },
  pair: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
  lines: { flexShrink: 1, marginRight: space.md },
});

import { useEffect, useState, type ReactNode } from 'react';
import { BandPill } from '../../components/Band';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { useWords } from '../../components/language';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme';
import { useAir, useRefreshFailed, useReadings, useRefreshAir } from '../../state/air';
import { useNow } from '../../state/now';
import type { StackProps } from '../../types/navigation';
import { bandOf, BANDS, PSI_LEVELS, psiLevelOf } from '../../utils/bands';
import { directionOf, trendPoints } from '../../utils/trend';
import { StaleNote } from '../StaleNote';
import { ZoneFootnote } from '../ZoneFootnote';
import { ChartCard } from './ChartCard';

export function TrendsScreen({ navigation, route }: StackProps<'Trends'>): ReactNode {
  const { regionId } = route.params;
  const { t } = useWords();
  const { tone, psiTone } = useTheme();
  const now = useNow();
  const air = useAir(regionId);
  const readings = useReadings(regionId);
  const offline = useRefreshFailed();
  const refresh = useRefreshAir();
  const [loading, setLoading] = useState(true);
  useEffect(() => void refresh(regionId).then(() => setLoading(false)), [refresh, regionId]);

  const pm25 = trendPoints(readings, 'pm25OneHour', now);
  const direction = directionOf(readings, now);
  const region = t(`region.${regionId}`);

  return (
    <Screen title={t('trends.title')} onBack={() => navigation.goBack()}>
      <Text colour="muted">{direction ? t(`trends.${direction}`, { region }) : region}</Text>
      <StaleNote air={air} />
      {pm25.length >= 2 ? (
        <>
          <ChartCard
            title={t('air.pm25')}
            points={pm25}
            zones={BANDS.map(({ key, max }) => ({ max, name: t(`band.${key}`), tone: tone(key) }))}
            describe={(value) => <BandPill band={bandOf(value)} label={t(`band.${bandOf(value)}`)} />}
          />
          <ChartCard
            title={t('air.psi')}
            points={trendPoints(readings, 'psi24h', now)}
            zones={PSI_LEVELS.map(({ key, max }) => ({ max, name: t(`psi.${key}`), tone: psiTone(key) }))}
            describe={(value) => (
              <Text variant="label" style={{ color: psiTone(psiLevelOf(value)).text }}>
                {t(`psi.${psiLevelOf(value)}`)}
              </Text>
            )}
          />
          <Footnote>{t('trends.hint')}</Footnote>
          <ZoneFootnote />
        </>
      ) : loading ? (
        <Skeleton cardHeight={260} />
      ) : (
        <EmptyState
          scene={offline ? 'offline' : 'noData'}
          title={t('trends.notEnough')}
          body={t('trends.comeBack')}
        />
      )}
      <Note icon="info" title={t('trends.whyTitle')} body={t('trends.why')} />
    </Screen>
  );
}

import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Footnote } from '../../components/Footnote';
import { useWords } from '../../components/language';
import { Frame, useScrollProps } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { useTheme } from '../../components/theme';
import { useFirstFrameDone } from '../../components/useFirstFrameDone';
import { useRefresh } from '../../components/useRefresh';
import { useAir, useAirLoading, useRefreshAir } from '../../state/air';
import { useSettings } from '../../state/settings';
import type { TabProps } from '../../types/navigation';
import type { RegionId } from '../../types/region';
import { ZoneFootnote } from '../ZoneFootnote';
import { AirPanel } from './AirPanel';
import { GuidanceCards } from './GuidanceCards';
import { PlacesStrip } from './PlacesStrip';
import { RegionTiles } from './RegionTiles';
import { TopBar } from './TopBar';

const PRELOAD_AFTER = 400;

export function HomeScreen({ navigation }: TabProps<'Home'>): ReactNode {
  const { t } = useWords();
  const { tone } = useTheme();
  const regionId = useSettings((settings) => settings.regionId);
  const air = useAir(regionId);
  const loading = useAirLoading(air.band !== null);
  const refresh = useRefresh(useRefreshAir());
  const { contentContainerStyle } = useScrollProps();
  const settled = useFirstFrameDone();
  const page = useRef<ScrollView>(null);
  useScrollToTop(page);
  // Places is the usual next stop, so it is built while the verdict is being read.
  useEffect(() => {
    const timer = setTimeout(() => navigation.isFocused() && navigation.preload('VenueList'), PRELOAD_AFTER);
    return () => clearTimeout(timer);
  }, [navigation]);
  const openTrends = (region: RegionId): void => navigation.navigate('Trends', { regionId: region });

  return (
    <Frame statusBarColour={tone(air.band).tint}>
      <ScrollView ref={page} refreshControl={refresh.control}>
        <AirPanel regionId={regionId} loading={loading} onPress={() => openTrends(regionId)}>
          <TopBar
            refreshButton={refresh.button}
            onArea={() => navigation.navigate('AreaPicker')}
            onSettings={() => navigation.navigate('Settings')}
          />
        </AirPanel>
        <View style={contentContainerStyle}>
          {loading ? <Skeleton cardHeight={84} /> : <GuidanceCards air={air} />}
          {settled && (
            <>
              <Section
                title={t('home.places')}
                link={{ label: t('home.seeAll'), onPress: () => navigation.navigate('VenueList') }}
              />
              <PlacesStrip onOpen={(venueId) => navigation.navigate('VenueDetail', { venueId })} />
              <Section
                title={t('home.regions')}
                link={{ label: t('home.trends'), onPress: () => openTrends(regionId) }}
              />
              <RegionTiles current={regionId} onOpen={openTrends} />
              <ZoneFootnote />
              <Footnote>{t('home.credit')}</Footnote>
            </>
          )}
        </View>
      </ScrollView>
    </Frame>
  );
}

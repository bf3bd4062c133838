import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BandMark } from '../../components/Band';
import { useWords } from '../../components/language';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { radius, space, useTheme } from '../../components/theme';
import { useTextScale } from '../../components/typography';
import { useAir } from '../../state/air';
import { REGION_IDS, type RegionId } from '../../types/region';
import { formatBand } from '../../utils/bandText';

interface RegionTileProps {
  regionId: RegionId;
  current: boolean;
  onPress: () => void;
}

function RegionTile({ regionId, current, onPress }: RegionTileProps): ReactNode {
  const { t } = useWords();
  const air = useAir(regionId);
  const { reading, band } = air;
  const { tint, text } = useTheme().tone(band);
  const paint = { flexBasis: 88 * useTextScale(), backgroundColor: tint, borderColor: current ? text : tint };
  return (
    <Tappable onPress={onPress} style={[styles.tile, paint]}>
      <Text variant="label">{t(`region.${regionId}`)}</Text>
      <View style={styles.value}>
        <BandMark band={band} size={12} />
        <Text variant="heading" language="en" style={{ color: text }}>
          {band ? reading.pm25OneHour : '–'}
        </Text>
      </View>
      <Text variant="caption" centred style={{ color: text }}>
        {formatBand(t, air)}
      </Text>
    </Tappable>
  );
}

interface RegionTilesProps {
  current: RegionId;
  onOpen: (regionId: RegionId) => void;
}

export function RegionTiles({ current, onOpen }: RegionTilesProps): ReactNode {
  return (
    <View style={styles.tiles}>
      {REGION_IDS.map((regionId) => (
        <RegionTile
          key={regionId}
          regionId={regionId}
          current={regionId === current}
          onPress={() => onOpen(regionId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    maxWidth: '100%',
    padding: space.sm,
    borderWidth: 1.5,
    borderRadius: radius.card,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

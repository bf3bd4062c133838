import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { useWords } from '../../components/language';
import { Text } from '../../components/Text';
import { space, useTheme } from '../../components/theme';
import { COST_CEILINGS, type Venue } from '../../types/venue';

function Fact({ icon, title, detail }: { icon: IconName; title: string; detail?: string }): ReactNode {
  const { colours } = useTheme();
  return (
    <View style={styles.fact}>
      <Icon name={icon} colour={colours.accent} size={20} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {detail !== undefined && (
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

export function Facts({ venue }: { venue: Venue }): ReactNode {
  const { t, local } = useWords();
  const { costTier, indoorPart, nearestMrt } = venue;
  return (
    <Card>
      <Fact icon="ages" title={t('venue.suggestedAges', { min: venue.ageMin, max: venue.ageMax })} />
      <Fact
        icon="cost"
        title={costTier === 'free' ? t('filter.cost') : t(`costRange.${costTier}`, COST_CEILINGS)}
        detail={local(venue.costNote)}
      />
      {indoorPart && <Fact icon="indoors" title={t('venue.indoorPart')} detail={local(indoorPart)} />}
      <Fact icon="pin" title={t('venue.address')} detail={venue.address} />
      {nearestMrt && <Fact icon="train" title={t('venue.nearestMrt')} detail={local(nearestMrt)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});

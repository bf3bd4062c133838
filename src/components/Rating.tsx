import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { useWords } from './language';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';

export function Rating({ value }: { value: number }): ReactNode {
  const { t } = useWords();
  const { colours } = useTheme();
  const rating = value.toFixed(1);
  return (
    <View
      accessible
      role="img"
      aria-label={t('venue.rated', { rating })}
      style={[styles.rating, { backgroundColor: colours.paper }]}
    >
      <Icon name="star" colour={colours.caution} size={12} filled />
      <Text variant="tag" language="en">
        {rating}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rating: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.small,
  },
});

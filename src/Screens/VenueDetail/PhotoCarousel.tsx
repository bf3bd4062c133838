import { Image } from 'expo-image';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { Icon } from '../../components/Icon';
import { useWords } from '../../components/language';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { radius, space, useTheme } from '../../components/theme';

export default function PhotoCarousel({
  photos,
  credits,
}: {
  photos: string[];
  credits: string[];
}): ReactNode {
  const { t } = useWords();
  const { colours } = useTheme();
  const carousel = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(0);
  const several = photos.length > 1;

  return (
    <GestureHandlerRootView>
      <Carousel
        ref={carousel}
        data={photos}
        loop={several}
        scrollEnabled={several}
        onSnapToItem={setIndex}
        // Lets an upward drag that starts on a photo scroll the page.
        onConfigurePanGesture={(pan) => pan.activeOffsetX([-10, 10])}
        style={styles.fill}
        renderItem={({ item }) => (
          <Image source={item} accessibilityLabel="" cachePolicy="memory-disk" style={styles.fill} />
        )}
      />
      <Tappable
        accessibilityHint={t('venue.nextPhoto')}
        disabled={!several}
        onPress={() => carousel.current?.next()}
        style={[styles.caption, { backgroundColor: colours.card }]}
      >
        <Text variant="fixed">
          {t('venue.photo', { n: index + 1, total: photos.length, credit: credits[index] ?? '' })}
        </Text>
        {several && <Icon name="chevronRight" colour={colours.ink} size={16} />}
      </Tappable>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  caption: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.sheet,
  },
});

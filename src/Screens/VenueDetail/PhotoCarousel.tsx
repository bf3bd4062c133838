import { Image } from 'expo-image';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { useWords } from '../../components/language';
import { Tappable } from '../../components/Tappable';
import { Caption } from './Caption';

export default function PhotoCarousel({
  photos,
  credits,
}: {
  photos: string[];
  credits: string[];
}): ReactNode {
  const { t } = useWords();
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
          <Image
            source={item}
            draggable={false}
            accessibilityLabel=""
            cachePolicy="memory-disk"
            style={styles.fill}
          />
        )}
      />
      <Tappable
        accessibilityHint={t('venue.nextPhoto')}
        disabled={!several}
        onPress={() => carousel.current?.next()}
        style={styles.corner}
      >
        <Caption>
          {t('venue.photo', { n: index + 1, total: photos.length, credit: credits[index] ?? '' })}
        </Caption>
      </Tappable>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  corner: { position: 'absolute', right: 0, bottom: 0, maxWidth: '100%' },
});

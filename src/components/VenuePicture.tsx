import { Image } from 'expo-image';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Venue } from '../types/venue';
import { CategoryArt } from './art/CategoryArt';

interface VenuePictureProps {
  venue: Venue;
  photo?: string;
  style: StyleProp<ViewStyle>;
}

/** The illustration lies under the photo, so a photo that is slow or missing leaves no hole. */
export function VenuePicture({ venue, photo, style }: VenuePictureProps): ReactNode {
  // It is most of the work of drawing a card, so it follows the words by a moment, as a photo would.
  const drawn = useDeferredValue<Venue | null>(venue, null);
  return (
    <View style={[style, drawn?.id !== venue.id && styles.waiting]} aria-hidden>
      {drawn && <CategoryArt category={drawn.category} seed={drawn.id} />}
      {drawn && photo !== undefined && (
        <Image
          source={photo}
          recyclingKey={photo}
          accessibilityLabel=""
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ waiting: { opacity: 0 } });

import { Image } from 'expo-image';
import type { ReactNode } from 'react';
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
  return (
    <View style={style} aria-hidden>
      <CategoryArt category={venue.category} seed={venue.id} />
      {photo !== undefined && (
        <Image
          source={photo}
          accessibilityLabel=""
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

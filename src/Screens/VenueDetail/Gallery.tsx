import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../components/theme';
import { VenuePicture } from '../../components/VenuePicture';
import { useCover } from '../../state/extras';
import type { PlaceExtras } from '../../types/extras';
import type { Venue } from '../../types/venue';

// The carousel brings Reanimated, the app's largest library, so it loads only for a venue with photos.
const PhotoCarousel = lazy(() => import('./PhotoCarousel'));

export function Gallery({ venue, extras }: { venue: Venue; extras?: PlaceExtras }): ReactNode {
  return (
    <View style={styles.gallery}>
      <VenuePicture venue={venue} photo={useCover(venue)?.photo} style={StyleSheet.absoluteFill} />
      {extras !== undefined && extras.photos.length > 0 && (
        <Suspense>
          <PhotoCarousel key={extras.photos.join()} photos={extras.photos} credits={extras.photoCredits} />
        </Suspense>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: {
    height: 220,
    marginHorizontal: space.sm,
    marginTop: space.sm,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
});

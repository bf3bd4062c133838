import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../components/language';
import { radius, space } from '../../components/theme';
import { VenuePicture } from '../../components/VenuePicture';
import { useCover } from '../../state/extras';
import type { PlaceExtras } from '../../types/extras';
import type { Venue } from '../../types/venue';
import { Caption } from './Caption';

// The carousel brings Reanimated, the app's largest library, so it loads only for a venue with photos.
const PhotoCarousel = lazy(() => import('./PhotoCarousel'));

export function Gallery({ venue, extras }: { venue: Venue; extras?: PlaceExtras }): ReactNode {
  const { t } = useWords();
  const cover = useCover(venue)?.photo;
  return (
    <View style={styles.gallery}>
      <VenuePicture venue={venue} photo={cover} style={StyleSheet.absoluteFill} />
      {extras?.photos.length ? (
        <Suspense>
          <PhotoCarousel key={extras.photos.join()} photos={extras.photos} credits={extras.photoCredits} />
        </Suspense>
      ) : (
        // The drawing is of the kind of place, and must not be taken for this one.
        cover === undefined && <Caption>{t('venue.illustration')}</Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: {
    height: 220,
    justifyContent: 'flex-end',
    marginHorizontal: space.sm,
    marginTop: space.sm,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Category } from '../../types/venue';
import { useTheme } from '../theme';
import { CATEGORY_PICTURES, CATEGORY_VIEW } from './categoryPictures';
import { lookFor } from './colourways';
import { Drawing } from './Drawing';

interface Props {
  category: Category;
  /** The venue's id, which picks the colours and which way the picture faces. */
  seed: string;
}

/** A venue's picture until it has a photo. It covers its parent. */
export const CategoryArt = memo(function CategoryArt({ category, seed }: Props): ReactElement {
  const { palette, mirrored } = lookFor(seed, useTheme().scheme);
  return (
    <Drawing
      layers={CATEGORY_PICTURES[category]}
      palette={palette}
      viewBox={CATEGORY_VIEW}
      fit="xMidYMid slice"
      style={[StyleSheet.absoluteFill, mirrored && styles.mirrored]}
    />
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });

import { memo, type ReactElement } from 'react';
import { useTheme } from '../theme';
import { Drawing } from './Drawing';
import { kite } from './motifs';
import { PAINTS } from './palette';

const KITE = kite(78, 34, 1, 36);

/** The app icon's kite, in a square with no ground. */
export const KiteMark = memo(function KiteMark({ size }: { size: number }): ReactElement {
  const { scheme } = useTheme();
  return (
    <Drawing
      layers={KITE}
      palette={PAINTS[scheme]}
      viewBox="0 0 124 124"
      style={{ width: size, height: size }}
    />
  );
});

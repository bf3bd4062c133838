import { memo, type ReactElement } from 'react';
import { useTheme } from '../theme';
import { Drawing } from './Drawing';
import { PAINTS } from './palette';
import { SCENE_PICTURES, SCENE_VIEW } from './scenePictures';

export type Scene = keyof typeof SCENE_PICTURES;

interface Props {
  scene: Scene;
  width: number;
}

/** A 4:3 vignette for a first-run step or an empty state. */
export const SceneArt = memo(function SceneArt({ scene, width }: Props): ReactElement {
  const { scheme } = useTheme();
  return (
    <Drawing
      layers={SCENE_PICTURES[scene]()}
      palette={PAINTS[scheme]}
      viewBox={SCENE_VIEW}
      style={{ width, height: width * 0.75 }}
    />
  );
});

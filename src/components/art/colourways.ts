import type { Scheme } from '../../utils/bandLook';
import { type Paint, PAINTS } from './palette';

const COLOURWAYS = [
  {
    skin: '#E2A67C',
    light: { sky: '#D3ECF5', far: '#B7DDEC', floor: '#93C6DC', main: '#F9765C', second: '#16899F' },
    dark: { sky: '#1F4354', far: '#2A566A', floor: '#376B81', main: '#EE765E', second: '#3AAEC4' },
  },
  {
    skin: '#C58A62',
    light: { sky: '#FFE4D3', far: '#FCCFB6', floor: '#F0B192', main: '#1C95A3', second: '#EE6A55' },
    dark: { sky: '#4A3540', far: '#5F434C', floor: '#795558', main: '#35A8B4', second: '#EE7F68' },
  },
  {
    skin: '#F0C29C',
    light: { sky: '#E8E2F7', far: '#D5CCF0', floor: '#B8ACE2', main: '#6A6CC9', second: '#EE7396' },
    dark: { sky: '#32345A', far: '#424472', floor: '#55568B', main: '#9394E6', second: '#E87C9B' },
  },
  {
    skin: '#B9805A',
    light: { sky: '#FFF3CF', far: '#FAE3A4', floor: '#E9C98A', main: '#E8628A', second: '#3F86CC' },
    dark: { sky: '#1F4444', far: '#2A5755', floor: '#3A6E68', main: '#E57596', second: '#5B9FDE' },
  },
] as const;

export type CategoryPaint = Paint | keyof (typeof COLOURWAYS)[0]['light'];

/** The same seed always gives the same look, so that a place is known by it on every screen. */
export function lookFor(
  seed: string,
  scheme: Scheme,
): { palette: Record<CategoryPaint, string>; mirrored: boolean } {
  const hash = [...seed].reduce((sum, letter) => (sum * 131 + letter.charCodeAt(0)) % 65521, 0);
  const colourway = COLOURWAYS[(hash >> 1) % COLOURWAYS.length] ?? COLOURWAYS[0];
  return {
    palette: { ...PAINTS[scheme], ...colourway[scheme], skin: colourway.skin },
    mirrored: hash % 2 === 1,
  };
}

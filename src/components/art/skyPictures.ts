import type { BandKey } from '../../types/reading';
import { fill, type Layer, line } from './layers';
import { CANOPY, CLOUD, kite, storeys, TRUNK } from './motifs';
import { box, disc, dots, each, pill, put } from './shapes';
import type { SkyPaint } from './skyPalette';

type Picture = Layer<SkyPaint>[];

export const SKYLINE_VIEW = '-320 0 640 80';

/** Low in the middle, where the small text is. */
export const SKYLINE: Picture = [
  // Distant towers
  fill(
    'far',
    each('-312 30 -250 16 -208 34 -166 30 142 36 198 8 236 36 290 22', (x, y) => box(x, y, 26, 80)),
  ),
  // Housing blocks, trees and the ground
  fill(
    'near',
    each('-290 36 -195 10 161 20 256 30', (x, y) => box(x, y, 34, 80) + box(x + 11, y - 5, 12, 8)),
    each('-230 78 226 78', (x, y) => put(CANOPY + TRUNK, x, y, 0.6)),
    dots(12, '-150 78 -132 82 148 78 130 82'),
    'M-320 68Q0 82 320 68V80H-320z',
  ),
  // Corridors
  line(
    'far',
    2.5,
    each('-284 44 -189 18 167 28 262 38', (x, y) => storeys(x, y, 22, 5)),
  ),
];

export const SIDE_VIEW = '0 0 76 150';

/** Two bars of haze, joined by a waist. */
const DRIFT =
  'M-24 -12L14 -12C20 -12 20 -3 14 -3L8 -3C4 -3 4 3 8 3L26 3C32 3 32 12 26 12L-14 12C-20 12 -20 3 -14 3L-10 3C-6 3 -6 -3 -10 -3L-24 -3C-30 -3 -30 -12 -24 -12Z';

const haze = (role: SkyPaint, scale: number, points: string) =>
  fill(
    role,
    each(points, (x, y) => put(DRIFT, x, y, scale)),
  );
const sun = (radius: number) => fill('gold', disc(32, 50, radius));

/** What lies to the left and the right of the gauge. */
export const SKY_SIDES: Record<BandKey, [Picture, Picture]> = {
  Normal: [
    [
      line('tail', 0.8, 'M46 46Q58 96 32 116'),
      fill('cloud', put(CLOUD, 30, 128, 0.8)),
      ...kite(46, 46, 0.5, 24),
    ],
    [sun(17), fill('cloud', put(CLOUD, 42, 76), put(CLOUD, 26, 122, 0.5))],
  ],
  Elevated: [
    [haze('cloud', 0.9, '38 48'), fill('near', pill(14, 98, 36, 7))],
    [sun(17), haze('cloud', 0.9, '38 71'), fill('near', pill(26, 112, 32, 7))],
  ],
  High: [
    [haze('cloud', 1.1, '38 36'), haze('near', 1, '32 94')],
    [sun(16), haze('cloud', 1.1, '38 70'), haze('near', 1, '42 118')],
  ],
  VeryHigh: [
    [haze('near', 1.15, '37 30 36 116'), haze('cloud', 1.15, '39 72')],
    [sun(15), haze('near', 1.15, '38 16 38 112'), haze('cloud', 1.15, '37 67')],
  ],
};

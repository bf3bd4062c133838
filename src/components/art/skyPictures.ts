import type { BandKey } from '../../types/reading';
import { fill, type Layer, line } from './layers';
import { CANOPY, CLOUD, kite, PALM, storeys, TRUNK } from './motifs';
import { box, disc, each, pill, put } from './shapes';
import type { SkyPaint } from './skyPalette';

type Picture = Layer<SkyPaint>[];

export const SKYLINE_VIEW = '-320 0 640 80';

/** Low in the middle, where the small text is. */
export const SKYLINE: Picture = [
  // Distant towers
  fill(
    'far',
    each('-312 30 -250 16 -208 34 -172 24 -142 52 122 54 150 34 186 14 236 36 290 22', (x, y) =>
      box(x, y, 26, 80),
    ),
  ),
  // Housing blocks, trees and the ground
  fill(
    'near',
    each('-290 36 -198 10 162 24 256 30', (x, y) => box(x, y, 34, 80) + box(x + 11, y - 5, 12, 8)),
    each('-230 78 -146 78 222 78', (x, y) => put(CANOPY + TRUNK, x, y, 0.6)),
    put(PALM, 138, 78, 0.7),
    'M-320 68Q0 86 320 68V80H-320z',
  ),
  // Corridors
  line(
    'far',
    2.5,
    each('-284 44 -192 18 168 32 262 38', (x, y) => storeys(x, y, 22, 5)),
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
const sun = (radius: number) => fill('gold', disc(36, 42, radius));

/** What lies to the left and the right of the gauge. */
export const SKY_SIDES: Record<BandKey, [Picture, Picture]> = {
  Normal: [
    [fill('cloud', put(CLOUD, 30, 62, 0.9), put(CLOUD, 48, 124, 0.6)), ...kite(46, 34, 0.5, 24)],
    [sun(18), fill('cloud', put(CLOUD, 44, 68), put(CLOUD, 26, 118, 0.5))],
  ],
  Elevated: [
    [haze('cloud', 0.9, '38 48'), fill('near', pill(14, 98, 36, 7))],
    [sun(18), haze('cloud', 0.9, '40 60'), fill('near', pill(26, 112, 32, 7))],
  ],
  High: [
    [haze('cloud', 1.1, '38 36'), haze('near', 1, '32 94')],
    [sun(17), haze('cloud', 1.1, '38 54'), haze('near', 1, '44 110')],
  ],
  VeryHigh: [
    [haze('near', 1.2, '36 24 35 112'), haze('cloud', 1.2, '38 68')],
    [sun(16), haze('near', 1.2, '38 48 38 132'), haze('cloud', 1.2, '37 90')],
  ],
};

import { fill, type Layer, line } from './layers';
import { put } from './shapes';

// Shapes that several pictures share, each drawn about the point by which it is placed.

export const LEAF = 'M0 0C-9 -8 -7 -22 0 -30C7 -22 9 -8 0 0Z';
export const PETAL = 'M0 0C-13 -9 -7 -20 0 -20S13 -9 0 0Z';
export const CLOUD = 'M-18 0C-27 0 -26 -13 -16 -12C-15 -26 5 -27 8 -15C13 -18 20 -15 20 -10C27 -9 26 0 20 0Z';
export const SPARKLE = 'M0 -6Q1 -1 6 0Q1 1 0 6Q-1 1 -6 0Q-1 -1 0 -6Z';
export const HEART = 'M0 -5C4 -13 13 -9 11 -1Q9 5 1 10Q0 11 -1 10Q-9 5 -11 -1C-13 -9 -4 -13 0 -5Z';
/** A smile, or a closed eye. */
export const SMILE = 'M-3 0Q0 2 3 0Q2.5 2.5 0 2.5Q-2.5 2.5 -3 0Z';
export const PIN = 'M-2 -1Q-15 -15 -15 -25C-15 -45 15 -45 15 -25Q15 -15 2 -1Q0 1 -2 -1Z';

/** A rain tree's umbrella and its forked trunk, both placed by the foot. */
export const CANOPY =
  'M-32 -26C-43 -26 -42 -40 -31 -40C-30 -49 -20 -51 -15 -48C-10 -57 6 -57 11 -49C19 -53 29 -48 30 -41C42 -41 43 -26 32 -26Z';
export const TRUNK =
  'M-4 0Q0 -17 -21 -29L-17 -30Q-6 -24 -2 -18L-2 -33L1 -33L2 -17Q8 -25 19 -31L22 -29Q1 -16 4 0Z';

/** A whole palm, placed by the foot. */
export const PALM =
  'M-2 0Q-3 -22 2 -41Q-9 -39 -14 -28Q-17 -42 -3 -45Q-11 -48 -20 -44Q-12 -57 2 -48Q1 -55 -5 -60Q7 -60 6 -48Q17 -58 26 -46Q17 -48 10 -45Q23 -41 20 -28Q15 -39 5 -41Q1 -22 3 0Z';

const BOW = 'M0 -1.5L8 -6Q11 -7 11 -4L11 4Q11 7 8 6L0 1.5L-8 6Q-11 7 -11 4L-11 -4Q-11 -7 -8 -6Z';

/** The app icon's kite, placed by the crossing of its spars. */
export function kite(
  x: number,
  y: number,
  scale: number,
  degrees: number,
): Layer<'tail' | 'gold' | 'coral'>[] {
  const fly = (motif: string) => put(motif, x, y, scale, degrees);
  return [
    line('tail', Math.max(1.4, 3.6 * scale), fly('M0 54C0 68 14 68 14 80S2 92 4 102')),
    fill(
      'gold',
      fly('M0 -38L4 4L-39 0Q-39 -2 -37 -4Q-19 -19 -4 -36Q-2 -38 0 -38Z'),
      fly('M-4 -4L39 0Q39 2.5 37 5Q19 28 5 54Q2.5 58 0 58Z' + put(BOW, 5, 95, 0.8, 26)),
    ),
    fill(
      'coral',
      fly('M0 0L0 -38Q2 -38 4 -36Q19 -19 37 -4Q39 -2 39 0Z'),
      fly('M0 0L0 58Q-2.5 58 -5 54Q-19 28 -37 5Q-39 2.5 -39 0Z' + put(BOW, 13.6, 77, 1, -14)),
    ),
  ];
}

/** The open corridors of a housing block, as lines. */
export function storeys(x: number, y: number, width: number, count: number, gap = 7): string {
  return `M${x} ${y}h${width}` + `m${-width} ${gap}h${width}`.repeat(count - 1);
}

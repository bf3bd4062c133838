import { fill, type Layer, line } from './layers';
import { CANOPY, CLOUD, HEART, kite, LEAF, PALM, PIN, SMILE, SPARKLE, storeys, TRUNK } from './motifs';
import type { Paint } from './palette';
import { arch, box, disc, dots, each, fan, pill, put } from './shapes';

export const SCENE_VIEW = '-120 0 240 180';

/** Every scene stands on the same knoll under the same dome of sky. */
const DOME = fill('sky', 'M-88 160A100 100 0 1 1 88 160z');
const KNOLL = fill('grass', 'M-108 158Q0 134 108 158C117 161 115 170 106 170H-106C-115 170-117 161-108 158z');

const SHOE = 'M-3 -2L2 -2Q8 -1 7 3L-3 3Z';
const MAP = 'M-63 68l40-10 40 10 40-10v88l-40 10-40-10-40 10z';

const tufts = (points: string) => each(points, (x, y) => fan(LEAF, x, y, 0.7, [-42, 0, 42]));
const clouds = (points: string) => each(points, (x, y) => put(CLOUD, x, y, 0.8));
const sparkles = (points: string) => each(points, (x, y) => put(SPARKLE, x, y, 1.2));

/** The sky, bushes and grass behind a single subject. */
const stage = (cloudPoints: string) => [
  DOME,
  fill('cloud', clouds(cloudPoints)),
  fill('far', dots(20, '-72 142 70 144'), dots(14, '-46 146 44 148')),
  KNOLL,
  fill('leaf', tufts('-82 161 84 162')),
];

/** A black-naped oriole, placed by its perch. */
const oriole = (x: number, y: number) => [
  fill('gold', disc(x + 6, y - 16, 6), put('M-16 -16L0 -13L12 -15Q13 0 0 0Q-11 -1 -16 -16Z', x, y)),
  fill('ink', disc(x + 8, y - 17, 1), put(LEAF, x + 4, y - 7, 0.45, -75)),
  fill('coral', put('M11 -18L17 -16L11 -13Z', x, y)),
];

/** Worked out on demand, as most launches show none of them. */
export const SCENE_PICTURES = {
  welcome: () => [
    DOME,
    // Sun
    fill('gold', disc(-52, 34, 12)),
    fill('cloud', put(CLOUD, -68, 50), put(CLOUD, 88, 80, 0.7)),
    // Housing blocks
    fill('far', box(-88, 102, 26, 56), box(20, 122, 22, 34), box(70, 108, 22, 50)),
    fill('blush', box(44, 98, 30, 60), box(53, 93, 12, 8), box(-72, 120, 22, 36)),
    line(
      'sky',
      2,
      storeys(-83, 109, 16, 2, 6),
      storeys(-67, 127, 12, 3),
      storeys(25, 129, 12, 3),
      storeys(49, 105, 20, 6),
      storeys(78, 115, 9, 2),
    ),
    KNOLL,
    // Rain tree, palm and shadows
    fill('wood', put(TRUNK, 82, 160, 0.7)),
    fill(
      'leaf',
      put(CANOPY, 82, 160, 0.7),
      put(PALM, -96, 161, 0.85),
      disc(-42, 161, 19, 2),
      disc(-2, 161, 13, 2),
      fan(LEAF, 48, 163, 0.35, [-42, 0, 42]),
    ),
    // Kite string and two birds
    line('thread', 0.9, 'M16 110Q52 88 58 30M-16 44q4-3 7 1q3-4 7-2M-2 32q3-2 5 1q2-3 5-2'),
    ...kite(58, 30, 0.58, 40),
    // The parent's neck, arms and legs
    line('skin', 5, 'M-41 86v8M-48 101q-9 7-11 18M-35 101q3 15 14 22M-48 140l-6 16M-36 140l4 17'),
    // The child's
    line('skin', 4.2, 'M-7 127q-7 1-13-3M3 125q8-4 13-14M-6 144l-3 7-7 1M1 143l5 6v8'),
    // Skirt and shorts
    fill('teal', 'M-49 113h14Q-28 128-27 143Q-44 151-63 140Q-53 130-49 113zM-9 137H4l3 7-6 3-3-3-2 4-7-3z'),
    // Blouse and shoes
    fill(
      'coral',
      'M-55 102q4-9 12-10q2 3 4 0q8 2 9 11l-4 1-1 11q-7 2-14 0V105z',
      put(SHOE, -55, 157, 1, 22),
      put(SHOE, -32, 158),
      put(SHOE, -17, 152, 0.8, 85),
      put(SHOE, 6, 158, 0.8),
    ),
    // T-shirt
    fill('gold', 'M-11 124q8-4 16-4l3 5-4 3 1 11q-8 2-15 0l1-9-3 0z'),
    // Heads, turned up to the kite
    fill('skin', disc(-40, 79, 10), disc(-30.5, 78.5, 1.6), disc(-3, 112, 9.5)),
    // Hair in the wind, eyes and smiles
    fill(
      'ink',
      'M-33 71Q-37 78-44 79Q-42 90-52 92Q-62 94-66 86Q-55 86-53 76C-50 64-38 64-33 71z',
      'M4 105Q0 110-6 110Q-7 116-11 117Q-15 111-12 106l-3-2 5-1Q-2 98 4 105z',
      dots(1, '-35 78 -2 112 3.5 110'),
      put(SMILE, -34, 82.5, 0.7, 10),
      put(SMILE, 1.5, 115, 0.8, -20),
    ),
  ],
  notice: () => [
    ...stage('-74 92 78 74'),
    // A park signboard
    fill('wood', box(-36, 110, 8, 50), box(28, 110, 8, 50), box(-48, 52, 96, 76, 6)),
    fill('cream', box(-42, 60, 84, 62, 3)),
    // Its roof
    fill('coral', 'M-55 58q-5 0-2-4l13-16H44L57 54q3 4-2 4z'),
    // An information mark
    fill('teal', disc(-19, 91, 16)),
    fill('cream', disc(-19, 83, 2.7), pill(-21.5, 88, 5, 13)),
    // Lines of writing
    line('shade', 5, 'M6 79H33M6 91H33M6 103H22'),
    ...oriole(22, 38),
  ],
  area: () => [
    DOME,
    fill('cloud', clouds('-70 52 66 58')),
    // Housing blocks
    fill('far', box(-80, 88, 38, 68)),
    fill('blush', box(20, 84, 36, 70)),
    line('sky', 3, storeys(-73, 97, 24, 5, 9), storeys(27, 93, 22, 4, 9)),
    KNOLL,
    // Home, over its void deck
    fill('cream', box(-40, 72, 56, 84)),
    fill(
      'tail',
      each(
        '-33 82 -17 82 -1 82',
        (x, y) => box(x, y, 10, 8) + box(x, y + 13, 10, 8) + box(x, y + 26, 10, 8) + box(x, y + 39, 10, 8),
      ),
    ),
    fill('gold', box(-17, 95, 10, 8)),
    fill(
      'teal',
      pill(-44, 68, 64, 7),
      each('-33 139 -17 139 -1 139', (x, y) => arch(x, y, 10, 17)),
    ),
    // Rain tree
    fill('wood', put(TRUNK, -78, 161, 0.8)),
    fill('leaf', put(CANOPY, -78, 161, 0.8)),
    // A dragon playground's legs and spine
    line('teal', 2, 'M42 141v19M49 143v17M56 148v12M63 150v10M70 147v13'),
    line('gold', 5, 'M26 159C34 158 34 141 43 141S60 160 76 142'),
    // Map pin, and the dragon's head
    fill(
      'coral',
      put(PIN, -12, 63, 1.35),
      'M73 161V132l-4-4 5-2-3-7 8 2 2-5 4 5q7 0 9 6h5q1-4 5-3q3 1 2 9q0 3-4 3H92q-2 3 1 4h8q0 5-5 5H90l3 16z',
    ),
    // The pin's hole, an eye and mosaic tiles
    fill(
      'cream',
      disc(-12, 29, 8),
      disc(85, 129, 3.5),
      each('76 144 80 148 76 152 84 152 80 156', (x, y) => box(x, y, 3.5, 3.5, 0.5)),
    ),
    fill('ink', disc(85.5, 129, 2)),
  ],
  noPlaces: () => [
    ...stage('-62 46 82 76'),
    // A folded map
    line('far', 6, MAP),
    fill('cream', MAP),
    fill('shade', 'M-23 58l40 10v88l-40-10z'),
    // A river, parks and a trail
    line('water', 6, 'M-59 136Q-40 116-20 128T24 134'),
    fill('leaf', put(CANOPY + TRUNK, -43, 96, 0.35), put(CANOPY + TRUNK, 41, 142, 0.28)),
    line('coral', 2.5, 'M-52 112l4-3m6-2h5m6 1l5 1m6 0l5-2'),
    // A magnifying glass with nothing in it
    line('wood', 10, 'M48 108L70 132'),
    fill('teal', disc(22, 80, 36)),
    fill('sky', disc(22, 80, 28)),
    line('cloud', 4, 'M3 78A19 19 0 0 1 20 61'),
  ],
  noFavourites: () => [
    ...stage('-62 66 72 92'),
    // An empty bench
    line('thread', 3.5, 'M-38 118v42M22 118v42'),
    fill('wood', pill(-48, 116, 80, 7), pill(-48, 126, 80, 7), pill(-52, 139, 88, 7)),
    // A heart balloon tied to it
    line('thread', 1.2, 'M14 82C6 96 26 102 22 116'),
    fill('coral', put(HEART, 18, 50, 3.1, 8), 'M14 81l3 7-8-1z'),
    line('cream', 3, 'M-7 40q1-9 9-10'),
    fill('gold', sparkles('-32 34 62 58 -24 84')),
  ],
  noData: () => [
    ...stage('-80 84 62 34'),
    // An easel
    line('wood', 6, 'M-28 120l-8 39M28 120l8 39M0 32v10'),
    fill('cream', box(-54, 40, 108, 84, 7)),
    // Its ledge
    fill('wood', pill(-60, 120, 120, 7)),
    // A bare grid
    line('shade', 2, storeys(-42, 58, 84, 3, 17)),
    // Axes, and a first point with nothing after it
    line('teal', 3, 'M-42 52v57h84'),
    fill('tail', dots(2.5, '-13 92 -2 92 9 92')),
    fill('coral', disc(-28, 92, 6)),
    ...oriole(-30, 40),
  ],
  offline: () => [
    ...stage('-74 96 72 50'),
    // A cloud on a lead
    line('thread', 3.5, 'M-30 81v15q0 20 16 20M44 122q16 0 14 18t-22 19H8M2 111h9M2 121h9'),
    fill('water', put(CLOUD, 0, 82, 2.3)),
    // Plug and socket, apart
    fill('coral', 'M4 104v24H-6a12 12 0 0 1 0-24z'),
    fill('teal', 'M26 110h10a12 12 0 0 1 0 24H26z'),
    line('gold', 3, 'M17 100v-7M26 101l5-6M15 134l-2 6'),
  ],
  error: () => [
    ...stage('-66 44 82 66'),
    // Loose string
    line('thread', 1.2, 'M44 102C40 126 62 122 56 134S30 140 36 152Q40 160 56 158'),
    // A rain tree
    fill('wood', put(TRUNK, -14, 160, 2)),
    fill('pine', put(CANOPY, -36, 138, 1.2), put(CANOPY, 20, 136, 1.2)),
    fill('leaf', put(CANOPY, -12, 134, 1.6)),
    ...kite(30, 60, 0.7, 14),
    // Leaves that hold the kite, and two that fall
    fill('pine', fan(LEAF, 38, 98, 0.6, [-45, -5, 35])),
    fill('leaf', put(LEAF, -58, 122, 0.4, 50), put(LEAF, -36, 140, 0.35, -40)),
  ],
  alerts: () => [
    ...stage('-70 52 76 112'),
    // A bell, swinging
    fill('coral', disc(-12, 123, 11)),
    line('wood', 4, disc(8, 38, 6)),
    fill(
      'gold',
      put(
        'M0 -40C20 -40 28 -24 28 -6Q28 14 38 26Q42 36 32 36L-32 36Q-42 36 -38 26Q-28 14 -28 -6C-28 -24 -20 -40 0 -40Z',
        0,
        82,
        1,
        10,
      ),
    ),
    line('cream', 4, 'M-17 76q2-18 14-22'),
    // Its ring
    line('teal', 4, 'M-44 66q-8 12-6 26M-57 66q-6 10-5 20M46 72q5 12 1 24M59 72q3 8 2 16'),
    // A badge
    fill('coral', disc(28, 52, 11)),
  ],
  account: () => [
    ...stage('-76 50 80 60'),
    // Two phones
    fill('teal', box(-72, 68, 52, 92, 10), box(20, 68, 52, 92, 10)),
    fill('cream', box(-68, 72, 44, 84, 7), box(24, 72, 44, 84, 7)),
    // The same favourite on each
    fill('coral', put(HEART, -46, 104, 1.25), put(HEART, 46, 104, 1.25)),
    line(
      'shade',
      4,
      each('-58 130 34 130', (x, y) => `M${x} ${y}h24m-24 10h15m-7-61h8`),
    ),
    // Arrows between them
    line('tail', 3.5, 'M-34 56Q0 22 34 56m-11-1l11 1-1-11M-23 55l-11 1 1-11'),
    fill('gold', put(SPARKLE, 0, 106, 2), sparkles('0 66')),
  ],
  mail: () => [
    ...stage('-62 52 84 92'),
    // An open envelope in flight
    fill('wood', put('M-44 -16L0 -48L44 -16L0 20Z', 12, 96, 1, -8)),
    fill('cream', put('M-30 -48L30 -48Q34 -48 34 -44L34 20L-34 20L-34 -44Q-34 -48 -30 -48Z', 12, 96, 1, -8)),
    fill('gold', put('M-44 -16L0 10L44 -16L44 30Q44 36 38 36L-38 36Q-44 36 -44 30Z', 12, 96, 1, -8)),
    // The code
    fill('teal', dots(3.5, put('-23 0 -14 0 -5 0 5 0 14 0 23 0', 8, 69, 1, -8))),
    // Seal
    fill('coral', put(HEART, 14, 109, 0.8, -8), sparkles('66 50')),
    // Its wake
    line('tail', 3.5, 'M-68 94l24-3M-84 110l42-6M-60 120l20-3'),
  ],
} satisfies Record<string, () => Layer<Paint>[]>;

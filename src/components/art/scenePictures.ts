import { fill, type Layer, line } from './layers';
import { CANOPY, CLOUD, HEART, kite, LEAF, PALM, PIN, SPARKLE, storeys, TRUNK } from './motifs';
import type { Paint } from './palette';
import { arch, box, disc, dots, each, fan, pill, put } from './shapes';

export const SCENE_VIEW = '-120 0 240 180';

/** Every scene stands on the same knoll under the same dome of sky. */
const DOME = fill('sky', 'M-88 160A100 100 0 1 1 88 160z');
const KNOLL = fill('grass', 'M-108 158Q0 134 108 158C117 161 115 170 106 170H-106C-115 170-117 161-108 158z');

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

export const SCENE_PICTURES = {
  welcome: [
    DOME,
    // Sun
    fill('gold', disc(-58, 50, 13)),
    fill('cloud', put(CLOUD, -72, 66), put(CLOUD, 84, 78, 0.7)),
    // Housing blocks
    fill(
      'far',
      box(-90, 104, 24, 54),
      box(14, 112, 24, 44),
      box(42, 92, 28, 64),
      box(50, 87, 12, 8),
      box(73, 116, 20, 42),
    ),
    line(
      'sky',
      2,
      storeys(-85, 111, 14, 5),
      storeys(19, 119, 14, 4),
      storeys(47, 99, 18, 6),
      storeys(78, 123, 10, 3),
    ),
    KNOLL,
    // Rain tree and palm
    fill('leaf', put(CANOPY, 76, 158, 0.8), put(PALM, -96, 161, 0.85)),
    fill('wood', put(TRUNK, 76, 158, 0.8)),
    // Kite string
    line('thread', 0.8, 'M2 113Q44 92 54 30'),
    ...kite(54, 30, 0.58, 40),
    // Arms, and the child's legs
    line(
      'skin',
      4.5,
      'M-51 103q-7 9-7 21M-38 103q4 15 13 23M-16 127l-8 0M-8 126l10-12M-15 144l-3 13M-9 144l5 6-1 7M-48 140l-2 17M-40 140l2 17M-44 92v8',
    ),
    // The parent's dress and the child's shorts
    fill('teal', 'M-52 116h16l7 28q-15 5-30 0zM-19 138h14l2 8-7 2-2-3-1 3h-7z'),
    // The parent's top, and shoes
    fill(
      'coral',
      'M-56 106q2-9 12-9t11 9l-4 2 1 10h-16v-10z',
      each('-53 156 -41 156 -21 156 -8 156', (x, y) => pill(x, y, 9, 4)),
    ),
    // The child's shirt
    fill('gold', arch(-19, 121, 14, 19)),
    // Hair
    fill('ink', disc(-45, 84, 10), disc(-55, 78, 5), disc(-13, 112, 8.5)),
    // Faces, turned up to the kite
    fill(
      'skin',
      'M-47 86q7-1 10-7C-30 87-37 97-45 94q-6-4-2-8zM-15 114q6-1 8-6C-1 115-7 123-13 121q-5-3-2-7z',
    ),
  ],
  notice: [
    ...stage('-72 62 76 84'),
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
    // An oriole
    fill('gold', disc(28, 22, 6), 'M6 22l16 3h12Q34 38 22 38Q11 37 6 22z'),
    fill('ink', disc(30, 21, 1.1), put(LEAF, 26, 31, 0.45, -75)),
    fill('coral', 'M33 20l6 2-6 3z'),
  ],
  area: [
    DOME,
    fill('cloud', clouds('-66 56 74 66')),
    // Housing blocks
    fill('far', box(-72, 84, 38, 70), box(32, 92, 38, 62)),
    line('sky', 3, storeys(-65, 93, 24, 5, 9), storeys(39, 101, 24, 5, 9)),
    KNOLL,
    // Home
    fill('cream', box(-28, 72, 56, 84)),
    line('tail', 4, storeys(-20, 85, 12, 5, 11), storeys(8, 85, 12, 5, 11)),
    fill(
      'teal',
      pill(-32, 68, 64, 7),
      each('-22 140 -5 140 12 140', (x, y) => arch(x, y, 10, 16)),
    ),
    // Rain tree
    fill('leaf', put(CANOPY, -72, 160, 0.9)),
    fill('wood', put(TRUNK, -72, 160, 0.9)),
    // The dragon playground's spine, and the block's stripe
    line('gold', 5, 'M38 158C38 134 52 134 56 146S70 152 76 142M0 83V131'),
    // Map pin, and the dragon's head
    fill('coral', put(PIN, 0, 63, 1.35), 'M74 161V130l-5-11 10 4 2-7 6 8h6l3 5h6v-3h5v11H92v4h12v5H90l3 15z'),
    fill(
      'cream',
      disc(0, 29, 8),
      disc(85, 131, 3.5),
      each('77 143 82 148 77 153 86 154', (x, y) => box(x, y, 4, 4, 1)),
    ),
    fill('ink', disc(85.5, 131, 1.6)),
  ],
  noPlaces: [
    ...stage('-66 50 76 64'),
    // A folded map
    fill('cream', 'M-63 68l40-10 40 10 40-10v88l-40 10-40-10-40 10z'),
    fill('shade', 'M-23 58l40 10v88l-40-10z'),
    // A river, parks and a trail
    line('water', 6, 'M-59 136Q-40 116-20 128T24 134'),
    fill('leaf', dots(7, '-47 86 -39 81'), disc(42, 133, 6)),
    line('coral', 2.5, 'M-52 112l4-3m6-2h5m6 1l5 1m6 0l5-2'),
    // A magnifying glass with nothing in it
    line('wood', 10, 'M48 108L70 132'),
    fill('teal', disc(22, 80, 36)),
    fill('sky', disc(22, 80, 28)),
    line('cloud', 4, 'M3 78A19 19 0 0 1 20 61'),
  ],
  noFavourites: [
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
  noData: [
    ...stage('-76 70 72 50'),
    // An easel
    line('wood', 6, 'M-28 120l-8 39M28 120l8 39M0 32v10'),
    fill('cream', box(-54, 40, 108, 84, 7)),
    // Bare grid lines
    line('shade', 2, storeys(-42, 58, 84, 4, 17)),
    fill('wood', pill(-60, 120, 120, 7)),
    // A line that has only begun
    line('teal', 4, 'M-40 101l13-10'),
    fill('tail', dots(2, '-14 91 -5 94 4 91 11 84 18 77 27 73 37 70')),
    fill('coral', disc(-26, 90, 6)),
  ],
  offline: [
    ...stage('-74 96 72 50'),
    // A big cloud
    fill('water', put(CLOUD, 0, 80, 2.3)),
    // Its lead, unplugged
    line('thread', 3.5, 'M-30 82v14q0 20 16 20M44 122q16 0 14 18t-22 19H8'),
    line('thread', 3, 'M2 111h9M2 121h9'),
    fill('coral', 'M4 104v24H-6a12 12 0 0 1 0-24z'),
    fill('teal', 'M26 110h10a12 12 0 0 1 0 24H26z'),
    line('gold', 3, 'M17 100v-7M26 101l5-6M15 134l-2 6'),
  ],
  error: [
    ...stage('-66 44 84 104'),
    // A rain tree
    fill('pine', put(CANOPY, -30, 140, 1.25), put(CANOPY, 26, 138, 1.2)),
    fill('wood', put(TRUNK, -4, 160, 2)),
    fill('leaf', put(CANOPY, -6, 134, 1.6)),
    // Loose string
    line('thread', 1.2, 'M44 106C40 126 62 122 56 134S30 140 36 152Q40 160 56 158'),
    ...kite(34, 52, 0.7, 20).slice(0),
    // Leaves that hold the kite, and two that fall
    fill('leaf', dots(9, '44 82 10 72'), put(LEAF, -44, 130, 0.4, 50), put(LEAF, -30, 142, 0.35, -40)),
  ],
  alerts: [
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
  account: [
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
  mail: [
    ...stage('-62 52 78 122'),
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
} satisfies Record<string, Layer<Paint>[]>;

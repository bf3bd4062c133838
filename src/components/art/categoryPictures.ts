import type { Category } from '../../types/venue';
import type { CategoryPaint } from './colourways';
import { fill, type Layer, line } from './layers';
import { CANOPY, CLOUD, LEAF, PALM, PETAL, SPARKLE, TRUNK } from './motifs';
import { arch, box, disc, dots, each, fan, pill, put } from './shapes';

/** A tall card shows only 36 either side of the middle, and a wide one loses 10 at the top and bottom. */
export const CATEGORY_VIEW = '-120 0 240 140';

const BACKDROP = fill('sky', 'M-121 -1H121V141H-121z');
const FLOOR = fill('floor', 'M-121 112H121V141H-121z');
const LAWN = fill('grass', 'M-121 104Q-60 92 0 103T121 100V141H-121z');
const FIVE_WAYS = [0, 72, 144, 216, 288];
const FLAG = 'M-5 0L5 0L0 11Z';
const NOTE = 'M0 -16Q9 -15 8 -8Q6 -12 2 -11L2 1C2 7 -8 7 -8 2Q-7 -3 0 -2Z';

const book = (height: number) => (x: number, y: number) => box(x, y - height, 6, height, 1);

export const CATEGORY_PICTURES: Record<Category, Layer<CategoryPaint>[]> = {
  indoorPlayground: [
    BACKDROP,
    // Alcoves
    fill('far', arch(-108, 44, 44, 70), arch(-50, 16, 100, 98), arch(64, 44, 44, 70)),
    FLOOR,
    // Bunting string and ladder
    line('cream', 2, 'M-121 14Q-70 40-20 22Q50 42 121 12M-34 90h26m-26 9h26m-26 9h26'),
    // Tower, tunnel and flags
    fill(
      'second',
      'M-38 48H-4v72h-5V82H-33v38h-5z',
      arch(-104, 84, 48, 38),
      put(FLAG, -92, 26, 1, 14) + put(FLAG, 30, 31) + put(FLAG, 84, 25, 1, -14),
    ),
    // Tunnel lining, flags and balls
    fill(
      'gold',
      arch(-97, 91, 34, 31),
      put(FLAG, -72, 29) + put(FLAG, 12, 29, 1, 6) + put(FLAG, 66, 28, 1, -8),
      dots(5, '44 104 70 103 92 104 33 62'),
    ),
    // Slide
    line('gold', 9, 'M-6 78C16 76 12 106 36 108'),
    // Roof, deck, flags and balls
    fill(
      'main',
      'M-41 51q-4-1-1-4l19-22q2-2 4 0L0 47q3 3-1 4z',
      pill(-42, 75, 42, 7),
      put(FLAG, -52, 29, 1, -6) + put(FLAG, 48, 30, 1, -3),
      dots(5, '5 107 57 99 82 102 50 76'),
    ),
    // Doorways and balls
    fill('cream', arch(-29, 55, 16, 20), arch(-90, 98, 20, 24), dots(5, '14 106 52 106 77 107 32 86')),
    // Balls
    fill('second', dots(5, '35 105 63 106 88 108')),
    // Ball pit
    fill('main', box(-3, 107, 104, 19, 7)),
    // Its spots
    fill('cream', dots(2.5, '10 117 26 117 42 117 58 117 74 117 90 117')),
  ],
  library: [
    BACKDROP,
    // Reading nook and bookcases
    fill('far', arch(-42, 14, 84, 100), arch(-110, 30, 56, 84), arch(54, 30, 56, 84)),
    // Floor and shelves
    fill(
      'floor',
      FLOOR.d,
      each('-112 62 -112 88 52 62 52 88', (x, y) => pill(x, y, 60, 3)),
    ),
    // Shelved books, the lowest of the pile, and the reader's shirt
    fill(
      'main',
      each('-98 62 -77 88 -104 112 -70 112 74 62 60 88 96 88 81 112', book(18)),
      box(-34, 111, 68, 14, 4),
    ),
    // Shelved books, the top of the pile and stars
    fill(
      'gold',
      each('-91 62 -104 88 -70 88 -90 112 67 62 92 62 74 88 88 112', book(14)),
      box(-29, 86, 58, 12, 4),
      box(-12, 62, 24, 24, 6),
      put(SPARKLE, -28, 40) + put(SPARKLE, 27, 32, 0.8),
    ),
    // Shelved books and the middle of the pile
    fill(
      'second',
      each('-84 62 -72 62 -97 88 -97 112 81 62 67 88 89 88 95 112', book(16)),
      box(-27, 98, 60, 13, 4),
    ),
    // Head
    fill('skin', disc(0, 51, 13)),
    // Hair in two buns, and eyes
    fill(
      'ink',
      'M-13.5 52C-17 31 17 31 13.5 52Q9 48 5 43Q-2 49-11 48z',
      dots(5.5, '-13 37 13 37'),
      dots(1.3, '-5 53 5 53'),
    ),
    // Pages
    fill(
      'cream',
      'M-22 55Q-8 54 0 61Q8 54 22 55V72H-22z',
      pill(-24, 89, 51, 6),
      pill(-25, 101, 52, 7),
      pill(-28, 114, 60, 8),
    ),
    // Legs
    line('skin', 6, 'M-7 85l-1 15M7 85l3 13'),
    // The open book and shoes
    fill(
      'main',
      'M-25 58Q-9 58 0 64Q9 58 25 58V81Q9 81 0 87Q-9 81-25 81z',
      pill(-16, 99, 12, 7),
      pill(6, 97, 12, 7),
    ),
    // Its spine
    line('cream', 1, 'M0 66V84'),
    // Hands
    fill('skin', dots(4, '-25 72 25 72')),
  ],
  museum: [
    BACKDROP,
    // Great arch and columns
    fill('far', arch(-46, 12, 92, 102), box(-60, -2, 9, 116), box(51, -2, 9, 116)),
    FLOOR,
    // Picture frames and the dinosaur's plates
    fill('gold', box(-108, 46, 38, 32), disc(88, 50, 13, 16), dots(4.5, '-1 68 -10 66 -19 69 -26 75')),
    // Plinths and canvases
    fill('cream', box(-42, 110, 84, 12), box(77, 96, 22, 24), box(-104, 50, 30, 24, 1), disc(88, 50, 9, 12)),
    // Far legs, a vase and painted hills
    fill(
      'second',
      box(-15, 94, 8, 16),
      box(12, 90, 8, 20),
      'M83 74h10q-3 4 1 7q7 7-1 15H83q-8-8-1-15q4-3 1-7zM-104 74l10-15 8 10 4-5 8 10z',
    ),
    // Dinosaur
    fill(
      'main',
      'M-40 66Q-36 82-27 77C-18 64-4 68 3 70Q10 70 9 44C8 26 24 26 28 33C39 33 39 45 29 45H22C25 66 26 88 12 97V110H2V100H-15V110H-25V95Q-43 88-40 66z',
    ),
    // Its spots
    fill('cream', dots(2.5, '-14 80 -4 79'), dots(1.7, '-9 87 -19 86 2 86')),
    // Its eye, and the barrier's posts
    fill(
      'ink',
      disc(22, 35, 1.6),
      each('-104 100 -62 100', (x, y) => disc(x, y, 3) + pill(x - 1, y, 2, 26) + pill(x - 6, y + 24, 12, 3)),
    ),
    // Rope
    line('main', 2.5, 'M-102 104Q-83 122-64 104'),
    // A pressed leaf and ferns
    fill('leaf', put(LEAF, 86, 59, 0.6, 12), fan(LEAF, 31, 110, 0.6, [-25, 10, 48])),
  ],
  garden: [
    BACKDROP,
    // Distant trees
    fill('far', put(PALM, 58, 104, 1.1), dots(26, '-30 104 14 102 108 96'), put(PALM, 98, 90, 0.9)),
    fill('cloud', put(CLOUD, -48, 30, 0.8), put(CLOUD, 76, 24, 0.6)),
    LAWN,
    // Lily pond
    fill('water', disc(80, 120, 34, 9)),
    // Rain tree, lily pads and big leaves
    fill(
      'leaf',
      put(CANOPY, -82, 108, 1),
      disc(70, 121, 8, 3),
      disc(93, 118, 7, 2.5),
      fan(LEAF, 0, 132, 1.7, [-48, -14, 22, 52]),
    ),
    fill('wood', put(TRUNK, -82, 108, 1)),
    // Stems
    line('pine', 2.5, 'M0 130Q-2 90-9 58M2 130Q18 108 22 82'),
    // Near leaves
    fill('pine', fan(LEAF, 0, 134, 1.2, [-74, -32, 4, 40, 76]), fan(LEAF, -104, 134, 0.6, [-40, 0, 40])),
    // Hibiscus, and a lily
    fill('main', fan(PETAL, -9, 58, 1.25, FIVE_WAYS), fan(LEAF, 70, 121, 0.4, [-45, 0, 45])),
    // Frangipani and daisies
    fill(
      'cream',
      fan(PETAL, 22, 84, 0.7, FIVE_WAYS),
      each('-58 122 -78 128', (x, y) => fan(PETAL, x, y, 0.25, FIVE_WAYS)),
    ),
    // Butterfly
    fill('second', fan(PETAL, 24, 32, 0.6, [-35, 75]), fan(PETAL, 24, 32, 0.4, [-105, 145])),
    // The flowers' hearts
    fill('gold', disc(-9, 58, 6), disc(22, 84, 4), dots(1.6, '-58 122 -78 128')),
    // The butterfly's body
    line('ink', 2, 'M25.5 28l-3 8'),
  ],
  waterPlay: [
    BACKDROP,
    // Distant bushes and clouds
    fill('far', dots(24, '-112 98 -70 104 66 104 108 96'), put(CLOUD, -56, 28, 0.8), put(CLOUD, 60, 24, 0.6)),
    fill('leaf', put(PALM, -92, 104, 1.1), put(PALM, -64, 104, 0.7)),
    // Pool
    fill('water', 'M-121 100' + 'q11 6 22 0'.repeat(11) + 'V141H-121z'),
    // The fountain's stem and the bucket's frame
    line('second', 5, 'M-4 50V108M100 112V56q0-12-12-12H80'),
    // Falling water
    line(
      'water',
      3,
      'M-31 58q-3 10-3 20m0 7v5M-22 58l-1 8m-1 7v22M-13 58v22M6 58v8m0 7v12M15 58l1 20M24 58l2 8m1 7v6M-4 24q-4-14-14-8M-4 24q4-14 14-8M64 62q-5 12-5 26M71 64q-3 8-3 14m0 7v8',
    ),
    // Mushroom fountain and swim ring
    fill('main', 'M-34 55q-4 0-3-5C-31 16 23 16 29 50q1 5-3 5z', disc(-62, 118, 19, 9)),
    // Spots, and the ring's stripes
    fill('cream', dots(4.5, '-19 43 12 44'), dots(3.5, '-2 34 -4 48'), 'M-66 109h8l2 18h-12z'),
    // The ring's hole
    fill('water', disc(-62, 116.5, 9, 3)),
    // Duck and bucket
    fill(
      'gold',
      disc(18, 100, 9),
      'M-11 104Q0 112 12 106H22C32 114 26 125 14 125H4Q-12 123-11 104z',
      'M76 35l12 12-13 16-17-17z',
    ),
    // Beak and wing
    fill('coral', 'M26 98l8 2q-2 5-9 4z', put(LEAF, 15, 116, 0.55, -82)),
    // Eye
    fill('ink', disc(20, 98, 1.4)),
    // Ripples
    line('cream', 2, 'M-12 125H32M-32 112h12M-28 132h12M46 114h18M72 126h20M92 113h16M-108 124h14'),
  ],
  naturePlayground: [
    BACKDROP,
    // Distant woods
    fill('far', dots(28, '-104 88 -58 100 56 102 104 90'), put(CLOUD, 88, 34, 0.7)),
    LAWN,
    // The back of the rain tree
    fill('pine', put(CANOPY, -34, 84, 1.1), put(CANOPY, 26, 78, 1)),
    // Trunk, bough and stepping logs
    fill(
      'wood',
      'M-38 122Q-28 84-42 50h7l8 16L-24 44h7l-2 14Q0 48 34 48v5Q-6 54-20 70Q-23 100-17 122z',
      box(-108, 112, 15, 14),
      box(-88, 104, 15, 22),
      box(-68, 113, 15, 15),
    ),
    // Its crown, and ferns
    fill(
      'leaf',
      put(CANOPY, -8, 75, 1.25),
      each('-38 125 44 128 110 128', (x, y) => fan(LEAF, x, y, 0.5, [-45, 0, 45])),
    ),
    // The logs' tops, and bare earth
    fill(
      'shade',
      each('-100.5 112 -80.5 104 -60.5 113', (x, y) => disc(x, y, 7.5, 3)),
      disc(12, 123, 20, 3),
    ),
    // Ropes and tent poles
    line('thread', 1.4, 'M-1 56L2 102M23 53L26 102M74 62l6 12 6-12'),
    // Tent and swing seat
    fill('second', 'M80 70l27 48H53z', pill(-2, 101, 32, 4)),
    // A child's arms and legs
    line('skin', 4, 'M8 88l-4 3-3-6M19 88l4 2 2-6M10 101l1 11M18 101l3 10'),
    // Dress
    fill('main', 'M8 85q5-3 11 0l4 18H5z'),
    // Head
    fill('skin', disc(13, 76, 8)),
    // Hair and eyes
    fill('ink', 'M5 78C0 63 25 62 21 77l-3-5q-5 3-11 2z', dots(0.9, '11 77.5 17 77.5')),
    // Tent door and boots
    fill('gold', 'M80 92l11 26H69z', pill(8, 111, 8, 5), pill(18, 110, 8, 5)),
  ],
  enrichment: [
    BACKDROP,
    // A round wall panel and alcoves
    fill('far', disc(0, 66, 52), arch(-108, 44, 44, 70), arch(64, 44, 44, 70)),
    FLOOR,
    // Easel, drumsticks and brushes
    line('wood', 4, 'M0 22V34M-15 88l-8 36M15 88l8 36M-19 108h38'),
    // Canvas, drum and flask
    fill(
      'cream',
      box(-30, 30, 60, 56, 3),
      box(-102, 98, 40, 22),
      'M80 80h12v16l12 22q2 6-4 6H72q-6 0-4-6l12-22z',
    ),
    // A painted rainbow, and the drum's rims
    line('main', 5, 'M-20 73v-4a20 20 0 0 1 40 0v4M-102 98h40M-102 121h40'),
    line('gold', 5, 'M-14 73v-4a14 14 0 0 1 28 0v4'),
    line('second', 5, 'M-8 73v-4a8 8 0 0 1 16 0v4M79 80h14'),
    // Drum cords, drumsticks and brushes
    line('wood', 2, 'M-99 102l6 15 7-15 7 15 7-15 6 15M-98 80l13 12M-64 80l-13 12M36 112l-2-14M41 112l4-16'),
    // The easel's ledge
    fill('wood', pill(-35, 84, 70, 6), box(-9, 26, 18, 7)),
    // Notes, the potion and a paint pot
    fill(
      'second',
      put(NOTE, -88, 66, 0.9, -10),
      put(NOTE, 44, 34, 0.8, 12),
      'M78 106H94l7 13q0 2-2 2H73q-2 0-2-2z',
      box(31, 110, 15, 16, 3),
    ),
    // Bubbles, a brush tip and a block
    fill(
      'gold',
      dots(3.5, '83 69 -99 79 -63 79'),
      put(SPARKLE, -34, 20),
      put(LEAF, 44, 99, 0.4, 14),
      box(-46, 112, 15, 15),
    ),
    // A note, a bubble, a brush tip and a block
    fill(
      'main',
      put(NOTE, -50, 52, 0.9, -12),
      disc(91, 58, 4.5),
      put(LEAF, 34, 101, 0.35, -8),
      'M-48 112l9.5-13 9.5 13z',
    ),
  ],
};

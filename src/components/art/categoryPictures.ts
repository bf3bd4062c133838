import type { Category } from '../../types/venue';
import type { CategoryPaint } from './colourways';
import { fill, type Layer, line } from './layers';
import { CANOPY, CLOUD, LEAF, PALM, PETAL, SMILE, SPARKLE, TRUNK } from './motifs';
import { arch, box, disc, dots, each, fan, pill, put } from './shapes';

/** A tall card shows only 36 either side of the middle, and a wide one loses 10 at the top and bottom. */
export const CATEGORY_VIEW = '-120 0 240 140';

const BACKDROP = fill('sky', 'M-121 -1H121V141H-121z');
const FLOOR = fill('floor', 'M-121 112H121V141H-121z');
const LAWN = fill('grass', 'M-121 104Q-60 92 0 103T121 100V141H-121z');
const FIVE_WAYS = [0, 72, 144, 216, 288];
const FLAG = 'M-5 0L5 0L0 11Z';
const LEANING_BOOK = 'M-6 -15L-1 -16L4 -1L-1 0Z';
const NOTE = 'M0 -16Q9 -15 8 -8Q6 -12 2 -11L2 1C2 7 -8 7 -8 2Q-7 -3 0 -2Z';

const book = (height: number) => (x: number, y: number) => box(x, y - height, 6, height, 1);

export const CATEGORY_PICTURES: Record<Category, Layer<CategoryPaint>[]> = {
  indoorPlayground: [
    BACKDROP,
    // Alcoves
    fill('far', arch(-108, 46, 44, 68), arch(-50, 16, 100, 98), arch(64, 46, 44, 68)),
    FLOOR,
    // Bunting string and ladder
    line('cream', 2, 'M-121 14Q-70 40-18 22Q50 42 121 12M-30 91h24m-24 9h24m-24 9h24'),
    // Tower, tunnel and flags
    fill(
      'second',
      'M-33 48H-3v74h-5V82H-28v40h-5z',
      arch(-110, 84, 48, 38),
      put(FLAG, -92, 26, 1, 14) + put(FLAG, 30, 31) + put(FLAG, 84, 25, 1, -14),
    ),
    // Slide, tunnel lining, flags and balls
    fill(
      'gold',
      'M-4 70C20 68 16 99 38 101v11C8 112 10 82-4 82z',
      arch(-103, 91, 34, 31),
      put(FLAG, -72, 29) + put(FLAG, 12, 29, 1, 6) + put(FLAG, 66, 28, 1, -8),
      dots(5, '44 104 70 103 96 105 72 78'),
    ),
    // Roof, deck, flags and balls
    fill(
      'main',
      'M-35 51q-4-1-1-4l16-23q2-2 4 0L0 47q3 3-1 4z',
      pill(-36, 75, 36, 7),
      put(FLAG, -50, 29, 1, -6) + put(FLAG, 48, 30, 1, -3),
      dots(5, '5 107 57 99 82 102 21 56'),
    ),
    // Doorways and balls
    fill('cream', arch(-26, 55, 16, 20), arch(-96, 98, 20, 24), dots(5, '14 106 52 106 77 107 30 82')),
    // Balls and a soft block
    fill('second', dots(5, '35 105 63 106 88 108 41 66'), box(-54, 113, 15, 15, 4)),
    // Ball pit
    fill('main', box(-1, 107, 106, 19, 7)),
    // Spots
    fill('cream', dots(2.5, '12 117 28 117 44 117 60 117 76 117 92 117 -46.5 120.5')),
  ],
  library: [
    BACKDROP,
    // Reading nook and bookcases
    fill('far', arch(-46, 14, 92, 100), arch(-112, 34, 52, 80), arch(60, 34, 52, 80)),
    // Floor and shelves
    fill(
      'floor',
      FLOOR.d,
      each('-114 62 -114 87 58 62 58 87', (x, y) => pill(x, y, 56, 3)),
    ),
    // Shelved books, the middle of the pile and the reader's jumper
    fill(
      'main',
      each('-94 62 -79 87 -108 112 -70 112 -87 112 78 62 64 87 102 87 85 112', book(18)),
      box(-27, 98, 60, 13, 4),
      box(-18, 56, 36, 30, 10),
    ),
    // Shelved books, the top of the pile and stars
    fill(
      'gold',
      each('-101 62 -108 87 -72 87 -94 112 71 62 95 62 78 87 95 87 92 112 66 112', book(14)),
      box(-29, 86, 58, 12, 4),
      put(SPARKLE, -29, 42) + put(SPARKLE, 28, 34, 0.8),
    ),
    // Shelved books and the bottom of the pile
    fill(
      'second',
      each('-87 62 -101 87 -101 112 85 62 71 87 99 112', book(16)),
      each('-75 62 -89 87 -75 112 89 87 78 112', (x, y) => put(LEANING_BOOK, x, y)),
      box(-34, 111, 68, 14, 4),
    ),
    // Head and ears
    fill('skin', disc(0, 45, 14, 13), dots(3, '-14 47 14 47')),
    // Hair in two buns, lowered eyes and a smile
    fill(
      'ink',
      'M-14 45C-17 24 17 24 14 45Q8 43 4 37Q-3 44-14 45z',
      dots(5.5, '-13 31 13 31'),
      put(SMILE, -6, 47) + put(SMILE, 6, 47) + put(SMILE, 0, 52, 0.8),
    ),
    // Pages
    fill(
      'cream',
      'M-22 60Q-8 59 0 65Q8 59 22 60V72H-22z',
      pill(-24, 89, 50, 6),
      pill(-24, 101, 51, 7),
      pill(-28, 114, 59, 8),
    ),
    // Legs
    line('skin', 6, 'M-6 85l-1 15M6 85l3 13'),
    // The open book
    fill('second', 'M-24 62Q-9 61 0 67Q9 61 24 62V83Q9 82 0 88Q-9 82-24 83z'),
    // Its spine, and a star on its cover
    fill('cream', pill(-0.5, 69, 1, 16), put(SPARKLE, 12, 73, 0.9)),
    // Shoes
    fill('ink', pill(-14, 99, 11, 6), pill(5, 97, 11, 6)),
    // Hands
    fill('skin', dots(3.5, '-24 75 24 75')),
  ],
  museum: [
    BACKDROP,
    // A portico
    fill(
      'far',
      'M-52 30L0 10 52 30v6H-52z',
      each('-47 39 -20 39 8 39 35 39', (x, y) => box(x, y, 12, 76) + box(x - 2, y, 16, 4)),
    ),
    FLOOR,
    // Picture frames and the dinosaur's plates
    fill('gold', box(-108, 46, 40, 32), disc(88, 50, 13, 16), dots(4.5, '-2 65 -10 64 -18 67')),
    // Plinths, a bench and canvases
    fill(
      'cream',
      box(-40, 105, 80, 12),
      box(77, 96, 22, 24),
      'M-108 102h40v18h-4V107h-32v13h-4z',
      box(-104, 50, 32, 24, 1),
      disc(88, 50, 9, 12),
    ),
    // A vase and painted hills
    fill('second', 'M83 74h10q-3 4 1 7q7 7-1 15H83q-8-8-1-15q4-3 1-7zM-104 74l10-15 8 10 5-5 9 10z'),
    // A pressed leaf and ferns
    fill('leaf', put(LEAF, 86, 59, 0.6, 12), fan(LEAF, 26, 105, 0.55, [-25, 10, 48])),
    // Dinosaur
    fill(
      'main',
      'M-35 60Q-33 77-25 73C-17 62-5 65 1 66Q7 66 6 44C5 26 20 26 24 32C35 32 35 44 25 44H19C22 64 22 82 12 90V102q0 3-3 3H3q-3 0-3-3V95H-11v7q0 3-3 3h-6q-3 0-3-3V90Q-39 82-35 60z',
    ),
    // Its spots
    fill('cream', dots(2.5, '-13 76 -3 75'), dots(1.7, '-8 83 -18 82 3 82')),
    // Its eye and smile
    fill('ink', disc(18, 35, 1.6), put(SMILE, 26, 39)),
    // A rope barrier and its posts
    line('second', 2.5, 'M-44 111q14 16 29 0q15 16 30 0q15 16 29 0'),
    fill(
      'gold',
      each(
        '-44 109 -15 109 15 109 44 109',
        (x, y) => disc(x, y, 3) + pill(x - 1, y, 2, 19) + pill(x - 5, y + 17, 10, 3),
      ),
    ),
  ],
  garden: [
    BACKDROP,
    // Distant trees
    fill('far', put(PALM, 76, 104, 1.1), dots(24, '-46 104 -10 100 40 108 112 102')),
    fill('cloud', put(CLOUD, -48, 30, 0.8), put(CLOUD, 76, 24, 0.6)),
    LAWN,
    // Lily pond
    fill('water', disc(87, 120, 29, 9)),
    fill('wood', put(TRUNK, -94, 108, 0.9)),
    // Rain tree, lily pads and big leaves
    fill(
      'leaf',
      put(CANOPY, -94, 108, 0.9),
      disc(76, 121, 8, 3),
      disc(98, 118, 7, 2.5),
      fan(LEAF, 0, 132, 1.7, [-48, -14, 22, 52]),
    ),
    // Stems
    line('pine', 2.5, 'M0 130Q-2 90-9 58M2 130Q18 108 22 82'),
    // Near leaves
    fill('pine', fan(LEAF, 0, 134, 1.2, [-74, -32, 4, 40, 76]), fan(LEAF, -104, 134, 0.6, [-40, 0, 40])),
    // Hibiscus, and a lily
    fill('main', fan(PETAL, -9, 58, 1.25, FIVE_WAYS), fan(LEAF, 76, 121, 0.4, [-45, 0, 45])),
    // Frangipani and daisies
    fill(
      'cream',
      fan(PETAL, 22, 84, 0.7, FIVE_WAYS),
      each('-47 116 -72 124', (x, y) => fan(PETAL, x, y, 0.25, FIVE_WAYS)),
    ),
    // Butterfly
    fill('second', fan(PETAL, 24, 32, 0.6, [-35, 75]), fan(PETAL, 24, 32, 0.4, [-105, 145])),
    // The flowers' hearts
    fill('gold', disc(-9, 58, 6), disc(22, 84, 4), dots(1.6, '-47 116 -72 124')),
    // The butterfly's body
    line('ink', 2, 'M25.5 28l-3 8'),
  ],
  waterPlay: [
    BACKDROP,
    // Distant bushes and clouds
    fill('far', dots(24, '-112 98 -70 104 66 104 108 96'), put(CLOUD, -56, 28, 0.8), put(CLOUD, 60, 24, 0.6)),
    fill('leaf', put(PALM, -100, 104, 1.1), put(PALM, -76, 104, 0.7)),
    // Pool
    fill('water', 'M-121 100' + 'q11 6 22 0'.repeat(11) + 'V141H-121z'),
    // The fountain's stem and a spray hoop
    line('second', 5, 'M-4 50V108M65 110V80a22 22 0 0 1 44 0v30'),
    // Falling water
    line(
      'water',
      3,
      'M-31 58q-3 10-3 20m0 7v5M-22 58l-1 8m-1 7v22M-13 58v22M6 58v8m0 7v12M15 58l1 20M24 58l2 8m1 7v6M-4 24q-4-14-14-8M-4 24q4-14 14-8M77 70v8m0 7v8M87 67v18M97 70v4m0 7v12',
    ),
    // Mushroom fountain and beach ball
    fill('main', 'M-34 55q-4 0-3-5C-31 16 23 16 29 50q1 5-3 5z', disc(-76, 116, 11)),
    // Spots, and the ball's stripe
    fill(
      'cream',
      dots(4.5, '-19 43 12 44'),
      dots(3.5, '-2 34 -4 48'),
      'M-72 106Q-67 120-80 126Q-85 112-72 106z',
    ),
    // Duck
    fill('gold', disc(18, 100, 9), 'M-11 104Q0 112 12 106H22C32 114 26 125 14 125H4Q-12 123-11 104z'),
    // Beak and wing
    fill('coral', 'M26 98l8 2q-2 5-9 4z', put(LEAF, 15, 116, 0.55, -82)),
    // Eye
    fill('ink', disc(20, 98, 1.4)),
    // Ripples
    line(
      'cream',
      2,
      'M-12 125H32M-32 112h12M-28 132h12M58 112h14M38 116h10M72 126h20M102 112h14M-90 127h26M-112 116h12',
    ),
  ],
  naturePlayground: [
    BACKDROP,
    // Distant woods
    fill('far', dots(28, '-104 88 -58 100 56 102 104 90'), put(CLOUD, 88, 34, 0.7)),
    LAWN,
    // Trunk, bough and stepping logs
    fill(
      'wood',
      'M-38 122Q-28 84-42 50h7l8 16L-24 44h7l-2 16Q0 52 30 52l-1 4Q-6 58-20 70Q-23 100-17 122z',
      box(-113, 112, 15, 14),
      box(-93, 104, 15, 22),
      box(-73, 113, 15, 15),
    ),
    // The rain tree's lower leaves
    fill('pine', put(CANOPY, -34, 84, 1.1), put(CANOPY, 28, 79, 1)),
    // Its crown, and ferns
    fill(
      'leaf',
      put(CANOPY, -8, 75, 1.25),
      each('-38 125 44 128 110 128', (x, y) => fan(LEAF, x, y, 0.5, [-45, 0, 45])),
    ),
    // The logs' tops, and bare earth
    fill(
      'shade',
      each('-105.5 112 -85.5 104 -65.5 113', (x, y) => disc(x, y, 7.5, 3)),
      disc(12, 123, 20, 3),
    ),
    // Ropes and tent poles
    line('thread', 1.4, 'M-1 60L2 102M23 56L26 102M80 62l6 12 6-12'),
    // Tent and swing seat
    fill('second', 'M86 70l27 48H59z', pill(-2, 101, 32, 4)),
    // A child's arms and legs
    line('skin', 4, 'M8 88l-4 3-3-6M19 88l4 2 2-6M10 101l1 11M18 101l3 10'),
    // Dress
    fill('main', 'M8 85q5-3 11 0l4 18H5z'),
    // Head
    fill('skin', disc(13, 76, 8)),
    // Hair and face
    fill(
      'ink',
      'M5 78C0 63 25 62 21 77l-3-5q-5 3-11 2z',
      dots(0.9, '10.5 77.5 16.5 77.5'),
      put(SMILE, 13.5, 80, 0.6),
    ),
    // Tent door and boots
    fill('gold', 'M86 92l11 26H75z', pill(8, 111, 8, 5), pill(18, 110, 8, 5)),
  ],
  enrichment: [
    BACKDROP,
    // A round wall panel and alcoves
    fill('far', disc(0, 66, 52), arch(-108, 44, 44, 70), arch(64, 44, 44, 70)),
    FLOOR,
    // Easel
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
      put(NOTE, -43, 54, 0.9, -12),
      disc(91, 58, 4.5),
      put(LEAF, 34, 101, 0.35, -8),
      'M-48 112l9.5-13 9.5 13z',
    ),
  ],
};

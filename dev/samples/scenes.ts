export const WIDTH = 1200;
export const HEIGHT = 800;

/** Four bright colours. Turning the list makes one scene look different at each venue. */
export type Palette = (index: number) => string;
/** The inside of an SVG picture. */
export type Scene = (colour: Palette) => string;

const WOOD = '#B9834F';
const CREAM = '#FFF6E5';

const repeat = (times: number, draw: (i: number) => string): string =>
  Array.from({ length: times }, (_, i) => draw(i)).join('');
const box = (x: number, y: number, width: number, height: number, fill: string, round = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;
const disc = (x: number, y: number, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const shape = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`;
const line = (path: string, stroke: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;

const cloud = (x: number, y: number): string =>
  box(x, y, 200, 56, '#FFF', 28) + disc(x + 72, y + 6, 42, '#FFF') + disc(x + 130, y + 14, 32, '#FFF');

const tree = (x: number, y: number): string =>
  box(x - 14, y - 180, 28, 180, '#8A5F3C', 10) +
  disc(x - 62, y - 190, 72, '#3E9463') +
  disc(x + 62, y - 190, 72, '#3E9463') +
  disc(x, y - 250, 92, '#52A972');

const outdoors =
  box(0, 0, WIDTH, HEIGHT, '#CDEBF5') +
  disc(1010, 150, 74, '#FFD873') +
  cloud(110, 150) +
  cloud(790, 230) +
  shape('M0 520Q280 400 620 510T1200 470V800H0Z', '#A6D894') +
  shape('M0 620Q520 520 1200 630V800H0Z', '#7FC47E');

const room = (colour: Palette): string =>
  box(0, 0, WIDTH, HEIGHT, CREAM) +
  `<g opacity="0.18">${box(0, 0, WIDTH, HEIGHT, colour(0))}</g>` +
  box(0, 620, WIDTH, 180, '#E8C9A0') +
  repeat(12, (i) => shape(`M${i * 100 + 8} 0h84l-42 84Z`, colour(i)));

const slide = (colour: Palette): string =>
  line('M600 400C720 400 720 620 900 630', colour(1), 46) +
  line('M410 280V650M590 280V650', WOOD, 22) +
  repeat(4, (i) => line(`M410 ${460 + i * 48}H590`, WOOD, 12)) +
  box(395, 340, 210, 80, colour(2), 14) +
  repeat(3, (i) => disc(445 + i * 55, 380, 15, CREAM)) +
  shape('M365 285 500 160 635 285Z', colour(0));

const shelves: Scene = (colour) =>
  room(colour) +
  box(290, 150, 620, 480, WOOD, 24) +
  repeat(3, (row) => {
    const floor = 300 + row * 152;
    const book = (i: number): string => {
      const height = 78 + ((i * 17 + row * 29) % 40);
      return box(324 + i * 40, floor - height, 34, height, colour(i * 3 + row), 5);
    };
    return box(312, floor - 130, 576, 130, '#7A5233', 10) + repeat(14, book);
  }) +
  line('M1030 640V300', '#7A5233', 12) +
  shape('M985 200h90l40 110h-170Z', colour(1)) +
  shape('M60 680C40 560 130 470 180 480S310 600 290 680Z', colour(2));

const storybook: Scene = (colour) =>
  room(colour) +
  box(270, 210, 660, 430, colour(2), 26) +
  shape('M600 220Q450 150 295 195V605Q450 565 600 625Z', '#FFF') +
  shape('M600 220Q750 150 905 195V605Q750 565 600 625Z', '#F6EFE2') +
  repeat(4, (i) => line(`M${345 + i * 22} 440a1 1 0 0 1 ${206 - i * 44} 0`, colour(i), 18)) +
  disc(530, 285, 26, '#FFD873') +
  repeat(6, (i) => line(`M650 ${275 + i * 48}h${i % 3 === 2 ? 130 : 205}`, '#CFC6B4', 13));

const ballPit: Scene = (colour) =>
  room(colour) +
  slide(colour) +
  repeat(115, (i) => {
    const row = Math.floor(i / 23);
    return disc(
      (i % 23) * 56 - (row % 2) * 28,
      635 + row * 42 + ((i * 7) % 13),
      31,
      colour((i % 23) + row * 2),
    );
  });

const playground: Scene = (colour) =>
  outdoors + tree(170, 640) + tree(1080, 660) + box(320, 620, 660, 80, '#F5DFA8', 40) + slide(colour);

const kite: Scene = (colour) =>
  outdoors +
  tree(200, 660) +
  tree(980, 620) +
  line('M570 440C600 530 470 520 450 620', '#FFF', 6) +
  shape('M640 110 620 230 490 210Z', colour(0)) +
  shape('M640 110 750 255 620 230Z', colour(1)) +
  shape('M750 255 570 440 620 230Z', colour(2)) +
  shape('M490 210 620 230 570 440Z', colour(3));

const pond: Scene = (colour) =>
  outdoors +
  tree(130, 580) +
  tree(1100, 590) +
  shape('M0 640C260 500 900 500 1200 640V800H0Z', '#6CC0DB') +
  repeat(5, (i) => line(`M${110 + i * 230} ${690 + (i % 2) * 56}h70`, '#CDEBF5', 9)) +
  shape('M595 270V530H450Z', '#FFF') +
  shape('M615 320V530H740Z', colour(1)) +
  shape('M440 545H770Q740 625 670 625H540Q470 625 440 545Z', colour(0));

export const SCENES = { shelves, storybook, ballPit, playground, kite, pond };

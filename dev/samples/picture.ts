import { resolve } from 'node:path';
import sharp from 'sharp';
import { HEIGHT, WIDTH, type Scene } from './scenes';

const COLOURS = ['#F0735A', '#F7B940', '#2A9BAD', '#8E7CD6'];
const FONT = resolve(__dirname, '../../assets/fonts/Nunito-ExtraBold.ttf');

/** Clear of the edges, so that it survives being cropped to a square or to 16:9. */
const LABEL = { left: 410, top: 560, width: 380, height: 76 };

/** A scene with "Sample photo" on it. `turn` picks which colour leads. */
export async function drawSample(scene: Scene, turn: number): Promise<Buffer> {
  const { left, top, width, height } = LABEL;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    ${scene((index) => COLOURS[(index + turn) % COLOURS.length] as string)}
    <rect x="${left}" y="${top}" width="${width}" height="${height}" rx="${height / 2}" fill="#17313A"/>
  </svg>`;
  // SVG text would need a system font, which a server may lack.
  const { data, info } = await sharp({
    text: {
      text: '<span color="white">Sample photo</span>',
      font: 'Nunito Ultra-Bold 46',
      fontfile: FONT,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const centred = {
    left: Math.round(left + (width - info.width) / 2),
    top: Math.round(top + (height - info.height) / 2),
  };
  return sharp(Buffer.from(svg))
    .composite([{ input: data, ...centred }])
    .png()
    .toBuffer();
}

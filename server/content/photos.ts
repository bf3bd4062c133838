import sharp from 'sharp';
import type { NewPhoto } from '../extras/repository';

/** The longest side, in pixels. */
const CARD_SIZE = 640;
const FULL_SIZE = 1600;

export type Resized = Pick<NewPhoto, 'card' | 'full' | 'contentType'>;

/** A photo in card and full sizes, upright. sharp writes no metadata, so the camera's GPS position is gone. */
export async function resizePhoto(original: Buffer): Promise<Resized> {
  // Phones write small faults that decoders only warn about. A cut-off file is still refused.
  const upright = sharp(original, { autoOrient: true, failOn: 'error' });
  const within = (size: number): Promise<Buffer> =>
    upright.clone().resize(size, size, { fit: 'inside', withoutEnlargement: true }).webp().toBuffer();
  const [card, full] = await Promise.all([within(CARD_SIZE), within(FULL_SIZE)]);
  return { card, full, contentType: 'image/webp' };
}

import { BAND_KEYS } from '../../types/reading';
import { BAND_LOOK } from '../../utils/bandLook';
import { skyPalette } from './skyPalette';
import { SKYLINE } from './skyPictures';

function luminance(hex) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(['light', 'dark'])('the %s sky', (scheme) => {
  const tooClose = (band, colours) =>
    colours.filter((colour) => contrast(colour, BAND_LOOK[band ?? 'Unknown'][scheme].text) < 4.5);

  it.each([...BAND_KEYS, null])('keeps text readable over the skyline when the band is %s', (band) => {
    const palette = skyPalette(band, scheme, 1);
    const colours = SKYLINE.map(({ role }) => palette[role]);
    expect(tooClose(band, colours)).toEqual([]);
  });

  it.each([...BAND_KEYS, null])('keeps enlarged text readable anywhere when the band is %s', (band) => {
    expect(tooClose(band, Object.values(skyPalette(band, scheme, 1.1)))).toEqual([]);
  });
});

import type { BandKey } from '../../types/reading';
import type { Scheme } from '../../utils/bandLook';
import { PAINTS } from './palette';

function sky(far: string, near: string, cloud: string, gold = near, coral = near, tail = near) {
  return { far, near, cloud, gold, coral, tail };
}

export type SkyPaint = keyof ReturnType<typeof sky>;

/** The band's text keeps 4.5:1 on every one of these. */
const SKY_PAINTS: Record<BandKey | 'Unknown', Record<Scheme, Record<SkyPaint, string>>> = {
  Normal: {
    light: sky('#D5EEE0', '#C6E6D4', '#FBFEFC', '#FFD65C', '#FFB9A3', '#94D6C4'),
    dark: sky('#174032', '#1C4B3B', '#245646', '#3D6540', '#156470', '#2A654F'),
  },
  Elevated: {
    light: sky('#FAE9C4', '#F5DFB0', '#FFF9EA', '#FFD470'),
    dark: sky('#443615', '#4F3F1A', '#584822', '#7A5810'),
  },
  High: {
    light: sky('#FADBD0', '#F5D0C3', '#FEF1EB', '#FBC0A2'),
    dark: sky('#4B281E', '#562F24', '#603A2E', '#7F3B22'),
  },
  VeryHigh: {
    light: sky('#ECD8EC', '#E4CDE5', '#F8EFF8', '#E6C0DA'),
    dark: sky('#402545', '#492C4E', '#533658', '#65345F'),
  },
  Unknown: { light: sky('#E2E6E5', '#D9DFDE', '#F4F6F5'), dark: sky('#27383D', '#2D3F45', '#34474D') },
};

/** Clear air gets the kite's full colours, unless enlarged text may spread from the middle and cross it. */
export function skyPalette(
  band: BandKey | null,
  scheme: Scheme,
  textScale: number,
): Record<SkyPaint, string> {
  const faint = SKY_PAINTS[band ?? 'Unknown'][scheme];
  const { gold, coral } = PAINTS[scheme];
  return band === 'Normal' && textScale <= 1 ? { ...faint, gold, coral } : faint;
}

import type { GlanceColour, GlanceEntry } from '../types/glance';
import { BAND_KEYS, type BandKey } from '../types/reading';
import { BAND_LOOK, type Mark, type Tone } from './bandLook';
import { gaugePosition } from './bands';

const MARKS: Record<Mark, string> = { circle: '●', diamond: '◆', triangle: '▲', square: '■', ring: '○' };

/** The space between arcs, as a share of the gauge. Their round ends take up most of it. */
const GAP = 0.075;
const STEP = (1 + GAP) / BAND_KEYS.length;
const ARC = STEP - GAP;

type GlanceLook = Pick<GlanceEntry, 'mark' | 'background' | 'foreground' | 'arcs' | 'position'>;

function colourOf(band: BandKey | null, role: keyof Tone): GlanceColour {
  const { light, dark } = BAND_LOOK[band ?? 'Unknown'];
  return { light: light[role], dark: dark[role] };
}

/** Keeps the knob on its own band's arc, and out of the gaps. */
function knobPosition(band: BandKey, pm25: number): number {
  const index = BAND_KEYS.indexOf(band);
  return index * STEP + (gaugePosition(pm25) * BAND_KEYS.length - index) * ARC;
}

/** A glance's mark, colours and gauge. With no band, all of it is grey. */
export function glanceLook(band: BandKey | null, pm25: number): GlanceLook {
  return {
    mark: MARKS[BAND_LOOK[band ?? 'Unknown'].mark],
    background: colourOf(band, 'tint'),
    foreground: colourOf(band, 'text'),
    arcs: BAND_KEYS.map((key, index) => ({
      start: index * STEP,
      end: index * STEP + ARC,
      colour: colourOf(band && key, 'colour'),
      opacity: key === band ? 1 : 0.35,
    })),
    ...(band && { position: knobPosition(band, pm25) }),
  };
}

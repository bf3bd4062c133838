import { createContext, use } from 'react';
import type { BandKey, PsiLevelKey } from '../types/reading';
import { BAND_LOOK, type Scheme, type Tone } from '../utils/bandLook';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { small: 12, card: 18, sheet: 28, pill: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TARGET = 44;

/** Keeps lines readable on tablets and unfolded phones. */
export const MAX_CONTENT_WIDTH = 640;

const light = {
  paper: '#FAF7F1',
  card: '#FFFFFF',
  ink: '#17313A',
  muted: '#52656B',
  line: '#E7E2D7',
  /** The edge of a field or switch, which must stand out 3:1. */
  outline: '#7C8C91',
  accent: '#0B6E7F',
  onAccent: '#FFFFFF',
  accentTint: '#E1F0F2',
  good: '#14603F',
  caution: '#7A4B00',
  danger: '#B3261E',
  heart: '#D6336C',
  scrim: '#0B1A1F99',
};

export type ColourRole = keyof typeof light;

const dark: Record<ColourRole, string> = {
  paper: '#0F1C21',
  card: '#1A2B31',
  ink: '#EDF3F2',
  muted: '#A9BBC0',
  line: '#2B3F46',
  outline: '#74898F',
  accent: '#6FD0DF',
  onAccent: '#08262C',
  accentTint: '#163B44',
  good: '#9BE5C0',
  caution: '#FFD68A',
  danger: '#FFAFA6',
  heart: '#FF7FA9',
  scrim: '#000000B3',
};

export interface Theme {
  scheme: Scheme;
  colours: Record<ColourRole, string>;
  /** A band's colours. Null gives the grey of an unknown band. */
  tone: (band: BandKey | null) => Tone;
  psiTone: (level: PsiLevelKey) => Tone;
}

const PSI_LOOK: Record<PsiLevelKey, Record<Scheme, Tone>> = {
  Good: BAND_LOOK.Normal,
  Moderate: {
    light: { colour: '#3D8FD1', tint: '#DEEBF8', text: '#1B4F7C' },
    dark: { colour: '#63AEE8', tint: '#17324A', text: '#AED6F7' },
  },
  Unhealthy: BAND_LOOK.Elevated,
  VeryUnhealthy: BAND_LOOK.High,
  Hazardous: BAND_LOOK.VeryHigh,
};

function createTheme(scheme: Scheme, colours: Theme['colours']): Theme {
  return {
    scheme,
    colours,
    tone: (band) => BAND_LOOK[band ?? 'Unknown'][scheme],
    psiTone: (level) => PSI_LOOK[level][scheme],
  };
}

export const THEMES: Record<Scheme, Theme> = {
  light: createTheme('light', light),
  dark: createTheme('dark', dark),
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

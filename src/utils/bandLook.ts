import type { BandKey } from '../types/reading';

export type Scheme = 'light' | 'dark';

export interface Tone {
  /** Marks and gauge arcs. */
  colour: string;
  /** Backgrounds. */
  tint: string;
  /** Text on the tint or on a card. */
  text: string;
}

export type Mark = 'circle' | 'diamond' | 'triangle' | 'square' | 'ring';

/** A band is a word, a mark and a colour, alike in the app, the widgets and the watch. */
export const BAND_LOOK: Record<BandKey | 'Unknown', { mark: Mark } & Record<Scheme, Tone>> = {
  Normal: {
    mark: 'circle',
    light: { colour: '#2E9E6B', tint: '#DFF3E8', text: '#14603F' },
    dark: { colour: '#45BE88', tint: '#14382C', text: '#9BE5C0' },
  },
  Elevated: {
    mark: 'diamond',
    light: { colour: '#F2A516', tint: '#FDF0D2', text: '#7A4B00' },
    dark: { colour: '#F2A516', tint: '#3D3012', text: '#FFD68A' },
  },
  High: {
    mark: 'triangle',
    light: { colour: '#E2552D', tint: '#FCE3DA', text: '#962B0C' },
    dark: { colour: '#F2714B', tint: '#44231A', text: '#FFBBA5' },
  },
  VeryHigh: {
    mark: 'square',
    light: { colour: '#8E3A8C', tint: '#F1E0F1', text: '#6A2369' },
    dark: { colour: '#C977C7', tint: '#3A213E', text: '#F0BDEE' },
  },
  Unknown: {
    mark: 'ring',
    light: { colour: '#8A979B', tint: '#E8EBEA', text: '#44555A' },
    dark: { colour: '#7D9096', tint: '#243338', text: '#C3D0D4' },
  },
};

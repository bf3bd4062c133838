import type { Language } from './language';

/**
 * A watch may run an older release than its phone. Decoders skip keys that they do not know, so raise
 * this only when a key is removed or changes its meaning: any other version is drawn as "no reading yet".
 */
export const GLANCE_VERSION = 1;

/** #RRGGBB for each scheme. */
export interface GlanceColour {
  light: string;
  dark: string;
}

/** One band's part of the gauge, which runs from 0 to 1. */
export interface GlanceArc {
  start: number;
  end: number;
  colour: GlanceColour;
  opacity: number;
}

/** All that a widget or watch draws for a stretch of time. */
export interface GlanceEntry {
  /** When it takes over, in milliseconds since the epoch on the device's own clock. */
  from: number;
  pm25: string;
  /** The band's mark as a character, such as ◆. */
  mark: string;
  band: string;
  verdict: string;
  /** "PSI 84 · Moderate". */
  psi?: string;
  /** The last line of a layout too small for the verdict: "3 pm", or "PSI 154 · 3 pm" on a hazy day. */
  footer: string;
  /** "Updated 3 pm". */
  updated: string;
  /** Present once the reading is out of date. */
  warning?: string;
  /** The lock screen has no colour to turn grey, so its words drop the number instead. */
  lock: { circular: string; rectangular: string; inline: string };
  spoken: string;
  background: GlanceColour;
  foreground: GlanceColour;
  arcs: GlanceArc[];
  /** The knob's place on the gauge. A grey gauge has none. */
  position?: number;
}

/** What the app shares with its widgets and watch apps, which only pick the entry for now and draw it. */
export interface GlanceSnapshot {
  version: typeof GLANCE_VERSION;
  language: Language;
  /** File names in assets/fonts. */
  fonts: { regular: string; bold: string; number: string };
  region: string;
  /** What the number is. */
  measure: string;
  /** What a widget and a watch show when there are no entries. */
  invitation: string;
  watchInvitation: string;
  /** Earliest first; the first is from 0. None when the region has no reading yet. */
  entries: GlanceEntry[];
}

export interface GlanceBridge {
  /** Stores the snapshot, redraws the widgets and passes it on to the watch, if there is one. */
  publish(snapshot: GlanceSnapshot): Promise<void>;
}

import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';
import type { Language } from '../types/language';
import { LATIN_FONTS, TAMIL_FONTS } from '../utils/fonts';

type Weight = 'regular' | 'bold' | 'heavy';

/** Like the platforms' own styles, large text grows less than small text: `most` is the largest factor. */
const VARIANTS = {
  title: { size: 26, weight: 'heavy', leading: 1.25, most: 1.35 },
  heading: { size: 18, weight: 'heavy', leading: 1.3, most: 1.8 },
  strong: { size: 16, weight: 'bold', leading: 1.35, most: 2.5 },
  body: { size: 16, weight: 'regular', leading: 1.45, most: 2.5 },
  label: { size: 14, weight: 'bold', leading: 1.4, most: 2.5 },
  small: { size: 14, weight: 'regular', leading: 1.4, most: 2.5 },
  tag: { size: 13, weight: 'bold', leading: 1.35, most: 2.5 },
  caption: { size: 13, weight: 'regular', leading: 1.35, most: 2.5 },
  /** In a tab bar or on a chart, where there is no room to grow and the same words are offered elsewhere. */
  fixed: { size: 12, weight: 'bold', leading: 1.3, most: 1.15 },
} as const satisfies Record<string, { size: number; weight: Weight; leading: number; most: number }>;

export type Variant = keyof typeof VARIANTS;

export const NUMBER_FONT = LATIN_FONTS.number;

const LATIN = {
  size: 1,
  leading: 0,
  regular: { fontFamily: LATIN_FONTS.regular },
  bold: { fontFamily: LATIN_FONTS.bold },
  heavy: { fontFamily: NUMBER_FONT },
};

const SCRIPTS: Record<Language, { size: number; leading: number } & Record<Weight, TextStyle>> = {
  en: LATIN,
  ms: LATIN,
  zh: { size: 1, leading: 0.08, regular: {}, bold: { fontWeight: '600' }, heavy: { fontWeight: '700' } },
  // Tamil letters are wide for their size, and their marks reach well above and below the line.
  ta: {
    size: 0.9,
    leading: 0.25,
    regular: { fontFamily: TAMIL_FONTS.regular },
    bold: { fontFamily: TAMIL_FONTS.bold },
    heavy: { fontFamily: TAMIL_FONTS.bold },
  },
};

const built = new Map<string, TextStyle & { lineHeight: number }>();

export function typeStyle(
  variant: Variant,
  language: Language,
  textScale: number,
  color: string,
): TextStyle & { lineHeight: number } {
  const key = `${variant} ${language} ${textScale} ${color}`;
  let style = built.get(key);
  if (!style) {
    const { size, weight, leading, most } = VARIANTS[variant];
    const script = SCRIPTS[language];
    const fontSize = Math.round(size * script.size * Math.min(textScale, most));
    const lineHeight = Math.round(fontSize * (leading + script.leading));
    style = StyleSheet.create({ text: { ...script[weight], fontSize, lineHeight, color } }).text;
    built.set(key, style);
  }
  return style;
}

/** The system's text size setting: 1 is the default. */
export const TextScaleContext = createContext(1);

export function useTextScale(): number {
  return use(TextScaleContext);
}

/** True when text is so large for the screen that things side by side should stack instead. */
export function useCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < 270;
}

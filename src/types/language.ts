import type english from '../../assets/locales/en.json';

export const LANGUAGES = ['en', 'zh', 'ms', 'ta'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Text that travels with data. A missing translation falls back to English. */
export type LocalText = { en: string } & Partial<Record<Language, string>>;

type Paths<T> = { [K in keyof T & string]: T[K] extends string ? K : `${K}.${Paths<T[K]>}` }[keyof T &
  string];

/** English defines the keys, so using one that it lacks fails to compile. */
export type TextKey = Paths<typeof english>;

export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

import { createInstance } from 'i18next';
import en from '../../assets/locales/en.json';
import ms from '../../assets/locales/ms.json';
import ta from '../../assets/locales/ta.json';
import zh from '../../assets/locales/zh.json';
import type { Language, LocalText, Translate } from '../types/language';

const i18n = createInstance();
void i18n.init({
  resources: {
    en: { translation: en },
    zh: { translation: zh },
    ms: { translation: ms },
    ta: { translation: ta },
  },
  fallbackLng: 'en',
  initAsync: false,
  // The result is plain text. Whoever puts it in markup escapes it there.
  interpolation: { escapeValue: false },
});

export function translator(language: Language): Translate {
  const t = i18n.getFixedT(language);
  return (key, values) => t(key, { replace: values });
}

export function inLanguage(text: LocalText, language: Language): string {
  return text[language] ?? text.en;
}

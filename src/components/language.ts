import { createContext, use } from 'react';
import type { Language, LocalText, Translate } from '../types/language';
import { inLanguage, translator } from '../utils/translate';

interface Words {
  language: Language;
  t: Translate;
  /** Picks the app's language from text that travels with data, such as a venue's name. */
  local: (text: LocalText) => string;
}

export function wordsIn(language: Language): Words {
  return { language, t: translator(language), local: (text) => inLanguage(text, language) };
}

export const WordsContext = createContext(wordsIn('en'));

export function useWords(): Words {
  return use(WordsContext);
}

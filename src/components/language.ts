import { createContext, use } from 'react';
import type { Language, LocalText, Translate } from '../types/language';
import { inLanguage, translator } from '../utils/translate';

interface Words {
  language: Language;
  t: Translate;
  /** Picks the app's language from text that travels with data, such as a venue's name. */
  local: (text: LocalText) => string;
}

/** A list says the same few things many times over, and i18next works each out from scratch. */
function remembering(translate: Translate): Translate {
  const texts = new Map<string, string>();
  return (key, values) => {
    const id = values ? key + JSON.stringify(values) : key;
    const text = texts.get(id) ?? translate(key, values);
    texts.set(id, text);
    return text;
  };
}

export function wordsIn(language: Language): Words {
  return { language, t: remembering(translator(language)), local: (text) => inLanguage(text, language) };
}

export const WordsContext = createContext(wordsIn('en'));

export function useWords(): Words {
  return use(WordsContext);
}

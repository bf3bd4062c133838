import type { ReactNode } from 'react';
import { LANGUAGES, type Language } from '../types/language';
import { RowCard } from './Card';
import { Choice } from './Choice';
import { useWords } from './language';

/** Each in its own script, so that it can be found from any other language. */
const NAMES: Record<Language, string> = { en: 'English', zh: '中文', ms: 'Bahasa Melayu', ta: 'தமிழ்' };

export function LanguageChoices({ onChoose }: { onChoose: (language: Language) => void }): ReactNode {
  const { t, language: current } = useWords();
  return (
    <RowCard role="radiogroup" aria-label={t('settings.language')}>
      {LANGUAGES.map((language) => (
        <Choice
          key={language}
          role="radio"
          title={NAMES[language]}
          titleLanguage={language}
          checked={language === current}
          onPress={() => onChoose(language)}
        />
      ))}
    </RowCard>
  );
}

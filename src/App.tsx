import { useEffect, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { useWords, WordsContext, wordsIn } from './components/language';
import { ThemeContext, THEMES } from './components/theme';
import { Toast } from './components/Toast';
import { TextScaleContext } from './components/typography';
import { useFirstFrameDone } from './components/useFirstFrameDone';
import { Navigator } from './Navigation/Navigator';
import { startApp } from './state/lifecycle';
import { nowOf } from './state/now';
import { ServicesContext, useServices } from './state/services';
import { useSettings } from './state/settings';
import { toastOf, useToast } from './state/toast';
import type { Services } from './types/services';

function InChosenLanguage({ children }: { children: ReactNode }): ReactNode {
  const language = useSettings((settings) => settings.language);
  const words = useMemo(() => wordsIn(language), [language]);
  return <WordsContext value={words}>{children}</WordsContext>;
}

/** The first frame comes from the local store alone. Refreshing, syncing and alerts start after it. */
function Upkeep(): ReactNode {
  const services = useServices();
  const ready = useFirstFrameDone();
  // Android keeps the process after its screen has gone, so the time it last drew with may be hours old.
  useLayoutEffect(() => nowOf(services).tick(), [services]);
  useEffect(() => (ready ? startApp(services) : undefined), [services, ready]);
  return null;
}

function Toasts(): ReactNode {
  const { t } = useWords();
  const { hide } = toastOf(useServices());
  const { id, message } = useToast();
  return message && <Toast key={id} message={t(message)} onDone={hide} />;
}

interface AppProps {
  services: Services;
  /** The system's text size setting: 1 is the default. */
  textScale: number;
  /** The system is in its dark look. */
  dark: boolean;
}

export function App({ services, textScale, dark }: AppProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <ThemeContext value={dark ? THEMES.dark : THEMES.light}>
        <TextScaleContext value={textScale}>
          <InChosenLanguage>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
              <ErrorBoundary>
                <Navigator />
              </ErrorBoundary>
              <Toasts />
              <Upkeep />
            </SafeAreaProvider>
          </InChosenLanguage>
        </TextScaleContext>
      </ThemeContext>
    </ServicesContext>
  );
}

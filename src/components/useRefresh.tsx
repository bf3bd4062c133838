import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { IconButton } from './IconButton';
import { useWords } from './language';
import { useTheme } from './theme';

interface Refresh {
  control: ReactElement<RefreshControlProps>;
  /** The same action for anyone who cannot pull. */
  button: ReactNode;
}

export function useRefresh(refresh: () => Promise<void>): Refresh {
  const { t } = useWords();
  const { colours } = useTheme();
  const [startedBy, setStartedBy] = useState<'pull' | 'button'>();

  const start = (by: 'pull' | 'button') => (): void => {
    setStartedBy(by);
    void refresh().finally(() => setStartedBy(undefined));
  };

  return {
    control: (
      <RefreshControl
        refreshing={startedBy === 'pull'}
        onRefresh={start('pull')}
        tintColor={colours.accent}
        colors={[colours.accent]}
        progressBackgroundColor={colours.card}
      />
    ),
    button: (
      <IconButton
        icon="refresh"
        label={t('common.refresh')}
        busy={startedBy === 'button'}
        onPress={start('button')}
      />
    ),
  };
}

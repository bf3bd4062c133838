import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useWords } from './language';
import { Screen } from './Screen';

function Crashed({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useWords();
  return (
    <Screen>
      <EmptyState scene="error" title={t('crash.title')} body={t('crash.body')}>
        <Button label={t('crash.restart')} onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}

/** After a crash, offers to mount its children afresh, which starts the navigator at Home. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <Crashed onRestart={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}

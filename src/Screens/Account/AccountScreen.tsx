import type { ReactNode } from 'react';
import { useWords } from '../../components/language';
import { Screen } from '../../components/Screen';
import { useSession } from '../../state/account';
import { useSentCode } from '../../state/signInCode';
import type { StackProps } from '../../types/navigation';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { SignedIn } from './SignedIn';

export function AccountScreen({ navigation }: StackProps<'Account'>): ReactNode {
  const { t } = useWords();
  const session = useSession();
  const sent = useSentCode();
  return (
    <Screen title={t('account.title')} onBack={() => navigation.goBack()}>
      {session ? (
        <SignedIn session={session} />
      ) : sent?.awaited ? (
        <CodeForm sent={sent} />
      ) : (
        <EmailForm lastEmail={sent?.email} />
      )}
    </Screen>
  );
}

import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Intro } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { useWords } from '../../components/language';
import { Note } from '../../components/Note';
import { TextField } from '../../components/TextField';
import { useSignInLapsed } from '../../state/account';
import { useSignInCode } from '../../state/signInCode';
import { emailSchema } from '../../types/account';
import { useRequest } from './useRequest';

export function EmailForm({ lastEmail = '' }: { lastEmail?: string }): ReactNode {
  const { t } = useWords();
  const code = useSignInCode();
  const lapsed = useSignInLapsed();
  const request = useRequest();
  const [typed, setTyped] = useState(lastEmail);

  function send(): void {
    const email = emailSchema.safeParse(typed);
    if (email.success) request.run(() => code.request(email.data));
    else request.setProblem(t('account.badEmail'));
  }

  return (
    <>
      {lapsed ? (
        <Note icon="info" title={t('account.lapsedTitle')} body={t('account.lapsed')} />
      ) : (
        <Intro scene="account" title={t('account.promise')} body={t('account.optional')} />
      )}
      <TextField
        label={t('account.email')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={send}
        error={request.problem}
        icon="mail"
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
      />
      <Button label={t('account.sendCode')} busy={request.busy} onPress={send} />
      <Footnote>{t('privacy.account')}</Footnote>
    </>
  );
}

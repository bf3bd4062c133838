import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Intro } from '../../components/EmptyState';
import { useWords } from '../../components/language';
import { Note } from '../../components/Note';
import { Problem } from '../../components/Problem';
import { TextField } from '../../components/TextField';
import { NUMBER_FONT } from '../../components/typography';
import { useAccount } from '../../state/account';
import { useServices } from '../../state/services';
import { useSignInCode, type SentCode } from '../../state/signInCode';
import { CODE_LENGTH, CODE_MINUTES, codeSchema } from '../../types/account';
import { SECOND } from '../../utils/time';
import { useRequest } from './useRequest';

function useSecondsUntil(instant: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), SECOND);
    return () => clearInterval(timer);
  }, [clock]);
  return Math.max(0, Math.ceil((instant - now) / SECOND));
}

function Resend({ sent }: { sent: SentCode }): ReactNode {
  const { t } = useWords();
  const code = useSignInCode();
  const request = useRequest();
  const seconds = useSecondsUntil(sent.resendAt);
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <>
      <Button
        kind="secondary"
        label={seconds ? t('account.resendIn', { time }) : t('account.resend')}
        disabled={seconds > 0}
        busy={request.busy}
        onPress={() => request.run(() => code.request(sent.email))}
      />
      {request.problem !== undefined && <Problem message={request.problem} />}
    </>
  );
}

function CodeEntry({ email }: { email: string }): ReactNode {
  const { t } = useWords();
  const { signIn } = useAccount();
  const request = useRequest();
  const [typed, setTyped] = useState('');

  /** False when the text is not a whole code yet. */
  function tryCode(text: string): boolean {
    const code = codeSchema.safeParse(text);
    if (code.success) request.run(() => signIn(email, code.data));
    return code.success;
  }

  function submit(): void {
    if (!tryCode(typed)) request.setProblem(t('account.badCode', { n: CODE_LENGTH }));
  }

  return (
    <>
      <TextField
        label={t('account.code', { n: CODE_LENGTH })}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          tryCode(text);
        }}
        onSubmitEditing={submit}
        error={request.problem}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button label={t('account.signIn')} busy={request.busy} onPress={submit} />
    </>
  );
}

export function CodeForm({ sent }: { sent: SentCode }): ReactNode {
  const { t } = useWords();
  const { changeAddress } = useSignInCode();
  return (
    <>
      <Intro
        scene="mail"
        title={t('account.checkMail')}
        body={t('account.sentTo', { email: sent.email, minutes: CODE_MINUTES })}
      />
      <CodeEntry key={sent.sentAt} email={sent.email} />
      {sent.replacesEarlier && (
        <Note icon="mail" title={t('account.useNewest')} body={t('account.olderCodes')} />
      )}
      <Resend sent={sent} />
      <Button kind="plain" label={t('account.otherEmail')} onPress={changeAddress} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: NUMBER_FONT, fontSize: 24, letterSpacing: 4, textAlign: 'center' },
});

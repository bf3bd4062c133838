import { useState } from 'react';
import { useWords } from '../../components/language';
import type { CodeRefusal } from '../../types/account';
import type { Failure, Result } from '../../types/http';
import type { TextKey, Translate } from '../../types/language';

const REFUSALS: Record<string, TextKey> = {
  wrong_code: 'account.wrongCode',
  expired_code: 'account.expiredCode',
  too_many_tries: 'account.tooManyTries',
  mail_unavailable: 'account.mailDown',
} satisfies Record<CodeRefusal | 'mail_unavailable', TextKey>;

function explain(t: Translate, failure: Failure): string {
  if (failure.problem === 'unreachable') return t('account.noConnection');
  if (failure.status !== 429) return t(REFUSALS[failure.error] ?? 'account.serverTrouble');
  const minutes = Math.ceil((failure.retryAfterSeconds ?? 0) / 60);
  return minutes > 1 ? t('account.waitMinutes', { n: minutes }) : t('account.waitMinute');
}

interface Request {
  busy: boolean;
  problem?: string;
  setProblem: (problem?: string) => void;
  run: (request: () => Promise<Result<unknown>>) => void;
}

/** Runs one account request at a time, and puts its failure into words. */
export function useRequest(): Request {
  const { t } = useWords();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  function run(request: () => Promise<Result<unknown>>): void {
    if (busy) return;
    setBusy(true);
    setProblem(undefined);
    void request().then((result) => {
      setBusy(false);
      if (!result.ok) setProblem(explain(t, result));
    });
  }

  return { busy, problem, setProblem, run };
}

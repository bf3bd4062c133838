import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Intro } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { useWords } from '../../components/language';
import { Note } from '../../components/Note';
import { Problem } from '../../components/Problem';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme';
import { useAccount } from '../../state/account';
import { useNow } from '../../state/now';
import { useSyncState } from '../../state/sync';
import type { Session } from '../../types/account';
import { formatAgo } from '../../utils/formatTime';
import { useRequest } from './useRequest';

function SyncNote(): ReactNode {
  const { t } = useWords();
  const { tone } = useTheme();
  const now = useNow();
  const { status, syncedAt = now } = useSyncState();
  switch (status) {
    case 'synced':
      return (
        <Note
          icon="synced"
          tone={tone('Normal')}
          title={t('account.synced', { ago: formatAgo(t, syncedAt, now) })}
        />
      );
    case 'syncing':
      return <Note icon="refresh" title={t('account.syncing')} />;
    case 'waiting':
      return (
        <Note
          icon="offline"
          tone={tone('Elevated')}
          title={t('account.waiting')}
          body={t('account.keptHere')}
        />
      );
    case 'full':
      return (
        <Note
          icon="warning"
          tone={tone('Elevated')}
          title={t('favourites.full')}
          body={t('account.keptHere')}
        />
      );
  }
}

export function SignedIn({ session }: { session: Session }): ReactNode {
  const { t } = useWords();
  const { signOut, deleteAccount } = useAccount();
  const deletion = useRequest();
  const [asking, setAsking] = useState<'signOut' | 'delete'>();
  const close = (): void => setAsking(undefined);

  return (
    <>
      <Intro scene="account" title={t('account.signedIn')} body={session.user.email} />
      <SyncNote />
      <RowCard>
        <Row icon="signOut" title={t('account.signOut')} onPress={() => setAsking('signOut')} />
        <Row icon="trash" colour="danger" title={t('account.delete')} onPress={() => setAsking('delete')} />
      </RowCard>
      <Footnote>{t('privacy.account')}</Footnote>
      {asking === 'signOut' && (
        <Sheet title={t('account.signOutTitle')} onClose={close}>
          <Text>{t('account.signOutBody')}</Text>
          <Button label={t('account.signOutKeep')} onPress={() => void signOut(true)} />
          <Button kind="secondary" label={t('account.signOutRemove')} onPress={() => void signOut(false)} />
        </Sheet>
      )}
      {asking === 'delete' && (
        <Sheet title={t('account.deleteTitle')} onClose={close}>
          <Text>{t('account.deleteBody')}</Text>
          {deletion.problem !== undefined && <Problem message={deletion.problem} />}
          <Button
            kind="danger"
            label={t('account.deleteConfirm')}
            busy={deletion.busy}
            onPress={() => deletion.run(() => deleteAccount(session))}
          />
          <Button kind="secondary" label={t('common.cancel')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}

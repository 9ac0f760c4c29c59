import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '@/components';
import { sendEverything } from '@/features/sync';
import { endSession, useSession } from '@/stores/session';

export function SignOutButton({ kind = 'quiet' }: { kind?: 'quiet' | 'onDark' }): ReactNode {
  const { t } = useTranslation();
  const email = useSession(({ account }) => account?.email ?? '');
  const [isAsking, setAsking] = useState(false);
  const [isSending, setSending] = useState(false);
  const [unsent, setUnsent] = useState(0);

  // Signing out wipes the phone's copies, so the question says what would be lost.
  async function ask(): Promise<void> {
    setSending(true);
    setUnsent(await sendEverything());
    setSending(false);
    setAsking(true);
  }

  const label = t('accounts.signOut.action');
  return (
    <>
      <Button
        small
        kind={kind}
        icon="signOut"
        label={label}
        busy={isSending}
        onPress={() => void ask()}
        style={{ alignSelf: 'center' }}
      />
      <Dialog
        visible={isAsking}
        title={t('accounts.signOut.title')}
        message={
          unsent > 0 ? t('accounts.signOut.unsent') : t('accounts.signOut.message', { email })
        }
        confirm={{ label, kind: 'danger', onPress: () => void endSession() }}
        dismissLabel={t('accounts.signOut.stay')}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}

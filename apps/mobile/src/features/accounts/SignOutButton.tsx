import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '@/components';
import { endSession, useSession } from '@/stores/session';

export function SignOutButton({ kind = 'quiet' }: { kind?: 'quiet' | 'onDark' }): ReactNode {
  const { t } = useTranslation();
  const email = useSession(({ account }) => account?.email ?? '');
  const [isAsking, setAsking] = useState(false);
  const label = t('accounts.signOut.action');
  return (
    <>
      <Button
        small
        kind={kind}
        icon="signOut"
        label={label}
        onPress={() => setAsking(true)}
        style={{ alignSelf: 'center' }}
      />
      <Dialog
        visible={isAsking}
        title={t('accounts.signOut.title')}
        message={t('accounts.signOut.message', { email })}
        confirm={{ label, kind: 'danger', onPress: () => void endSession() }}
        dismissLabel={t('accounts.signOut.stay')}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}

import { signInWithGoogle } from '@study/shared';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Failure } from '@/components';
import { call } from '@/lib/api';
import { startSession } from '@/stores/session';
import { askGoogle, canUseGoogle, type GoogleClient } from './google';
import { useSignInOptions } from './use-sign-in-options';

async function signIn(client: GoogleClient): Promise<void> {
  const idToken = await askGoogle(client);
  if (idToken) await startSession(await call(signInWithGoogle, { body: { idToken } }));
}

export function GoogleButton(): ReactNode {
  const { t } = useTranslation();
  const client = useSignInOptions()?.google;
  const { mutate, isPending, error } = useMutation({ mutationFn: signIn });
  if (!client || !canUseGoogle(client)) return null;
  return (
    <>
      <Button
        kind="secondary"
        label={t('accounts.welcome.google')}
        busy={isPending}
        onPress={() => mutate(client)}
      />
      <Failure error={error} />
    </>
  );
}

import { chooseRole } from '@study/shared';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Failure, Screen, Stack } from '@/components';
import { RoleCard, type FamilyRole } from '@/features/accounts/RoleCard';
import { SignOutButton } from '@/features/accounts/SignOutButton';
import { call } from '@/lib/api';
import { setAccount } from '@/stores/session';

export function RoleScreen(): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<FamilyRole>();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (role: FamilyRole) => setAccount(await call(chooseRole, { body: { role } })),
  });
  const footer = (
    <>
      <Failure error={error} />
      <Button
        label={t('accounts.role.continue')}
        disabled={!chosen}
        busy={isPending}
        onPress={() => chosen && mutate(chosen)}
      />
    </>
  );
  return (
    <Screen title={t('accounts.role.title')} subtitle={t('accounts.role.subtitle')} footer={footer}>
      <Stack role="radiogroup" aria-label={t('accounts.role.title')}>
        {(['student', 'parent'] as const).map((role) => (
          <RoleCard
            key={role}
            role={role}
            isChosen={role === chosen}
            onPress={() => setChosen(role)}
          />
        ))}
      </Stack>
      <SignOutButton />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';
import { SignOutButton } from '@/features/accounts/SignOutButton';
import { Queue } from '@/features/grading';
import type { TeacherScreenProps } from '@/lib/routes';
import { useSession } from '@/stores/session';

export function QueueScreen({ navigation }: TeacherScreenProps<'Queue'>): ReactNode {
  const { t } = useTranslation();
  const email = useSession(({ account }) => account?.email);
  return (
    <Screen world="paper" title={t('grading.title')} subtitle={email} footer={<SignOutButton />}>
      <Queue onOpen={(attemptId) => navigation.navigate('Script', { attemptId })} />
    </Screen>
  );
}

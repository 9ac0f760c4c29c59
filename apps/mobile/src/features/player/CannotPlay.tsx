import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';

export function CannotPlay({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      mood="oops"
      title={t('player.cannotPlay')}
      message={t('player.cannotPlayHint')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

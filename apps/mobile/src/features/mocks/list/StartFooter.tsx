import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components';
import { messageOf } from '@/lib/api';
import { useConnection } from '@/lib/connection';

interface Props {
  label: string;
  start: { error: Error | null; isPending: boolean };
  disabled?: boolean;
  onPress: () => void;
}

export function StartFooter({ start, ...button }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useConnection() === 'online';
  return (
    <>
      {!isOnline && (
        <Notice tone="warn" icon="offline">
          {t('mocks.needsConnection')}
        </Notice>
      )}
      {isOnline && start.error && <Notice tone="bad">{messageOf(start.error)}</Notice>}
      <Button icon="play" busy={start.isPending} {...button} />
    </>
  );
}

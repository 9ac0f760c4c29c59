import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

/** Asks before Back throws away a half-filled form. `message` says what would be lost. */
export function DiscardGuard({
  isDirty,
  message,
}: {
  isDirty: boolean;
  message: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(isDirty, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <Dialog
      visible
      title={t('kit.discardTitle')}
      message={message}
      confirm={{
        label: t('kit.discard'),
        kind: 'danger',
        onPress: () => navigation.dispatch(leaving),
      }}
      dismissLabel={t('kit.keepEditing')}
      onDismiss={() => setLeaving(undefined)}
    />
  );
}

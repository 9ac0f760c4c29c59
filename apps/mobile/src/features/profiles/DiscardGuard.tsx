import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components';

/** Asks before Back throws away a half-filled profile. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(isDirty, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <Dialog
      visible
      title={t('profiles.setup.discardTitle')}
      message={t('profiles.setup.discardMessage')}
      confirm={{
        label: t('profiles.setup.discard'),
        kind: 'danger',
        onPress: () => navigation.dispatch(leaving),
      }}
      dismissLabel={t('profiles.setup.keepEditing')}
      onDismiss={() => setLeaving(undefined)}
    />
  );
}

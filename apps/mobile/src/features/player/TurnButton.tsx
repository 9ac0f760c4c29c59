import { useFocusEffect } from '@react-navigation/native';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Text } from '@/components';
import { color } from '@/theme';

function unlockOnLeaving(): () => void {
  return () => void unlockAsync().catch(() => undefined);
}

/** A browser refuses to turn the screen, so there the child is asked to. */
export function TurnButton({ isWide }: { isWide: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isRefused, setRefused] = useState(false);
  useFocusEffect(unlockOnLeaving);

  if (isRefused)
    return (
      <Text variant="caption" color={color.mist}>
        {t('player.turnByHand')}
      </Text>
    );
  const lock = isWide ? OrientationLock.PORTRAIT_UP : OrientationLock.LANDSCAPE;
  return (
    <IconButton
      kind="onDark"
      icon={isWide ? 'minimize' : 'maximize'}
      label={t(isWide ? 'player.portrait' : 'player.landscape')}
      onPress={() => void lockAsync(lock).catch(() => setRefused(true))}
    />
  );
}

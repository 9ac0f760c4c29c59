import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, Stack } from '@/components';
import { color, size, space } from '@/theme';
import { SKIP_SEC, type Viewing } from './viewing';

const ICONS = { play: 'play', pause: 'pause', replay: 'refresh' } as const;

export function Transport({ viewing }: { viewing: Viewing }): ReactNode {
  const { t } = useTranslation();
  const action = useStore(viewing.store, ({ isPlaying, hasEnded }) => {
    if (hasEnded) return 'replay';
    return isPlaying ? 'pause' : 'play';
  });
  const skip = { seconds: SKIP_SEC };
  return (
    <Stack row justify="center" gap="lg">
      <IconButton
        kind="onDark"
        icon="replay"
        label={t('player.back', skip)}
        style={styles.skip}
        onPress={() => viewing.seekBy(-SKIP_SEC)}
      />
      <IconButton
        kind="sun"
        icon={ICONS[action]}
        label={t(`player.${action}`)}
        style={styles.main}
        onPress={() => (action === 'pause' ? viewing.pause() : viewing.play())}
      />
      <IconButton
        kind="onDark"
        icon="forward"
        label={t('player.forward', skip)}
        style={styles.skip}
        onPress={() => viewing.seekBy(SKIP_SEC)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  skip: { backgroundColor: color.nightRaised },
  main: { width: size.button + space.md, height: size.button + space.md },
});

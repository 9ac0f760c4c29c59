import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useStore } from 'zustand';
import { serverUrl } from '@/lib/server-url';
import { color } from '@/theme';
import type { Viewing } from './viewing';

interface Props {
  path: string;
  viewing: Viewing;
  onError: () => void;
}

/** Plays one file. Give it the path as its `key`. */
export function Picture({ path, viewing, onError }: Props): ReactNode {
  const { t } = useTranslation();
  const player = useVideoPlayer(serverUrl(path));
  const isLoading = useStore(viewing.store, (state) => state.isLoading && !state.hasEnded);
  const fail = useEffectEvent(onError);
  useEffect(() => viewing.attach(player, () => fail()), [viewing, player]);

  return (
    <View style={styles.frame}>
      <VideoView
        player={player}
        nativeControls={false}
        playsInline
        contentFit="contain"
        style={styles.video}
      />
      {isLoading && (
        <ActivityIndicator size="large" color={color.sun} aria-label={t('player.loading')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center' },
  video: { position: 'absolute', width: '100%', height: '100%' },
});

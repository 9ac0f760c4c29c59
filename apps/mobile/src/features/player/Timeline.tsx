import type { VideoTimeline } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Press, Stack, Text } from '@/components';
import { formatClock } from '@/lib/format';
import { color, radius, space, typography } from '@/theme';
import type { Viewing } from './viewing';

interface Props {
  viewing: Viewing;
  timeline: VideoTimeline;
}

/** Under the picture, so that it never hides the working. */
export function Caption({ viewing, timeline }: Props): ReactNode {
  const caption = useStore(viewing.store, ({ positionSec }) =>
    timeline.captions.find(
      ({ startSec, endSec }) => startSec <= positionSec && positionSec < endSec,
    ),
  );
  return (
    <Text center color={color.white} style={styles.caption}>
      {caption?.text}
    </Text>
  );
}

export function SceneList({ viewing, timeline: { scenes } }: Props): ReactNode {
  const { t } = useTranslation();
  const current = useStore(viewing.store, ({ positionSec }) =>
    scenes.filter(({ startSec }) => startSec <= Math.ceil(positionSec)).pop(),
  );
  return (
    <Stack gap="sm">
      <Text variant="section" role="heading" color={color.white}>
        {t('player.scenes')}
      </Text>
      {scenes.map((scene) => {
        const ink = scene === current ? color.sun : color.mist;
        return (
          <Press
            key={scene.id}
            style={styles.scene}
            onPress={() => {
              viewing.seekTo(scene.startSec);
              viewing.play();
            }}
          >
            <Text color={ink} style={styles.title}>
              {scene.title}
            </Text>
            <Text variant="caption" color={ink}>
              {formatClock(scene.startSec)}
            </Text>
          </Press>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  caption: { minHeight: 2 * (typography.body.lineHeight + space.sm), padding: space.sm },
  scene: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    backgroundColor: color.nightRaised,
  },
  title: { flex: 1 },
});

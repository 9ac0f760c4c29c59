import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { Stack, Text, useTouchSize } from '@/components';
import { formatClock } from '@/lib/format';
import { color, radius, space } from '@/theme';
import { SKIP_SEC, type Viewing } from './viewing';

export function SeekBar({ viewing }: { viewing: Viewing }): ReactNode {
  const { t } = useTranslation();
  const height = useTouchSize();
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const playedSec = useStore(viewing.store, ({ positionSec }) => Math.round(positionSec));
  const totalSec = Math.round(viewing.durationSec);
  const shownSec = Math.min(draggedSec ?? playedSec, totalSec);

  const secondsAt = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.min(Math.max(nativeEvent.locationX / width, 0), 1) * viewing.durationSec;

  function drag(event: GestureResponderEvent): boolean {
    setDraggedSec(secondsAt(event));
    // Keeps Android's scroll view from taking the touch.
    return true;
  }

  return (
    <Stack row gap="md">
      <Text variant="caption" color={color.mist}>
        {formatClock(shownSec)}
      </Text>
      <View
        accessible
        role="slider"
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={totalSec}
        aria-valuenow={Math.round(shownSec)}
        aria-valuetext={formatClock(shownSec)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          viewing.seekBy(nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={drag}
        onResponderMove={drag}
        onResponderTerminate={() => setDraggedSec(null)}
        onResponderRelease={(event) => {
          viewing.seekTo(secondsAt(event));
          setDraggedSec(null);
        }}
        style={[styles.bar, { height }]}
      >
        <View style={styles.track}>
          <View style={[styles.played, { width: (width * shownSec) / totalSec }]} />
          <View style={styles.thumb} />
        </View>
      </View>
      <Text variant="caption" color={color.mist}>
        {formatClock(totalSec)}
      </Text>
    </Stack>
  );
}

const sunny = { borderRadius: radius.pill, backgroundColor: color.sun };

const styles = StyleSheet.create({
  bar: { flex: 1, justifyContent: 'center' },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    height: space.sm,
    borderRadius: radius.pill,
    backgroundColor: color.nightRaised,
    pointerEvents: 'none',
  },
  played: { ...sunny, height: '100%' },
  thumb: { ...sunny, width: space.lg, height: space.lg, marginLeft: -space.lg / 2 },
});

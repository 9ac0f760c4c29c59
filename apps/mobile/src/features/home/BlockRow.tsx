import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile, Press, ProgressBar, Stack, Text } from '@/components';
import { BLOCK_LOOKS } from '@/features/analytics';
import { ReadingClock } from '@/features/reading';
import { color, radius, size, space } from '@/theme';
import type { Block } from './use-blocks';

const TILE = 44;

function TimerButton({ running }: { running: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.timer, running && styles.running]}>
      <Text variant="label" color={color.white}>
        {t(running ? 'home.today.stop' : 'home.today.start')}
      </Text>
    </View>
  );
}

export function BlockRow({ block }: { block: Block }): ReactNode {
  const { t } = useTranslation();
  const { kind, done, open, sitting } = block;
  const look = done ? ({ icon: 'check', tone: 'good' } as const) : BLOCK_LOOKS[kind];
  const title = t(`home.today.${kind}`);

  return (
    <Press disabled={!open} onPress={() => open?.()} style={styles.row}>
      <IconTile {...look} size={TILE} />
      <Stack grow gap="xs">
        <Stack row wrap gap="sm">
          <Text variant="button">{title}</Text>
          {sitting && <ReadingClock sitting={sitting} />}
          <Text variant="caption" color={color.muted} style={styles.minutes}>
            {block.minutes}
          </Text>
        </Stack>
        <ProgressBar value={block.share} label={`${title}: ${block.minutes}`} tone={look.tone} />
        <Stack row gap="sm">
          <Text variant="caption" color={color.muted} numberOfLines={3} style={styles.item}>
            {block.item}
          </Text>
          {kind === 'read' && <TimerButton running={!!sitting} />}
          {kind !== 'read' && open && (
            <Icon name="chevronRight" color={color.outline} size={size.icon - space.xs} />
          )}
        </Stack>
      </Stack>
    </Press>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.gap,
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
  },
  minutes: { marginLeft: 'auto' },
  item: { flex: 1 },
  timer: {
    marginTop: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: color.plumDeep,
  },
  running: { backgroundColor: color.coral },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconTile, ProgressBar, Text } from '@/components';
import { BLOCK_LOOKS } from '@/features/analytics';
import { ReadingClock } from '@/features/reading';
import { space, touch } from '@/theme';
import { Stars } from './Stars';
import type { Block } from './use-blocks';

/** A block for KG–2: a big picture, one word and stars. */
export function BlockTile({ block }: { block: Block }): ReactNode {
  const { t } = useTranslation();
  const { kind, sitting } = block;
  const { icon, tone } = BLOCK_LOOKS[kind];
  const title = t(sitting ? 'home.today.stop' : `home.today.early.${kind}`);

  return (
    <Card
      aria-label={`${title}: ${block.item}. ${block.minutes}`}
      onPress={block.open}
      style={styles.tile}
    >
      <IconTile icon={sitting ? 'pause' : icon} tone={tone} size={touch.early} />
      <Text variant="heading">{title}</Text>
      {sitting ? <ReadingClock sitting={sitting} /> : <Stars share={block.share} />}
      <ProgressBar value={block.share} label={`${title}: ${block.minutes}`} tone={tone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: space.sm, padding: space.gap },
});

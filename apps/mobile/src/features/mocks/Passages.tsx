import { passagesOf, type PlacedQuestion } from '@study/engine';
import type { RichText as Passage } from '@study/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RichText } from '@/components';
import { color, radius, space } from '@/theme';

/** What a question shares with the other parts of its number, such as a case study. */
export function Passages({ placed }: { placed: PlacedQuestion<Passage> }): ReactNode {
  const blocks = passagesOf(placed).flat();
  if (blocks.length === 0) return null;
  return (
    <View style={styles.passage}>
      <RichText variant="body" value={blocks} />
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { padding: space.md, borderRadius: radius.small, backgroundColor: color.cream },
});

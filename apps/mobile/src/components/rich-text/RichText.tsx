import type { Block } from '@study/shared';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, space } from '@/theme';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { Line, useEm, type Look } from './Line';
import { Picture } from './Picture';
import { Table } from './Table';

function BlockView({ block, look }: { block: Block; look: Look }): ReactNode {
  const em = useEm(look.variant);
  switch (block.type) {
    case 'paragraph':
      return <Line line={block.content} look={look} />;
    case 'heading':
      return (
        <View role="heading" aria-level={2}>
          <Line line={block.content} look={{ ...look, variant: 'heading' }} />
        </View>
      );
    case 'list':
      return (
        <Stack role="list" gap="sm">
          {block.items.map((item, index) => (
            <Stack key={index} row role="listitem" align="flex-start" gap="sm">
              <Text variant={look.variant} color={color.teal} style={styles.marker}>
                {block.ordered ? `${index + 1}.` : '•'}
              </Text>
              <Stack grow>
                <Line line={item} look={{ ...look, center: false }} />
              </Stack>
            </Stack>
          ))}
        </Stack>
      );
    case 'table':
      return <Table header={block.header} rows={block.rows} />;
    case 'image':
      return <Picture image={block.image} em={em} style={styles.figure} />;
  }
}

/** Questions, options and solutions. Formulae are drawn in ink, so it belongs on a light ground. */
export const RichText = memo(function RichText({
  value,
  variant = 'reading',
  ...look
}: Partial<Look> & { value: Block[] }): ReactNode {
  return (
    <Stack style={styles.text}>
      {value.map((block, index) => (
        <BlockView key={index} block={block} look={{ variant, ...look }} />
      ))}
    </Stack>
  );
});

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  marker: { minWidth: space.md, textAlign: 'right' },
  figure: { alignSelf: 'center' },
});

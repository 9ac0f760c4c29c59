import type { Inline } from '@study/shared';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { font, typography, type TextVariant } from '@/theme';
import { MAX_FONT_SCALE, Text } from '../Text';
import { Picture } from './Picture';
import { baselineMargins, wordsOf } from './words';

export interface Look {
  variant: TextVariant;
  color?: string;
  center?: boolean;
}

export function useEm(variant: TextVariant): number {
  return typography[variant].fontSize * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Text and formulae that wrap together. */
export function Line({ line, look }: { line: Inline[]; look: Look }): ReactNode {
  const em = useEm(look.variant);

  function piece(inline: Inline, key: number): ReactNode {
    if (inline.type === 'text') {
      return (
        <Text
          key={key}
          {...look}
          style={[styles.piece, inline.italic && styles.italic, inline.bold && styles.bold]}
        >
          {inline.text}
        </Text>
      );
    }
    const { top, bottom } = baselineMargins(inline.image.height, inline.depth);
    const style = { ...styles.piece, marginTop: top * em, marginBottom: bottom * em };
    return <Picture key={key} image={inline.image} em={em} style={style} />;
  }

  if (line.every(({ type }) => type === 'text')) return <Text {...look}>{line.map(piece)}</Text>;
  // A view inside a Text does not raise its line on phones, so a fraction would be clipped.
  return (
    <View accessible style={[styles.line, look.center && styles.centred]}>
      {wordsOf(line).map((word, index) => (
        <View key={index} style={styles.word}>
          {word.map(piece)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: 2 },
  centred: { justifyContent: 'center' },
  word: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  piece: { flexShrink: 1 },
  bold: { fontFamily: font.black },
  italic: { fontFamily: font.italic },
});

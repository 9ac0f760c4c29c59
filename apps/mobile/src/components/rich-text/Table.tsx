import type { Inline } from '@study/shared';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { color, radius, space } from '@/theme';
import { Line, useEm } from './Line';

const LETTER_EM = 0.6;
const WIDEST_TEXT_EM = 9;

/** The room that a cell asks for: all of a formula, and enough of its words to wrap well. */
function widthInEm(cell: Inline[] = []): number {
  const widths = cell.map((inline) =>
    inline.type === 'text' ? inline.text.length * LETTER_EM : inline.image.width,
  );
  const formulae = widths.filter((_, index) => cell[index]?.type === 'image');
  const whole = widths.reduce((sum, width) => sum + width, 0);
  return Math.max(1, Math.min(whole, WIDEST_TEXT_EM), ...formulae);
}

/** Fills the width, and scrolls sideways when its columns need more. */
export function Table({ header, rows }: { header: Inline[][]; rows: Inline[][][] }): ReactNode {
  const em = useEm('body');
  const all = header.length > 0 ? [header, ...rows] : rows;
  const widths = (all[0] ?? []).map(
    (_, column) => em * Math.max(...all.map((row) => widthInEm(row[column]))) + 2 * space.sm,
  );
  const total = widths.reduce((sum, width) => sum + width, 0);
  return (
    <ScrollView horizontal style={styles.frame} contentContainerStyle={styles.fill}>
      <View role="table" style={[styles.fill, { width: total }]}>
        {all.map((row, index) => (
          <View
            key={index}
            role="row"
            style={[styles.row, index > 0 && styles.ruled, row === header && styles.header]}
          >
            {widths.map((width, column) => (
              <View
                key={column}
                role={row === header ? 'columnheader' : 'cell'}
                style={[styles.cell, { width }]}
              >
                <Line
                  line={row[column] ?? []}
                  look={{ variant: row === header ? 'section' : 'body' }}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 0,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: color.hairline,
    backgroundColor: color.white,
  },
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderColor: color.hairline },
  header: { backgroundColor: color.skyTint },
  cell: { flexGrow: 1, justifyContent: 'center', padding: space.sm },
});

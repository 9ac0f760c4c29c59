import type { RichText as RichTextValue } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Press, RichText, Stack, Text, useAudience } from '@/components';
import { color, radius, size, space, tone } from '@/theme';

const LOOKS = {
  plain: { ground: color.white, edge: color.hairline, badge: color.skyTint, ink: color.teal },
  spoken: { ground: color.sunTint, edge: color.sun, badge: color.sun, ink: color.ink },
  chosen: { ground: color.skyTint, edge: color.teal, badge: color.teal, ink: color.white },
  right: {
    ground: tone.good.ground,
    edge: tone.good.fill,
    badge: tone.good.text,
    ink: color.white,
  },
  wrong: { ground: tone.bad.ground, edge: tone.bad.fill, badge: tone.bad.fill, ink: color.white },
} as const;
type Look = keyof typeof LOOKS;

/** A word of this many letters still fits a tile on a narrow phone. */
const TILE_LETTERS = 8;

/** Pictures, and a young child's numbers and short words, sit two to a row. */
function fitsTile([block, ...more]: RichTextValue, isEarly: boolean): boolean {
  if (more.length > 0) return false;
  if (block?.type !== 'paragraph') return block?.type === 'image';
  const letters = block.content.reduce(
    (sum, inline) => sum + (inline.type === 'text' ? inline.text.length : 2 * inline.image.width),
    0,
  );
  return isEarly && letters <= TILE_LETTERS;
}

function Badge({ look, index }: { look: Look; index: number }): ReactNode {
  const { t } = useTranslation();
  const { badge, ink } = LOOKS[look];
  const style = [styles.badge, { backgroundColor: badge }];
  if (look === 'right' || look === 'wrong') {
    return (
      <View role="img" aria-label={t(`questions.${look}Option`)} style={style}>
        <Icon name={look === 'right' ? 'check' : 'close'} color={ink} size={space.lg} />
      </View>
    );
  }
  return (
    <View aria-hidden style={style}>
      <Text variant="section" color={ink} maxFontSizeMultiplier={1.3}>
        {String.fromCharCode('A'.charCodeAt(0) + index)}
      </Text>
    </View>
  );
}

interface Props {
  options: RichTextValue[];
  /** The chosen option's index, or empty. */
  value: string;
  onChange?: (index: string) => void;
  /** Shows which was right, and ends the choosing. */
  answerKey?: string | null;
  /** The option that is being read aloud. */
  spoken?: number | null;
}

export function Options({ options, value, onChange, answerKey, spoken }: Props): ReactNode {
  const { t } = useTranslation();
  const isEarly = useAudience() === 'early';
  const isTiled = options.every((option) => fitsTile(option, isEarly));
  const isMarked = answerKey !== undefined;

  function lookOf(index: number): Look {
    if (String(index) === answerKey) return 'right';
    if (String(index) === value) return isMarked ? 'wrong' : 'chosen';
    return index === spoken ? 'spoken' : 'plain';
  }

  return (
    <Stack
      role="radiogroup"
      aria-label={t('questions.options')}
      gap="sm"
      row={isTiled}
      wrap={isTiled}
      align="stretch"
      justify="center"
    >
      {options.map((option, index) => {
        const look = lookOf(index);
        const { ground, edge } = LOOKS[look];
        const hasBadge = !isEarly || look === 'right' || look === 'wrong';
        return (
          <Press
            key={index}
            role="radio"
            aria-checked={String(index) === value}
            disabled={isMarked}
            onPress={() => onChange?.(String(index))}
            style={[
              styles.option,
              isTiled ? styles.tile : styles.row,
              { backgroundColor: ground, borderColor: edge },
            ]}
          >
            {hasBadge && (
              <View style={isTiled && styles.corner}>
                <Badge look={look} index={index} />
              </View>
            )}
            <RichText
              value={option}
              center={isTiled}
              variant={!isEarly ? 'reading' : isTiled ? 'title' : 'heading'}
            />
          </Press>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', padding: space.gap, borderRadius: radius.tile, borderWidth: 2 },
  row: { flexDirection: 'row', gap: space.gap },
  tile: { width: '48%', minHeight: 1.6 * size.button, justifyContent: 'center' },
  corner: { position: 'absolute', top: space.xs, left: space.xs, zIndex: 1 },
  badge: {
    width: size.iconSlot,
    height: size.iconSlot,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

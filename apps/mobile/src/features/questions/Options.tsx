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

/** What still fits half a narrow phone: a word's letters, and a picture's width in em. */
const TILE = { letters: 8, pictureWidth: 12 };
/** Keeps four wide pictures on one screen, and clear of their badges. */
const ROW_PICTURE_PERCENT = 76;

/** 0 unless the option is one picture. */
function pictureWidth([block, ...more]: RichTextValue): number {
  return block?.type === 'image' && more.length === 0 ? block.image.width : 0;
}

function isShort([block, ...more]: RichTextValue): boolean {
  if (block?.type !== 'paragraph' || more.length > 0) return false;
  const letters = block.content.reduce(
    (sum, inline) => sum + (inline.type === 'text' ? inline.text.length : 2 * inline.image.width),
    0,
  );
  return letters <= TILE.letters;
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
  const widths = options.map(pictureWidth);
  const widest = widths.includes(0) ? 0 : Math.max(...widths);
  // Small pictures, and a young child's numbers and short words, sit two to a row.
  const isTiled = widest > 0 ? widest <= TILE.pictureWidth : isEarly && options.every(isShort);
  const isCentred = isTiled || widest > 0;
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
              isCentred ? styles.centred : styles.row,
              isTiled && styles.tile,
              { backgroundColor: ground, borderColor: edge },
              // A picture brings its own white ground, so the edge alone has to show the look.
              widest > 0 &&
                look !== 'plain' && {
                  backgroundColor: color.white,
                  boxShadow: `0 0 0 2px ${edge}`,
                },
            ]}
          >
            {hasBadge && (
              <View style={isCentred && styles.corner}>
                <Badge look={look} index={index} />
              </View>
            )}
            {widest > 0 ? (
              // All shrink by one scale, or a single mango would look bigger than three.
              <View
                style={{
                  width: `${((isTiled ? 100 : ROW_PICTURE_PERCENT) * pictureWidth(option)) / widest}%`,
                }}
              >
                <RichText value={option} />
              </View>
            ) : (
              <RichText
                value={option}
                center={isTiled}
                variant={!isEarly ? 'reading' : isTiled ? 'title' : 'heading'}
              />
            )}
          </Press>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', padding: space.gap, borderRadius: radius.tile, borderWidth: 2 },
  row: { flexDirection: 'row', gap: space.gap },
  centred: { justifyContent: 'center', padding: space.sm },
  tile: { width: '48%', minHeight: 1.6 * size.button },
  corner: { position: 'absolute', top: space.xs, left: space.xs, zIndex: 1 },
  badge: {
    width: size.iconSlot,
    height: size.iconSlot,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

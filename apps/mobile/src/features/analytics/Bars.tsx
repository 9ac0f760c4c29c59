import {
  PART_POINTS,
  PREPAREDNESS_PARTS,
  wholeParts,
  type MasteryFigures,
  type Score,
} from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Stack, Text } from '@/components';
import { color, space, tone as tones, type Tone } from '@/theme';
import { masteryTone, PART_LOOKS, percentOf } from './looks';

const HEIGHT = space.sm;

interface BarProps {
  title: string;
  value: string;
  /** From 0 to 1. */
  share: number;
  tone: Tone;
  detail?: string;
  /** At the end of the detail's line: what a tap on the bar does. */
  action?: ReactNode;
}

/** The words carry every figure, so the bar itself is only a picture of them. */
function Bar({ title, value, share, tone, detail, action }: BarProps): ReactNode {
  const shape = { height: HEIGHT, rx: HEIGHT / 2 };
  return (
    <Stack accessible gap="xs">
      <Stack row align="flex-end">
        <Text style={styles.title}>{title}</Text>
        <Text variant="section">{value}</Text>
      </Stack>
      <Svg width="100%" height={HEIGHT}>
        <Rect {...shape} width="100%" fill={color.hairline} />
        <Rect {...shape} width={`${percentOf(share)}%`} fill={tones[tone].fill} />
      </Svg>
      {detail ? (
        <Stack row wrap gap="xs" justify="space-between">
          <Text variant="caption" color={color.muted}>
            {detail}
          </Text>
          {action}
        </Stack>
      ) : null}
    </Stack>
  );
}

export function MasteryBar({
  figures,
  ...words
}: Pick<BarProps, 'title' | 'action'> & { figures: MasteryFigures }): ReactNode {
  const { t } = useTranslation();
  const { mastery, answers: count, accuracy } = figures;
  return (
    <Bar
      {...words}
      value={t('common.percent', { value: percentOf(mastery) })}
      share={mastery}
      tone={masteryTone(mastery)}
      detail={
        accuracy === null
          ? t('analytics.mastery.noAnswers')
          : t('analytics.mastery.answers', { count, accuracy: percentOf(accuracy) })
      }
    />
  );
}

/** The three parts of a preparedness score, each against the most that it can give. */
export function PartBars({ score }: { score: Score }): ReactNode {
  const { t } = useTranslation();
  const points = wholeParts(score);
  return PREPAREDNESS_PARTS.map((part) => (
    <Bar
      key={part}
      title={t(`analytics.parts.${part}`)}
      value={t('analytics.points', { points: points[part], most: PART_POINTS[part] })}
      share={score.parts[part] / PART_POINTS[part]}
      tone={PART_LOOKS[part].tone}
    />
  ));
}

const styles = StyleSheet.create({ title: { flex: 1 } });

import { totalsOf, type TrendDay } from '@study/engine';
import { STUDY_BLOCKS } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Line, Rect } from 'react-native-svg';
import { Card, Stack, Text } from '@/components';
import { formatDay } from '@/lib/format';
import { color, radius, space, tone } from '@/theme';
import { DayChart, type Scales } from './DayChart';
import { BLOCK_LOOKS } from './looks';

const AXIS_STEP_MINUTES = 20;
const BAR_SHARE = 0.62;

function Column({
  day,
  index,
  scales,
}: {
  day: TrendDay;
  index: number;
  scales: Scales;
}): ReactNode {
  const { x, y, columnWidth } = scales;
  const width = columnWidth * BAR_SHARE;
  return STUDY_BLOCKS.map((block, order) => {
    const below = STUDY_BLOCKS.slice(0, order).reduce((sum, each) => sum + day.blocks[each], 0);
    const top = y((below + day.blocks[block]) / 60);
    const fill = tone[BLOCK_LOOKS[block].tone].fill;
    return (
      <Rect
        key={block}
        x={x(index) - width / 2}
        y={top}
        width={width}
        height={y(below / 60) - top}
        fill={fill}
      />
    );
  });
}

function Legend(): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack row wrap justify="center" gap="md" aria-hidden>
      {STUDY_BLOCKS.map((block) => (
        <Stack key={block} row gap="xs">
          <View style={[styles.swatch, { backgroundColor: tone[BLOCK_LOOKS[block].tone].fill }]} />
          <Text variant="caption">{t(`home.today.${block}`)}</Text>
        </Stack>
      ))}
    </Stack>
  );
}

/** Minutes a day in each block, with the plan's total as a dashed line. */
export function TimeTrend({ days, goal }: { days: TrendDay[]; goal: number }): ReactNode {
  const { t } = useTranslation();
  const total = Math.round(totalsOf(days).seconds / 60);
  const longest = Math.max(goal, ...days.map(({ seconds }) => seconds / 60));
  const top = Math.ceil(longest / AXIS_STEP_MINUTES) * AXIS_STEP_MINUTES;
  const described = days
    .filter(({ seconds }) => seconds > 0)
    .map(
      ({ day, seconds }) =>
        `${formatDay(day)}: ${t('common.minutes', { count: Math.round(seconds / 60) })}`,
    );

  return (
    <Card>
      <Text variant="section">{t('analytics.trends.time')}</Text>
      {total === 0 ? (
        <Text color={color.muted}>{t('analytics.trends.noTime')}</Text>
      ) : (
        <>
          <Stack gap="xs">
            <Text variant="title">
              {total < 60
                ? t('common.minutes', { count: total })
                : t('analytics.trends.hours', {
                    hours: Math.floor(total / 60),
                    minutes: total % 60,
                  })}
            </Text>
            <Text variant="caption" color={color.muted}>
              {t('analytics.trends.perDay', { minutes: Math.round(total / days.length), goal })}
            </Text>
          </Stack>
          <DayChart days={days} top={top} unit="" label={described.join('. ')}>
            {(scales) => (
              <>
                {days.map((day, index) => (
                  <Column key={day.day} day={day} index={index} scales={scales} />
                ))}
                <Line
                  x1={scales.x(-0.5)}
                  x2="100%"
                  y1={scales.y(goal)}
                  y2={scales.y(goal)}
                  stroke={color.ink}
                  strokeDasharray={[space.xs, space.xs]}
                />
              </>
            )}
          </DayChart>
          <Legend />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: space.gap, height: space.gap, borderRadius: radius.pill },
});

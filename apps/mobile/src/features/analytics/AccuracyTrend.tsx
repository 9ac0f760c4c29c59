import { totalsOf, type TrendDay } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Polyline } from 'react-native-svg';
import { Card, Stack, Tag, Text } from '@/components';
import { formatDay } from '@/lib/format';
import { color } from '@/theme';
import { DayChart } from './DayChart';
import { percentOf } from './looks';

interface Props {
  days: TrendDay[];
  /** The week before, when `days` is a week. */
  before: TrendDay[];
}

function Change({ now, before }: { now: number; before: number }): ReactNode {
  const { t } = useTranslation();
  const points = percentOf(now) - percentOf(before);
  if (points === 0) return null;
  return points > 0 ? (
    <Tag tone="good" icon="trendUp" label={t('analytics.trends.up', { count: points })} />
  ) : (
    <Tag tone="warn" icon="trendDown" label={t('analytics.trends.down', { count: -points })} />
  );
}

export function AccuracyTrend({ days, before }: Props): ReactNode {
  const { t } = useTranslation();
  const { accuracy, answers } = totalsOf(days);
  const earlier = totalsOf(before).accuracy;
  const points = days.flatMap(({ day, accuracy: share }, index) =>
    share === null ? [] : { day, index, value: percentOf(share) },
  );
  const described = points.map(
    ({ day, value }) => `${formatDay(day)}: ${t('common.percent', { value })}`,
  );

  return (
    <Card>
      <Text variant="section">{t('analytics.trends.accuracy')}</Text>
      {accuracy === null ? (
        <Text color={color.muted}>{t('analytics.trends.noAnswers')}</Text>
      ) : (
        <>
          <Stack gap="xs">
            <Text variant="title">{t('common.percent', { value: percentOf(accuracy) })}</Text>
            <Text variant="caption" color={color.muted}>
              {t('analytics.trends.answers', { count: answers })}
            </Text>
            {earlier !== null && <Change now={accuracy} before={earlier} />}
          </Stack>
          <DayChart days={days} top={100} unit="%" label={described.join('. ')}>
            {({ x, y }) => (
              <>
                <Polyline
                  points={points.map(({ index, value }) => `${x(index)},${y(value)}`).join(' ')}
                  fill="none"
                  stroke={color.teal}
                  strokeWidth={2.5}
                  strokeLinejoin="round"
                />
                {points.map(({ day, index, value }) => (
                  <Circle key={day} cx={x(index)} cy={y(value)} r={3.5} fill={color.teal} />
                ))}
              </>
            )}
          </DayChart>
        </>
      )}
    </Card>
  );
}

import type { ExamPlan } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Stack, Tag, Text } from '@/components';
import { color } from '@/theme';

export function PlanStatus({ plan }: { plan: ExamPlan }): ReactNode {
  const { t } = useTranslation();
  return plan.shortfall ? (
    <Tag label={t('examPlan.tooShort')} tone="bad" icon="hourglass" />
  ) : (
    <Tag label={t('examPlan.onTrack')} tone="good" icon="check" />
  );
}

export function useTopicsLeft(): (plan: ExamPlan) => string {
  const { t } = useTranslation();
  return ({ topicsLeft: count }) =>
    count > 0 ? t('examPlan.topicsLeft', { count }) : t('examPlan.allCovered');
}

export function PlanHeadline({ plan }: { plan: ExamPlan }): ReactNode {
  const { t } = useTranslation();
  const topicsLeft = useTopicsLeft();
  const { daysLeft, pace, shortfall } = plan;
  return (
    <Card>
      <Stack gap="xs">
        <PlanStatus plan={plan} />
        <Text variant="title">{t('examPlan.daysLeft', { count: daysLeft })}</Text>
        <Text variant="section">{topicsLeft(plan)}</Text>
        <Text variant="caption" color={color.muted}>
          {t(`examPlan.pace.${pace.measured ? 'measured' : 'assumed'}`, {
            minutes: pace.minutesPerDay,
          })}
        </Text>
      </Stack>
      {shortfall && (
        <Notice tone="warn" icon="hourglass">
          {t('examPlan.shortfall', {
            count: shortfall.leftOut.length,
            minutes: shortfall.minutesPerDayNeeded,
          })}
        </Notice>
      )}
    </Card>
  );
}

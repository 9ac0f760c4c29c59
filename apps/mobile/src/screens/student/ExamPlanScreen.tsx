import { examPlan } from '@study/engine';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components';
import { ExamDateField, PlanCalendar, PlanHeadline } from '@/features/exam-plan';
import { useStudy } from '@/features/study';
import { useToday } from '@/lib/use-today';

export function ExamPlanScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile, subjects, progress } = useStudy();
  const today = useToday();
  const plan = useMemo(
    () => examPlan(profile, subjects, progress, today),
    [profile, subjects, progress, today],
  );
  const noPlan = profile.examDate === today ? 'examPlan.examToday' : 'examPlan.invite';

  return (
    <Screen world="paper" title={t('examPlan.title')}>
      {plan ? (
        <PlanHeadline plan={plan} />
      ) : (
        <EmptyState mood="thinking" title={t(noPlan)} message={t('examPlan.explain')} />
      )}
      <ExamDateField profile={profile} today={today} />
      {plan && <PlanCalendar plan={plan} />}
    </Screen>
  );
}

import type { ExamPlan } from '@study/engine';
import type { Day } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Row, RowGroup, Section } from '@/components';
import { useStudentNavigation } from '@/lib/routes';
import { DayRows } from './DayRows';
import { PlanStatus, useTopicsLeft } from './PlanHeadline';

const TOPICS_SHOWN = 3;

interface Props {
  plan: ExamPlan | null;
  examDate: Day | null;
  today: Day;
}

/** Today's share of the exam plan, or the way to set a date. */
export function ExamSummary({ plan, examDate, today }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const topicsLeft = useTopicsLeft();
  const open = (): void => navigation.navigate('ExamPlan');

  if (examDate === today) {
    return (
      <Notice tone="good" icon="trophy">
        {t('examPlan.examToday')}
      </Notice>
    );
  }
  if (!plan?.days[0]) {
    const title = t(examDate ? 'examPlan.examPast' : 'examPlan.invite');
    return (
      <RowGroup>
        <Row icon="calendar" title={title} detail={t('examPlan.inviteDetail')} onPress={open} />
      </RowGroup>
    );
  }
  return (
    <Section
      title={t('examPlan.daysLeft', { count: plan.daysLeft })}
      aside={<PlanStatus plan={plan} />}
    >
      <DayRows entry={plan.days[0]} limit={TOPICS_SHOWN}>
        <Row
          icon="calendar"
          tone="neutral"
          title={t('examPlan.whole')}
          detail={topicsLeft(plan)}
          onPress={open}
        />
      </DayRows>
    </Section>
  );
}

import type { Repair, RepairStep } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Section, type IconName } from '@/components';
import { formatDay } from '@/lib/format';
import { useStudentNavigation } from '@/lib/routes';

const STEPS_SHOWN = 2;
const ICONS = {
  lesson: 'video',
  practice: 'pencil',
  wait: 'hourglass',
  retest: 'target',
} satisfies Record<string, IconName>;

function StepRow({ step }: { step: RepairStep }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const { topic, lesson, next } = step;
  if (next === 'done') return null;

  function open(): void {
    if (next === 'lesson' && lesson) navigation.navigate('Player', { lessonId: lesson.id });
    else
      navigation.navigate(next === 'retest' ? 'PracticeTest' : 'Practice', { topicId: topic.id });
  }

  return (
    <Row
      icon={ICONS[next]}
      tone="bad"
      title={topic.title}
      detail={t(`home.repair.${next}`, { day: formatDay(step.retestOn, { weekday: 'long' }) })}
      value={t('home.repair.marks', { marks: step.marksLost })}
      onPress={open}
    />
  );
}

/** The next steps towards a mock's lost marks. What can be done today comes first. */
export function RepairCard({ repair }: { repair: Repair }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const steps = repair.steps
    .filter(({ next }) => next !== 'done')
    .sort((a, b) => Number(a.next === 'wait') - Number(b.next === 'wait'))
    .slice(0, STEPS_SHOWN);

  return (
    <Section title={t('home.repair.title', { count: repair.marksToWin })}>
      <RowGroup>
        {steps.map((step) => (
          <StepRow key={step.topic.id} step={step} />
        ))}
        <Row
          icon="exam"
          tone="neutral"
          title={t('home.repair.all')}
          detail={t('home.repair.from', { subject: repair.subject.title })}
          onPress={() => navigation.navigate('MockResult', { attemptId: repair.attemptId })}
        />
      </RowGroup>
    </Section>
  );
}

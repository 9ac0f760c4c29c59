import { marksLost, repairSteps, sumOf, type RepairStep } from '@study/engine';
import { dayOf, type Question } from '@study/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Notice, Stack, Tag, Text, useAudience, type IconName } from '@/components';
import { useStudy } from '@/features/study';
import { serverNow } from '@/lib/clock';
import { formatDay } from '@/lib/format';
import { useStudentNavigation } from '@/lib/routes';
import { color } from '@/theme';
import { SHORT_DATE } from '../words';
import type { Report } from './report';

const FIRST_SHOWN = 3;

/** The part of a lesson behind the topic's costliest miss. */
function sceneFor({ topic }: RepairStep, { counted, lines }: Report): Question['scene'] {
  const missed = counted
    .map(({ questionId, marks, awarded }) => ({
      lost: marks - (awarded ?? marks),
      question: lines.get(questionId)?.question,
    }))
    .filter(
      ({ lost, question }) =>
        lost > 0 && topic.lessons.some(({ id }) => id === question?.scene?.lessonId),
    )
    .sort((a, b) => b.lost - a.lost);
  return missed[0]?.question?.scene ?? null;
}

function TopicRepair({ step, report }: { step: RepairStep; report: Report }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const { topic, chapter, lesson, next, retestOn } = step;
  const topicId = topic.id;
  const look = (
    stage: typeof next,
    isDone: boolean,
    icon: IconName,
  ): Partial<Parameters<typeof Button>[0]> => ({
    small: true,
    kind: next === stage ? 'primary' : 'secondary',
    icon: isDone ? 'check' : icon,
    style: styles.grow,
  });
  const canRetest = next === 'retest';

  return (
    <Card>
      <Stack row align="flex-start">
        <Stack grow gap="xxs">
          <Text variant="button">{topic.title}</Text>
          <Text variant="caption" color={color.muted}>
            {chapter.title}
          </Text>
        </Stack>
        {next === 'done' ? (
          <Tag tone="good" icon="check" label={t('mocks.repair.done')} />
        ) : (
          <Tag tone="warn" label={t('mocks.marks', { count: step.marksLost })} />
        )}
      </Stack>
      {next !== 'done' && (
        <Stack row wrap gap="sm">
          {lesson && (
            <Button
              {...look('lesson', step.watched, 'play')}
              label={t('mocks.repair.watch')}
              onPress={() =>
                navigation.push('Player', sceneFor(step, report) ?? { lessonId: lesson.id })
              }
            />
          )}
          {topic.hasPractice && (
            <Button
              {...look('practice', step.practised, 'pencil')}
              label={t('mocks.repair.practise')}
              onPress={() => navigation.push('Practice', { topicId })}
            />
          )}
          {canRetest && (
            <Button
              {...look('retest', false, 'timer')}
              label={t('mocks.repair.retest')}
              onPress={() => navigation.push('PracticeTest', { topicId })}
            />
          )}
        </Stack>
      )}
      {topic.hasPractice && next !== 'done' && !canRetest && (
        <Text variant="caption" color={color.muted}>
          {t('mocks.repair.retestLater', { date: formatDay(retestOn, SHORT_DATE) })}
        </Text>
      )}
    </Card>
  );
}

/** The topics by marks lost, each with its lesson, fresh questions and a later retest. */
export function WinBack({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { syllabus, progress } = useStudy();
  const isEarly = useAudience() === 'early';
  const [showsAll, setShowsAll] = useState(false);
  const { answers, submittedAt, deadline } = report.results;
  const paper = { lost: marksLost(report.counted, answers), submittedAt: submittedAt ?? deadline };
  const steps = repairSteps(paper, syllabus.subjects, progress, dayOf(serverNow()));
  if (steps.length === 0) {
    const isFull = report.outOf > 0 && report.score === report.outOf;
    return (
      isFull && (
        <Notice tone="good" icon="trophy">
          {t('mocks.repair.nothingLost')}
        </Notice>
      )
    );
  }

  const count = sumOf(steps, (step) => (step.next === 'done' ? 0 : step.marksLost));
  const title = isEarly ? t('mocks.early.repair') : t('mocks.repair.title', { count });
  const hidden = showsAll ? 0 : steps.length - FIRST_SHOWN;
  return (
    <>
      <Text variant="title" role="heading" aria-level={2}>
        {count > 0 ? title : t('mocks.repair.allDone')}
      </Text>
      {steps.slice(0, showsAll ? undefined : FIRST_SHOWN).map((step) => (
        <TopicRepair key={step.topic.id} step={step} report={report} />
      ))}
      {hidden > 0 && (
        <Button
          small
          kind="quiet"
          label={t('mocks.repair.more', { count: hidden })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });

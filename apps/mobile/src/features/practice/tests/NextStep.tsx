import { recommend, startingTopic, unwatchedLesson } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components';
import { useStudy } from '@/features/study';
import { useStudentNavigation } from '@/lib/routes';
import { EntryCard } from '../EntryCards';
import type { TestResult } from './saved-test';

/** Where a quick check says to start, or else the recommendation as it stands after the test. */
export function NextStep({ result: { request, answers } }: { result: TestResult }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const { index, subjects, progress } = useStudy();
  const checked = request.kind === 'quickCheck' ? index.subjects.get(request.refId) : undefined;
  const marks = answers.map(({ question, verdict }) => ({
    topicId: question.topicId,
    correct: verdict === 'correct',
  }));
  const start = checked && startingTopic(checked, marks);
  const place = start ?? recommend(checked ? [checked] : subjects, progress);
  if (!place) return null;

  const { topic, chapter } = place;
  const lesson = unwatchedLesson(topic, progress);
  return (
    <Section title={t(start ? 'practice.result.startHere' : 'practice.result.nextStep')}>
      <EntryCard
        icon={lesson ? 'play' : 'target'}
        tone="special"
        title={
          lesson
            ? t('practice.result.watch', { title: lesson.title })
            : t('practice.result.test', { title: topic.title })
        }
        detail={chapter.title}
        onPress={() =>
          lesson
            ? navigation.replace('Player', { lessonId: lesson.id })
            : navigation.replace('PracticeTest', { topicId: topic.id })
        }
      />
    </Section>
  );
}

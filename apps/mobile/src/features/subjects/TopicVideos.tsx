import { isLessonComplete, subtopicLessons, unwatchedLesson, watchedSeconds } from '@study/engine';
import type { Lesson, Progress, Topic } from '@study/shared';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContinueCard, EmptyState, LessonRow, Section } from '@/components';
import { useStudentNavigation } from '@/lib/routes';

/** The lesson to watch now, then every lesson under its sub-topic. */
export function TopicVideos({ topic, progress }: { topic: Topic; progress: Progress }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  if (topic.lessons.length === 0) {
    return <EmptyState title={t('subjects.emptyNode')} message={t('topic.noVideosDetail')} />;
  }

  function cardOf(lesson: Lesson): ComponentProps<typeof LessonRow> {
    return {
      lesson,
      progress: watchedSeconds(progress.lessons[lesson.id]?.watched ?? []) / lesson.durationSec,
      completed: isLessonComplete(lesson.id, progress),
      onPress: () => navigation.navigate('Player', { lessonId: lesson.id }),
    };
  }

  const next = unwatchedLesson(topic, progress);
  const isBegun = topic.lessons.some(({ id }) => id in progress.lessons);
  const ownLessons = topic.lessons.filter(({ subtopicId }) => subtopicId === null);
  const groups = [
    { id: topic.id, title: t('topic.lessons'), lessons: ownLessons },
    ...topic.subtopics.map((part) => ({ ...part, lessons: subtopicLessons(topic, part.id) })),
  ].filter(({ lessons }) => lessons.length > 0);

  return (
    <>
      {next && (
        <ContinueCard {...cardOf(next)} badge={t(isBegun ? 'topic.continue' : 'topic.start')} />
      )}
      {groups.map(({ id, title, lessons }) => (
        <Section key={id} title={title}>
          {lessons.map((lesson) => (
            <LessonRow key={lesson.id} {...cardOf(lesson)} />
          ))}
        </Section>
      ))}
    </>
  );
}

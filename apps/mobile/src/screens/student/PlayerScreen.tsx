import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { LessonPlayer } from '@/features/player';
import { useCourse } from '@/features/study';
import { MissingNode } from '@/features/subjects';
import type { StudentScreenProps } from '@/lib/routes';

export function PlayerScreen({ route }: StudentScreenProps<'Player'>): ReactNode {
  const { lessonId, sceneId } = route.params;
  const place = useCourse().index.lessons.get(lessonId);
  if (!place) return <MissingNode />;

  const { lesson, topic } = place;
  return (
    <Screen world="player" layout="bleed" title={lesson.title} subtitle={topic.title}>
      <LessonPlayer
        key={`${lessonId}/${sceneId}`}
        lessonId={lessonId}
        topicId={topic.id}
        sceneId={sceneId}
      />
    </Screen>
  );
}

import { unwatchedLesson } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Section } from '@/components';
import { useStudy } from '@/features/study';
import { MissingNode, NodeSummary, TopicCard } from '@/features/subjects';
import type { StudentScreenProps } from '@/lib/routes';

export function ChapterScreen({ route }: StudentScreenProps<'Chapter'>): ReactNode {
  const { t } = useTranslation();
  const { index, progress } = useStudy();
  const place = index.chapters.get(route.params.chapterId);
  if (!place) return <MissingNode />;

  const { subject, chapter } = place;
  const next = chapter.topics.find((topic) => unwatchedLesson(topic, progress));
  return (
    <Screen title={chapter.title} subtitle={subject.title}>
      <NodeSummary node={chapter} subjectKey={subject.key} progress={progress} />
      {chapter.topics.length === 0 ? (
        <EmptyState title={t('subjects.emptyNode')} />
      ) : (
        <Section title={t('subjects.topicList')}>
          {chapter.topics.map((topic) => (
            <TopicCard key={topic.id} topic={topic} progress={progress} isNext={topic === next} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

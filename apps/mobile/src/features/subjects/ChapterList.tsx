import { completionOf } from '@study/engine';
import type { Progress, Subject } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Row, RowGroup, Section } from '@/components';
import { useStudentNavigation } from '@/lib/routes';
import { CompletionRing, lessonCount } from './Completion';

export function ChapterList({
  subject,
  progress,
}: {
  subject: Subject;
  progress: Progress;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  if (subject.chapters.length === 0) return <EmptyState title={t('subjects.emptyNode')} />;

  return (
    <Section title={t('subjects.chapterList')}>
      <RowGroup>
        {subject.chapters.map((chapter) => {
          const { id, title, weight } = chapter;
          const completion = completionOf(chapter, progress);
          const marks = weight ? [t('subjects.weight', { count: Math.ceil(weight) })] : [];
          return (
            <Row
              key={id}
              leading={<CompletionRing title={title} completion={completion} />}
              title={title}
              detail={[lessonCount(t, completion), ...marks].join(' · ')}
              onPress={() => navigation.navigate('Chapter', { chapterId: id })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

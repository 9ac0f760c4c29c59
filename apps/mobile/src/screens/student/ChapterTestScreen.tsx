import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components';
import { ChapterTestForm } from '@/features/mocks';
import { useCourse } from '@/features/study';
import type { StudentScreenProps } from '@/lib/routes';

export function ChapterTestScreen({ route }: StudentScreenProps<'ChapterTest'>): ReactNode {
  const { t } = useTranslation();
  const subject = useCourse().index.subjects.get(route.params.subjectId);
  if (subject) return <ChapterTestForm subject={subject} />;
  return (
    <Screen world="paper" title={t('mocks.chapterTest.title')}>
      <EmptyState title={t('mocks.gone')} message={t('mocks.goneAdvice')} />
    </Screen>
  );
}

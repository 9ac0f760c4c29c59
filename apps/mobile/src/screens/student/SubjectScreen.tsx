import { quickCheckTopics } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Row, RowGroup, Screen } from '@/components';
import { useStudy } from '@/features/study';
import { ChapterList, MissingNode, NodeSummary } from '@/features/subjects';
import type { StudentScreenProps } from '@/lib/routes';

export function SubjectScreen({ route, navigation }: StudentScreenProps<'Subject'>): ReactNode {
  const { t } = useTranslation();
  const { index, progress } = useStudy();
  const { subjectId } = route.params;
  const subject = index.subjects.get(subjectId);
  if (!subject) return <MissingNode />;

  return (
    <Screen title={subject.title} subtitle={subject.textbook ?? undefined}>
      <NodeSummary node={subject} subjectKey={subject.key} progress={progress} />
      {subject.provisional && <Notice tone="warn">{t('subjects.provisional')}</Notice>}
      {quickCheckTopics(subject).length > 0 && (
        <RowGroup>
          <Row
            icon="sparkles"
            tone="special"
            title={t('subjects.quickCheck')}
            detail={t('subjects.quickCheckDetail')}
            onPress={() => navigation.navigate('QuickCheck', { subjectId })}
          />
        </RowGroup>
      )}
      <ChapterList subject={subject} progress={progress} />
    </Screen>
  );
}

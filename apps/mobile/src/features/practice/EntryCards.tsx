import { notebookOf, topicsAtHand } from '@study/engine';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, Row, RowGroup, useTouchSize } from '@/components';
import { useCourse, useStudy } from '@/features/study';
import { serverNow } from '@/lib/clock';
import { useStudentNavigation } from '@/lib/routes';
import { useTestSummary } from './tests/use-test-summary';

export function EntryCard({
  icon = 'target',
  tone,
  ...row
}: ComponentProps<typeof Row>): ReactNode {
  const side = useTouchSize();
  return (
    <RowGroup>
      <Row {...row} leading={<IconTile icon={icon} tone={tone} size={side} />} />
    </RowGroup>
  );
}

/** Each of these cards draws nothing while it has nothing to offer. */
export function AdaptivePracticeCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  if (topicsAtHand({ ...useStudy(), now: serverNow() }).length === 0) return null;
  return (
    <EntryCard
      icon="sparkles"
      tone="special"
      title={t('practice.adaptive')}
      detail={t('practice.adaptiveDetail')}
      onPress={() => navigation.push('Practice')}
    />
  );
}

export function NotebookCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const entries = notebookOf({ ...useStudy(), now: serverNow() });
  const due = entries.filter((entry) => entry.due).length;
  if (entries.length === 0) return null;
  return (
    <EntryCard
      icon="notebook"
      tone={due > 0 ? 'bad' : 'warn'}
      title={t('practice.notebook.title')}
      detail={
        due > 0
          ? t('practice.notebook.due', { count: due })
          : t('practice.notebook.waiting', { count: entries.length })
      }
      onPress={() => navigation.push('Notebook')}
    />
  );
}

export function QuickCheckCard({ subjectId }: { subjectId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const summary = useTestSummary('quickCheck');
  const chapters = useCourse().index.subjects.get(subjectId)?.chapters ?? [];
  if (!chapters.some(({ topics }) => topics.some((topic) => topic.hasPractice))) return null;
  return (
    <EntryCard
      {...summary}
      title={t('practice.test.quickCheck.title')}
      onPress={() => navigation.push('QuickCheck', { subjectId })}
    />
  );
}

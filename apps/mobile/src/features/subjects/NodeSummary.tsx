import { completionOf } from '@study/engine';
import type { Chapter, Progress, Subject } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Screen, Stack, SubjectArt } from '@/components';
import { CompletionBar } from './Completion';

interface Props {
  node: Subject | Chapter;
  subjectKey: string;
  progress: Progress;
}

export function NodeSummary({ node, subjectKey, progress }: Props): ReactNode {
  return (
    <Card>
      <Stack row>
        <SubjectArt subjectKey={subjectKey} />
        <Stack grow>
          <CompletionBar title={node.title} completion={completionOf(node, progress)} />
        </Stack>
      </Stack>
    </Card>
  );
}

/** For an old link, or for what an editor unpublished while it was open. */
export function MissingNode(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('subjects.title')}>
      <EmptyState mood="oops" title={t('subjects.gone')} message={t('subjects.goneDetail')} />
    </Screen>
  );
}

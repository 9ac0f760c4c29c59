import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '@/components';
import { AnswerPage, resultsQuery } from '@/features/mocks';
import type { StudentScreenProps } from '@/lib/routes';
import { useProfile } from '@/stores/session';

export function MockAnswerScreen({
  route,
  navigation,
}: StudentScreenProps<'MockAnswer'>): ReactNode {
  const { t } = useTranslation();
  const { attemptId, questionId } = route.params;
  const query = useQuery(resultsQuery(useProfile().id, attemptId));
  if (query.data) {
    const turn = (id: string): void => navigation.setParams({ questionId: id });
    return <AnswerPage results={query.data} questionId={questionId} onTurn={turn} />;
  }
  return (
    <Screen world="paper" title={t('mocks.results.tabs.answers')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

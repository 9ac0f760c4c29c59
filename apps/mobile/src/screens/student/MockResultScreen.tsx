import { MINUTE_MS } from '@study/shared';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen, useAudience } from '@/components';
import { Results, resultsQuery } from '@/features/mocks';
import type { StudentScreenProps } from '@/lib/routes';
import { useProfile } from '@/stores/session';

export function MockResultScreen({ route }: StudentScreenProps<'MockResult'>): ReactNode {
  const { t } = useTranslation();
  const { attemptId } = route.params;
  const query = useQuery({
    ...resultsQuery(useProfile().id, attemptId),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.status === 'grading' && 2 * MINUTE_MS,
  });
  return (
    <Screen
      world={useAudience() === 'early' ? 'child' : 'paper'}
      title={t('mocks.results.title')}
      subtitle={query.data?.title}
    >
      <Loaded query={query}>{(results) => <Results key={attemptId} results={results} />}</Loaded>
    </Screen>
  );
}

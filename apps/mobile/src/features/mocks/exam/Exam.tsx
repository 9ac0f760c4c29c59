import { MINUTE_MS, SECOND_MS } from '@study/shared';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Screen, SkeletonList, useAudience } from '@/components';
import { serverNow } from '@/lib/clock';
import { useConnection } from '@/lib/connection';
import { useStudentNavigation } from '@/lib/routes';
import { useProfile } from '@/stores/session';
import { sittingQuery } from '../queries';
import { readAnswerSheet } from './answer-sheet';
import { OpenPaper } from './OpenPaper';
import { usePhase } from './use-phase';

/** Often enough to renew the links to photos. */
const WHILE_WRITING_MS = 30 * MINUTE_MS;
const WHEN_OVER_MS = 2 * SECOND_MS;
const UNKNOWN_TIME = { writingStartsAt: 0, deadline: Infinity };

function TimeIsUp(): ReactNode {
  const { t } = useTranslation();
  const isEarly = useAudience() === 'early';
  const isOnline = useConnection() === 'online';
  return (
    <EmptyState
      mood={isOnline ? 'happy' : 'sleepy'}
      title={t(isEarly ? 'mocks.early.over' : 'mocks.exam.over')}
      message={t(isOnline ? 'mocks.exam.handingIn' : 'mocks.exam.heldBack')}
    />
  );
}

/** Only the server ends a paper. At 0:00 the phone stops taking answers, and asks until it has. */
export function Exam({ attemptId }: { attemptId: string }): ReactNode {
  const profileId = useProfile().id;
  const navigation = useStudentNavigation();
  const query = useQuery({
    ...sittingQuery(profileId, attemptId),
    refetchInterval: ({ state }) =>
      state.data && state.data.deadline <= serverNow() ? WHEN_OVER_MS : WHILE_WRITING_MS,
  });
  const kept = useQuery({
    queryKey: ['answer sheet', attemptId],
    queryFn: async () => ({ sheet: await readAnswerSheet(profileId, attemptId) }),
    gcTime: 0,
    staleTime: Infinity,
  }).data;
  const { data: sitting, refetch } = query;
  const phase = usePhase(sitting ?? UNKNOWN_TIME);
  const isSubmitted = !!sitting?.submittedAt;

  useEffect(() => {
    if (isSubmitted) navigation.replace('MockResult', { attemptId });
    else if (phase === 'over') void refetch();
  }, [isSubmitted, phase, attemptId, navigation, refetch]);

  if (sitting && kept && phase !== 'over' && !isSubmitted) {
    return <OpenPaper sitting={sitting} kept={kept.sheet} isReading={phase === 'reading'} />;
  }
  return (
    <Screen world="exam" title={sitting?.title}>
      <Loaded query={query}>{() => (phase === 'over' ? <TimeIsUp /> : <SkeletonList />)}</Loaded>
    </Screen>
  );
}

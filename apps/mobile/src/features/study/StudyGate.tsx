import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { Loaded, Screen } from '@/components';
import { ProfileButton } from '@/features/profiles/ProfileButton';
import { keepInSync, refreshProgress, useOutbox } from '@/features/sync';
import { useProfile } from '@/stores/session';
import { CourseProvider } from './CourseProvider';
import { syllabusQuery } from './syllabus-query';

/** Holds back a child's screens until the syllabus and progress are here, saved or fresh. */
export function StudyGate({ children }: { children: ReactNode }): ReactNode {
  const profile = useProfile();
  const syllabus = useQuery(syllabusQuery(profile));
  const hasProgress = useOutbox(({ progress }) => progress !== null);
  const failure = useOutbox((outbox) => outbox.failure);
  useEffect(() => keepInSync(), []);

  if (syllabus.data && hasProgress) {
    return <CourseProvider syllabus={syllabus.data}>{children}</CourseProvider>;
  }

  const waiting = {
    data: undefined,
    error: syllabus.error ?? failure,
    isFetching: syllabus.isFetching,
    refetch: () => Promise.allSettled([syllabus.refetch(), refreshProgress(profile.id)]),
  };
  return (
    <Screen title={profile.name} actions={<ProfileButton />}>
      <Loaded query={waiting}>{() => null}</Loaded>
    </Screen>
  );
}

import { chosenSubjects } from '@study/engine';
import type { Profile } from '@study/shared';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Loaded } from '@/components';
import { syllabusQuery } from '@/features/study';
import { outboxOf, refreshProgress } from '@/features/sync';
import { queryClientOf } from '@/lib/query';
import { Report } from './Report';

/** Another child of the family, read from that child's own caches without switching profile. */
export function SiblingReport({ profile }: { profile: Profile }): ReactNode {
  const { id } = profile;
  const syllabus = useQuery(syllabusQuery(profile), queryClientOf(id));
  const { progress, failure } = useStore(outboxOf(id).store);
  // A failure comes back through the store.
  const refetch = useCallback(() => void refreshProgress(id).catch(() => undefined), [id]);
  useEffect(refetch, [refetch]);

  return (
    <Loaded query={syllabus}>
      {(published) => (
        <Loaded query={{ data: progress ?? undefined, error: failure, refetch }}>
          {(known) => (
            <Report
              profile={profile}
              subjects={chosenSubjects(published, profile)}
              progress={known}
              canStudy={false}
            />
          )}
        </Loaded>
      )}
    </Loaded>
  );
}

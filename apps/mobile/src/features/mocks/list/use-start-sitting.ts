import { startSitting, type BodyInputOf } from '@study/shared';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { call } from '@/lib/api';
import { newId } from '@/lib/ids';
import { useStudentNavigation } from '@/lib/routes';
import { useProfile } from '@/stores/session';
import { keepSitting } from '../queries';

type WithoutId<Body> = Body extends unknown ? Omit<Body, 'attemptId'> : never;
type Wanted = WithoutId<BodyInputOf<typeof startSitting>>;

/** Starts the clock and opens the paper. Trying again after a lost reply starts no second one. */
export function useStartSitting(): UseMutationResult<void, Error, Wanted> {
  const profileId = useProfile().id;
  const navigation = useStudentNavigation();
  const [attemptId] = useState(newId);

  return useMutation({
    async mutationFn(wanted) {
      const body = { ...wanted, attemptId };
      const sitting = await call(startSitting, { params: { profileId }, body });
      await keepSitting(profileId, sitting);
      navigation.replace('Exam', { attemptId: sitting.attemptId });
    },
  });
}

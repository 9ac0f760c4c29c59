import type { Sitting, startWriting, submitSitting } from '@study/shared';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { flushOutbox } from '@/features/sync';
import { call } from '@/lib/api';
import { useProfile } from '@/stores/session';
import { keepSitting } from '../queries';

/** Sends every answer, then moves the sitting on to its next stage. */
export function useSittingAction(
  action: typeof startWriting | typeof submitSitting,
  sitting: Sitting,
): UseMutationResult<void, Error, void> {
  const profileId = useProfile().id;
  return useMutation({
    async mutationFn() {
      await flushOutbox(profileId);
      const summary = await call(action, { params: { profileId, attemptId: sitting.attemptId } });
      await keepSitting(profileId, { ...sitting, ...summary });
    },
  });
}

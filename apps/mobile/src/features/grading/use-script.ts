import {
  claimScript,
  gradeAnswer,
  releaseScript,
  zeroBlankAnswers,
  type Grade,
  type ResponseOf,
  type WaitingAnswer,
} from '@study/shared';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { call } from '@/lib/api';

export const QUEUE_KEY = ['grading', 'queue'];

type Script = ResponseOf<typeof claimScript>;

export interface Marking {
  script: UseQueryResult<Script>;
  save: UseMutationResult<unknown, Error, { questionId: string; grade: Grade }>;
  zeroBlanks: UseMutationResult<unknown, Error, void>;
}

/** Holds a script for this teacher while it is open. Marked answers leave its list. */
export function useScript(attemptId: string): Marking {
  const client = useQueryClient();
  const params = { attemptId };
  const queryKey = ['grading', 'script', attemptId];

  const script = useQuery({
    queryKey,
    queryFn: () => call(claimScript, { params }),
    staleTime: Infinity,
    gcTime: 0,
  });

  useEffect(
    () => () => {
      // If this fails, the claim runs out by itself.
      void call(releaseScript, { params: { attemptId } })
        .catch(() => undefined)
        .then(() => client.invalidateQueries({ queryKey: QUEUE_KEY }));
    },
    [attemptId, client],
  );

  function drop(isMarked: (answer: WaitingAnswer) => boolean): void {
    client.setQueryData<Script>(
      queryKey,
      (held) => held && { ...held, answers: held.answers.filter((answer) => !isMarked(answer)) },
    );
  }

  const save = useMutation({
    mutationFn: ({ questionId, grade }: { questionId: string; grade: Grade }) =>
      call(gradeAnswer, { params: { attemptId, questionId }, body: grade }),
    onSuccess: (_, { questionId }) => drop(({ question }) => question.id === questionId),
  });
  const zeroBlanks = useMutation({
    mutationFn: () => call(zeroBlankAnswers, { params }),
    onSuccess: () => drop(({ blank }) => blank),
  });

  return { script, save, zeroBlanks };
}

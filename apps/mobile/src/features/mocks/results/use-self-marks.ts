import { sumOf } from '@study/engine';
import type { SittingResults } from '@study/shared';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { profileCache } from '@/lib/storage';
import { useProfile } from '@/stores/session';

const ticksSchema = z.record(z.string(), z.array(z.int()));

export interface SelfMarking {
  /** By question id, the steps of its scheme that the child thinks they earned. */
  ticks: z.infer<typeof ticksSchema>;
  marks: Record<string, number>;
  tick: (questionId: string, steps: number[]) => void;
}

/** These stay on the phone, and count for nothing. */
export function useSelfMarking({ attemptId, questions }: SittingResults): SelfMarking {
  const store = profileCache(useProfile().id);
  const client = useQueryClient();
  const name = `self-marks/${attemptId}`;
  const { data: ticks = {} } = useQuery({
    queryKey: [name],
    queryFn: async () => (await store.read(name, ticksSchema)) ?? {},
    staleTime: Infinity,
  });

  const marks = questions.map(
    ({ id, scheme }) => [id, sumOf(ticks[id] ?? [], (step) => scheme[step]?.marks ?? 0)] as const,
  );
  return {
    ticks,
    marks: Object.fromEntries(marks),
    tick(questionId, steps) {
      const next = { ...ticks, [questionId]: steps };
      client.setQueryData([name], next);
      store.write(name, next).catch(() => undefined);
    },
  };
}

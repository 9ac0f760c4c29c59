import { DAY_MS, NO_REPEAT_DAYS, type Instant, type Question } from '@study/shared';
import type { Random } from '../random';
import type { Learner } from './sources';

/** What selection needs of an objective question. */
export type Candidate = Pick<Question, 'id' | 'topicId' | 'familyId' | 'difficulty'>;

/** When the child answered it within the no-repeat days, or 0 if it is fresh. */
export function lastSeen(
  { progress, now }: { progress: Pick<Learner['progress'], 'seen'>; now: Instant },
  questionId: string,
): Instant {
  const seenAt = progress.seen[questionId] ?? 0;
  return now - seenAt < NO_REPEAT_DAYS * DAY_MS ? seenAt : 0;
}

function precedes(ranks: number[], others: number[]): boolean {
  const at = ranks.findIndex((rank, index) => rank !== others[index]);
  return (ranks[at] ?? 0) < (others[at] ?? 0);
}

/** The item with the lowest ranks. An earlier rank outweighs all later ones, and chance breaks ties. */
export function bestOf<T>(
  items: readonly T[],
  ranksOf: (item: T) => number[],
  random: Random,
): T | undefined {
  let best: { item: T; ranks: number[] } | undefined;
  for (const item of items) {
    const ranks = [...ranksOf(item), random()];
    if (!best || precedes(ranks, best.ranks)) best = { item, ranks };
  }
  return best?.item;
}

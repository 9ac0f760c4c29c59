import { addDays, dayOf, daysBetween, startOfDay, type ReviewCard } from '@study/shared';
import { fsrs, Rating, type Grade } from 'ts-fsrs';
import type { MarkedAnswer } from './record-answer';

/** A mistake leaves the notebook once the child is expected to remember it for this long. */
const SECURE_DAYS = 14;

// Fuzz would give the phone and the server different dates.
const scheduler = fsrs({ enable_fuzz: false });

function gradeOf({ credit, hinted }: MarkedAnswer): Grade {
  if (credit < 1) return Rating.Again;
  return hinted ? Rating.Hard : Rating.Good;
}

/** A topic's notebook after one more answer. */
export function updateReviews(cards: ReviewCard[], answer: MarkedAnswer): ReviewCard[] {
  const { familyId, questionId, answeredAt } = answer;
  const card = cards.find((held) => held.familyId === familyId);
  const grade = gradeOf(answer);
  const recalled = grade === Rating.Good;
  if (!card && recalled) return cards;

  const today = dayOf(answeredAt);
  const elapsedDays = card ? Math.max(0, daysBetween(dayOf(card.reviewedAt), today)) : 0;
  const { stability, difficulty } = scheduler.next_state(card ?? null, elapsedDays, grade);
  const others = cards.filter((held) => held !== card);
  if (recalled && stability >= SECURE_DAYS) return others;

  const waitDays = recalled ? scheduler.next_interval(stability, elapsedDays) : 1;
  const miss = card && recalled ? card : { questionId, missedAt: answeredAt };
  return others.concat({
    familyId,
    questionId: miss.questionId,
    missedAt: miss.missedAt,
    reviewedAt: answeredAt,
    dueAt: startOfDay(addDays(today, waitDays)),
    stability,
    difficulty,
  });
}

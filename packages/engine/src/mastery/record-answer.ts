import type { Instant, TopicProgress } from '@study/shared';
import { updateReviews } from './review-cards';

const KEPT = 0.7;
const LEARNED = 0.3;

export interface MarkedAnswer {
  familyId: string;
  questionId: string;
  /** Its share of the question's marks: 1 or 0, if it is objective. */
  credit: number;
  hinted: boolean;
  answeredAt: Instant;
  /** A written answer moves mastery, but stays out of the notebook: practice cannot ask it again. */
  subjective?: boolean;
}

/** A topic before its first answer. */
export function startingProgress(mastery = 0): TopicProgress {
  return { mastery, answers: 0, credit: 0, missesRunning: 0, reviews: [], updatedAt: 0 };
}

/** The one fold of a topic's answers, on the phone and on the server. Feed it in answer order. */
export function recordAnswer(
  progress: TopicProgress | undefined,
  answer: MarkedAnswer,
): TopicProgress {
  const before = progress ?? startingProgress();
  return {
    mastery: KEPT * before.mastery + LEARNED * answer.credit,
    answers: before.answers + 1,
    credit: before.credit + answer.credit,
    missesRunning: answer.credit < 0.5 ? before.missesRunning + 1 : 0,
    reviews: answer.subjective ? before.reviews : updateReviews(before.reviews, answer),
    updatedAt: Math.max(before.updatedAt, answer.answeredAt),
  };
}

import { SECOND_MS, type MarkedAnswer, type Paper } from '@study/shared';
import { placeQuestions, totalMarks } from './layout';
import type { WritingTime } from './sitting';

export interface QuestionTiming {
  questionId: string;
  spentSec: number;
  /** Its share of the writing time, by marks. */
  allowedSec: number;
  verdict: 'rushed' | 'long' | 'steady';
}

type TimedAnswer = Pick<MarkedAnswer, 'questionId' | 'attempted' | 'awarded' | 'timeSpentSec'>;

const RUSHED_BELOW = 0.25;
const LONG_ABOVE = 1.5;

/** A quick answer was rushed only if it lost marks; a slow one cost time whatever it scored. */
export function timeAgainstMarks(
  paper: Paper<unknown>,
  answers: readonly TimedAnswer[],
  time: WritingTime,
): QuestionTiming[] {
  const secondsPerMark = (time.deadline - time.writingStartsAt) / SECOND_MS / totalMarks(paper);
  const byQuestion = new Map(answers.map((answer) => [answer.questionId, answer]));
  return placeQuestions(paper).map(({ questionId, marks }) => {
    const answer = byQuestion.get(questionId);
    const spentSec = answer?.timeSpentSec ?? 0;
    const allowedSec = Math.round(marks * secondsPerMark);
    const lostMarks = answer?.attempted && (answer.awarded ?? marks) < marks;
    const rushed = lostMarks && spentSec < allowedSec * RUSHED_BELOW;
    const verdict = rushed ? 'rushed' : spentSec > allowedSec * LONG_ABOVE ? 'long' : 'steady';
    return { questionId, spentSec, allowedSec, verdict };
  });
}

import { placeQuestions, scorePaper, type PaperScore, type PlacedQuestion } from '@study/engine';
import type { MarkedAnswer, Question, RichText, SittingResults } from '@study/shared';

/** `extra` was answered beyond what a choice allows; `notChosen` was rightly left alone. */
export type Standing = 'full' | 'part' | 'none' | 'blank' | 'waiting' | 'extra' | 'notChosen';

export interface ReportLine {
  placed: PlacedQuestion<RichText>;
  question: Question;
  answer: MarkedAnswer;
  standing: Standing;
}

export interface Report extends PaperScore {
  results: SittingResults;
  /** By question id, in the order printed. */
  lines: Map<string, ReportLine>;
}

function standingOf(
  answer: MarkedAnswer,
  marks: number,
  { counted, waiting }: PaperScore,
): Standing {
  const { questionId, attempted, awarded } = answer;
  if (waiting.includes(questionId)) return 'waiting';
  if (!counted.some((one) => one.questionId === questionId))
    return attempted ? 'extra' : 'notChosen';
  if (!awarded) return attempted ? 'none' : 'blank';
  return awarded === marks ? 'full' : 'part';
}

export function reportOf(results: SittingResults): Report {
  const score = scorePaper(results.paper, results.answers);
  const lines = new Map<string, ReportLine>();
  for (const placed of placeQuestions(results.paper)) {
    const question = results.questions.find(({ id }) => id === placed.questionId);
    const answer = results.answers.find(({ questionId }) => questionId === placed.questionId);
    if (!question || !answer) continue;
    lines.set(question.id, {
      placed,
      question,
      answer,
      standing: standingOf(answer, placed.marks, score),
    });
  }
  return { ...score, results, lines };
}

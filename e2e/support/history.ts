import { randomUUID } from 'node:crypto';
import type { StandIn, TestChild } from '@study/api/test';

type Question = Awaited<ReturnType<StandIn['make']['questions']>>[number];

/** Answers those fixture questions in practice, as if on another phone. */
export function answerAll(child: TestChild, questions: Question[], correct = true, at?: number) {
  const attemptId = randomUUID();
  return child.sync(
    ...questions.map(({ id: questionId, topicId, familyId }, order) => ({
      kind: 'answer' as const,
      ...{ attemptId, questionId, topicId, familyId, correct, hinted: false, timeSpentSec: 20 },
      response: correct ? '0' : '1',
      ...(at && { updatedAt: at + order }),
    })),
  );
}

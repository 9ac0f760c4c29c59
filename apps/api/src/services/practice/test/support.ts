import { randomUUID } from 'node:crypto';
import type { QuestionTemplate } from '@study/content';
import { questionTemplates } from '@study/db';
import type { TestNode } from '#test/catalogue';
import type { StandIn } from '#test/stand-in';

interface Asked {
  id: string;
  topicId: string;
  familyId: string;
}

/** For the fixtures' questions, `'0'` is right and `'1'` is wrong. The phone always claims right. */
export function given({ id: questionId, topicId, familyId }: Asked, response: string) {
  return {
    id: randomUUID(),
    questionId,
    topicId,
    familyId,
    response,
    correct: true,
    timeSpentSec: 5,
  };
}

export function answerItem(question: Asked, response: string, attemptId: string = randomUUID()) {
  return { kind: 'answer' as const, attemptId, hinted: false, ...given(question, response) };
}

export function testItem(answers: ReturnType<typeof given>[], attemptId: string = randomUUID()) {
  const attempt = { attemptId, attemptKind: 'practiceTest' as const, refId: null, startedAt: 1 };
  return { kind: 'testSubmission' as const, ...attempt, answers };
}

/** A template of difficulty 1 with that many variants. Saving its id again edits it. */
export async function saveSums(
  make: StandIn['make'],
  topic: TestNode,
  variants: number,
  id: string = randomUUID(),
) {
  const template: QuestionTemplate = {
    familyId: id,
    nodeId: topic.id,
    topicId: topic.id,
    scene: null,
    readAloud: false,
    source: {
      id: 'sums',
      difficulty: 1,
      pick: [{ names: ['n'], from: `1..${variants}` }],
      ask: 'What is «n» + 100?',
      answer: 'n + 100',
      solution: 'Add one hundred.',
    },
  };
  const row = { id, nodeId: topic.id, difficulty: 1, template, published: true };
  await make.edit((catalogue) => catalogue.saveTemplates([row]));
  return {
    id,
    withdraw: () => make.edit((catalogue) => catalogue.unpublish(questionTemplates, [id])),
  };
}

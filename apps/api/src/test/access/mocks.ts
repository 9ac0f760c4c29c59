import { randomUUID } from 'node:crypto';
import * as api from '@study/shared';
import { accessCase, asChild } from '#test/access/case';
import type { StandIn } from '#test/stand-in';

async function withMock({ make }: StandIn) {
  const { subject, topic } = await make.branch();
  const written = await make.questions(topic, 1, { type: 'subjective', marks: 5 });
  return {
    owner: await make.family(),
    mock: await make.mock(subject, written),
    question: written[0]!,
  };
}

async function withSitting(server: StandIn) {
  const { owner, mock, question } = await withMock(server);
  const sitting = await server.make.sitting(owner, mock);
  await sitting.answer(question, 'By Euclid’s lemma…');
  return { owner, sitting, input: { attemptId: sitting.attemptId, questionId: question.id } };
}

async function submitted(server: StandIn) {
  const arranged = await withSitting(server);
  await arranged.sitting.submit();
  return arranged;
}

async function claimed(server: StandIn) {
  const { input } = await submitted(server);
  const owner = await server.make.teacher();
  await owner.call(api.claimScript, input);
  return { owner, input };
}

export const MOCK_CASES = [
  accessCase(api.listMocks, asChild),
  accessCase(api.startSitting, async (server) => {
    const { owner, mock } = await withMock(server);
    return {
      owner,
      input: { body: { kind: 'mock' as const, attemptId: randomUUID(), mockId: mock.id } },
    };
  }),
  accessCase(api.getSitting, withSitting),
  accessCase(api.startWriting, withSitting),
  accessCase(api.submitSitting, withSitting),
  accessCase(api.openResults, submitted),
  accessCase(api.uploadPhoto, async ({ make }) => {
    const owner = await make.family();
    return { owner, send: (caller) => make.photo({ ...owner, fetch: caller.fetch }) };
  }),
  accessCase(api.getGradingQueue, claimed),
  accessCase(api.claimScript, claimed),
  accessCase(api.releaseScript, claimed),
  accessCase(api.zeroBlankAnswers, claimed),
  accessCase(api.gradeAnswer, async (server) => {
    const { owner, input } = await claimed(server);
    return { owner, input: { ...input, body: { marks: 4, comment: '' } } };
  }),
];

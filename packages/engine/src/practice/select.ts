import { PRACTICE_TEST } from '@study/shared';
import { bandOfDifficulty, difficultyBand, isSecure } from '../mastery/bands';
import type { TopicStanding } from '../syllabus/studied';
import { notebookOf } from './notebook';
import { pickFrom, type Draw, type Picked, type Reason } from './pick';
import { bestOf, lastSeen, type Candidate } from './pool';
import { sourcesOf, type Sources } from './sources';

/** Repeated, this gives six weak and four other questions in any ten running. */
const QUOTA = ['weak', 'weak', 'others', 'weak', 'others'] as const;
const RUN_LENGTH = 10;

export type PracticeFocus =
  { kind: 'adaptive' } | { kind: 'topic'; topicId: string } | { kind: 'notebook' };

function pickByQuota<Q extends Candidate>(
  draw: Draw<Q>,
  sources: Sources,
  turn: number,
  recent: readonly Candidate[],
): Picked<Q> | undefined {
  const { weak, others } = sources;
  const reasonFor = (standing: TopicStanding): Reason => {
    if (standing.answers === 0) return { kind: 'new' };
    return { kind: weak.includes(standing) && !isSecure(standing.mastery) ? 'weak' : 'refresh' };
  };
  const topics = sources[QUOTA[turn % QUOTA.length] ?? 'weak'];
  return (
    pickFrom(draw, { topics, recent, weak, reasonFor }) ??
    // A side with no question left, or with no pack on an offline phone, gives its turn away.
    pickFrom(draw, { topics: [...weak, ...others], recent, weak, reasonFor })
  );
}

/** Each mistake once, the longest due first, as the freshest question of its family. */
function pickFromNotebook<Q extends Candidate>(
  draw: Draw<Q>,
  asked: readonly Candidate[],
): Picked<Q> | undefined {
  for (const { card } of notebookOf(draw)) {
    if (asked.some(({ familyId }) => familyId === card.familyId)) continue;
    const question = bestOf(
      draw.pool.filter(({ familyId }) => familyId === card.familyId),
      ({ id }) => [lastSeen(draw, id), Number(id === card.questionId)],
      draw.random,
    );
    if (question) return { question, reason: { kind: 'review' } };
  }
  return undefined;
}

/**
 * The next question of a run, by mastery as it stands now. There is none if the pool holds nothing
 * for the focus, or once a notebook run has been through every mistake.
 */
export function nextQuestion<Q extends Candidate>(
  draw: Draw<Q>,
  focus: PracticeFocus,
  history: readonly Picked<Candidate>[],
): Picked<Q> | undefined {
  const asked = history.map(({ question }) => question);
  const recent = asked.slice(1 - RUN_LENGTH);
  switch (focus.kind) {
    case 'notebook':
      return pickFromNotebook(draw, asked);
    case 'topic':
      return pickFrom(draw, {
        topics: sourcesOf(draw, focus.topicId).weak,
        recent,
        reasonFor: ({ mastery }) => ({ kind: 'level', band: difficultyBand(mastery) }),
      });
    case 'adaptive': {
      // A question that the child asked for takes no turn of the quota.
      const turn = history.filter(({ reason }) => reason.kind !== 'similar').length;
      return pickByQuota(draw, sourcesOf(draw), turn, recent);
    }
  }
}

/** A fresh variant of that question or, failing that, a fresh one of its topic and band. */
export function similarQuestion<Q extends Candidate>(
  draw: Draw<Q>,
  model: Candidate,
  history: readonly Picked<Candidate>[],
): Picked<Q> | undefined {
  const asked = new Set([model.id, ...history.map(({ question }) => question.id)]);
  const question = bestOf(
    draw.pool.filter(
      ({ id, topicId, difficulty }) =>
        topicId === model.topicId &&
        bandOfDifficulty(difficulty) === bandOfDifficulty(model.difficulty) &&
        !asked.has(id) &&
        lastSeen(draw, id) === 0,
    ),
    ({ familyId, difficulty }) => [
      Number(familyId !== model.familyId),
      Math.abs(difficulty - model.difficulty),
    ],
    draw.random,
  );
  return question && { question, reason: { kind: 'similar' } };
}

/** Ten different questions by mastery at the start, or as many as there are. */
export function drawTest<Q extends Candidate>(draw: Draw<Q>, topicId: string | null = null): Q[] {
  if (topicId && !draw.pool.some((question) => question.topicId === topicId)) return [];
  const sources = sourcesOf(draw, topicId);
  const test: Q[] = [];
  for (let turn = 0; turn < PRACTICE_TEST.questions; turn++) {
    const pool = draw.pool.filter((question) => !test.includes(question));
    const picked = pickByQuota({ ...draw, pool }, sources, turn, test);
    if (picked) test.push(picked.question);
  }
  return test;
}

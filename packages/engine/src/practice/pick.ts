import { BANDS, type Band } from '@study/shared';
import { bandOfDifficulty, difficultyBand } from '../mastery/bands';
import type { Random } from '../random';
import type { TopicStanding } from '../syllabus/studied';
import { bestOf, lastSeen, type Candidate } from './pool';
import { dependentOf, type Learner } from './sources';

/** Why a question was chosen. */
export type Reason =
  | { kind: 'weak' | 'new' | 'refresh' | 'review' | 'similar' }
  | { kind: 'level'; band: Band }
  | { kind: 'prerequisite'; forTitle: string };

export interface Picked<Q extends Candidate> {
  question: Q;
  reason: Reason;
}

/** What every pick is made from. */
export interface Draw<Q extends Candidate> extends Learner {
  pool: readonly Q[];
  random: Random;
}

interface Slot {
  topics: TopicStanding[];
  /** The questions just before this one, oldest first. */
  recent: readonly Candidate[];
  /** Their prerequisites are preferred. */
  weak?: TopicStanding[];
  /** In place of each topic's own band. */
  band?: Band;
  /** The reason, if the pick is no review and no prerequisite. */
  reasonFor: (standing: TopicStanding) => Reason;
}

function bandGap(band: Band, difficulty: number): number {
  return Math.abs(BANDS.indexOf(band) - BANDS.indexOf(bandOfDifficulty(difficulty)));
}

/** The best question of those topics for one place in a run or test. */
export function pickFrom<Q extends Candidate>(draw: Draw<Q>, slot: Slot): Picked<Q> | undefined {
  const { recent, weak = [] } = slot;
  const offers = slot.topics.flatMap((standing) => {
    const topicId = standing.topic.id;
    const cards = draw.progress.topics[topicId]?.reviews ?? [];
    const dueFamilies = cards.filter(({ dueAt }) => dueAt <= draw.now).map((card) => card.familyId);
    const topic = {
      standing,
      band: slot.band ?? difficultyBand(standing.mastery),
      dependent: dependentOf(standing, weak),
      topicTurns: recent.filter((asked) => asked.topicId === topicId).length,
    };
    return draw.pool
      .filter((question) => question.topicId === topicId)
      .map((question) => {
        const familyTurns = recent.filter((asked) => asked.familyId === question.familyId).length;
        const due = familyTurns === 0 && dueFamilies.includes(question.familyId);
        return { topic, question, familyTurns, due };
      });
  });

  const recentIds = recent.map(({ id }) => id);
  const best = bestOf(
    offers,
    ({ topic, question, familyTurns, due }) => [
      // The rules, strongest first: no repeat within ten, the band, and no repeat within the week.
      recentIds.lastIndexOf(question.id),
      bandGap(topic.band, question.difficulty),
      lastSeen(draw, question.id),
      // Then, among the questions that the rules allow, what teaches best.
      Number(question.familyId === recent.at(-1)?.familyId),
      topic.topicTurns,
      Number(!due),
      Number(!topic.dependent),
      familyTurns,
      topic.standing.mastery,
    ],
    draw.random,
  );
  if (!best) return undefined;

  const { question, due, topic } = best;
  if (due) return { question, reason: { kind: 'review' } };
  if (!topic.dependent) return { question, reason: slot.reasonFor(topic.standing) };
  return { question, reason: { kind: 'prerequisite', forTitle: topic.dependent.topic.title } };
}

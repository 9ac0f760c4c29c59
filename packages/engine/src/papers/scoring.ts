import type { MarkedAnswer, Paper, PaperItem } from '@study/shared';
import { sumOf } from '../arithmetic';
import { marksOf, questionIdsOf, totalMarks, type ItemList } from './layout';

export type AnswerMarks = Pick<MarkedAnswer, 'questionId' | 'attempted' | 'awarded'>;

export interface CountedAnswer extends AnswerMarks {
  marks: number;
}

export interface PaperScore {
  score: number;
  /** The paper's total, less the counted answers that are still unmarked. */
  outOf: number;
  /** The best permitted answers, which make up the score. */
  counted: CountedAnswer[];
  /** The written answers that a teacher has yet to mark. */
  waiting: string[];
}

type Selection = Pick<PaperScore, 'counted' | 'waiting'>;

const scoreOf = (counted: CountedAnswer[]): number => sumOf(counted, (one) => one.awarded ?? 0);
const unmarkedOf = (counted: CountedAnswer[]): number =>
  sumOf(counted, (one) => (one.awarded === null ? one.marks : 0));

function join(selections: Selection[]): Selection {
  return {
    counted: selections.flatMap(({ counted }) => counted),
    waiting: selections.flatMap(({ waiting }) => waiting),
  };
}

/** Every alternative that was attempted, and enough of the others to make up the number asked. */
function chosenItems(
  { choose, items }: ItemList<unknown>,
  answers: Map<string, AnswerMarks>,
): PaperItem<unknown>[] {
  if (choose === null) return items;
  const attempted = items.filter((item) =>
    questionIdsOf(item).some((id) => answers.get(id)?.attempted),
  );
  const owed = items
    .filter((item) => !attempted.includes(item))
    .sort((a, b) => marksOf(b) - marksOf(a))
    .slice(0, Math.max(0, choose - attempted.length));
  return items.filter((item) => attempted.includes(item) || owed.includes(item));
}

function select(
  node: PaperItem<unknown> | ItemList<unknown>,
  answers: Map<string, AnswerMarks>,
): Selection {
  if (!('items' in node)) {
    const { questionId, marks } = node;
    const { attempted, awarded } = answers.get(questionId) ?? { attempted: false, awarded: 0 };
    return {
      counted: [{ questionId, marks, attempted, awarded }],
      waiting: awarded === null ? [questionId] : [],
    };
  }
  const chosen = chosenItems(node, answers).map((item) => select(item, answers));
  // Between equal scores, the one that may still earn marks stands.
  const best = [...chosen]
    .sort(
      (a, b) =>
        scoreOf(b.counted) - scoreOf(a.counted) || unmarkedOf(b.counted) - unmarkedOf(a.counted),
    )
    .slice(0, node.choose ?? chosen.length);
  return {
    counted: join(chosen.filter((one) => best.includes(one))).counted,
    waiting: join(chosen).waiting,
  };
}

/** A question with no entry in `answers` is a blank that scores nothing. */
export function scorePaper(paper: Paper<unknown>, answers: readonly AnswerMarks[]): PaperScore {
  const byQuestion = new Map(answers.map((answer) => [answer.questionId, answer]));
  const { counted, waiting } = join(paper.sections.map((section) => select(section, byQuestion)));
  const outOf = totalMarks(paper) - unmarkedOf(counted);
  return { score: scoreOf(counted), outOf, counted, waiting };
}

/** The score if each unmarked answer earned what the child gave it. It never counts anywhere. */
export function estimateScore(
  paper: Paper<unknown>,
  answers: readonly AnswerMarks[],
  selfMarks: Record<string, number>,
): number {
  const estimated = answers.map((answer) => ({
    ...answer,
    awarded: answer.awarded ?? selfMarks[answer.questionId] ?? 0,
  }));
  return scorePaper(paper, estimated).score;
}

export interface MarksTally<Key> {
  key: Key;
  score: number;
  /** Of the answers marked so far. */
  outOf: number;
  unmarked: number;
}

/** Adds up the counted answers by section, chapter or topic, in order of first appearance. */
export function tallyMarks<Key>(
  counted: CountedAnswer[],
  keyOf: (questionId: string) => Key,
): MarksTally<Key>[] {
  const keys = counted.map(({ questionId }) => keyOf(questionId));
  return [...new Set(keys)].map((key) => {
    const own = counted.filter((_, index) => keys[index] === key);
    const unmarked = unmarkedOf(own);
    return { key, score: scoreOf(own), outOf: sumOf(own, (one) => one.marks) - unmarked, unmarked };
  });
}

/** Marks lost by topic id, most first. An unmarked answer has lost nothing yet. */
export function marksLost(
  counted: CountedAnswer[],
  answers: readonly Pick<MarkedAnswer, 'questionId' | 'topicId'>[],
): Record<string, number> {
  const topics = new Map(answers.map(({ questionId, topicId }) => [questionId, topicId]));
  const lost = tallyMarks(counted, (questionId) => topics.get(questionId)).flatMap(
    ({ key, score, outOf }) => (key && outOf > score ? [[key, outOf - score] as const] : []),
  );
  return Object.fromEntries(lost.sort((a, b) => b[1] - a[1]));
}

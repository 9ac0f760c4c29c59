import type { PaperItem } from '@study/shared';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { placeQuestions, totalMarks } from './layout';
import { estimateScore, marksLost, scorePaper, tallyMarks } from './scoring';
import {
  answersTo,
  CBSE,
  group,
  ICSE,
  labelsOf,
  MAHARASHTRA,
  paperOf,
  written,
} from './test/layouts';

describe('the boards’ class 10 Mathematics layouts', () => {
  test.each([CBSE, ICSE, MAHARASHTRA])('answering everything rightly scores the total', (paper) => {
    const all = Object.fromEntries(placeQuestions(paper).map(({ label, marks }) => [label, marks]));
    const total = totalMarks(paper);
    expect(scorePaper(paper, answersTo(paper, all))).toMatchObject({
      score: total,
      outOf: total,
      waiting: [],
    });
  });

  test('CBSE counts the better side of an OR', () => {
    const given = {
      1: 1,
      2: 0,
      '24(A)': 0.5,
      '24(B)': 2,
      '36(i)': 1,
      '36(iii)(A)': 1.5,
      '36(iii)(B)': 1,
    };
    expect(scorePaper(CBSE, answersTo(CBSE, given)).score).toBe(5.5);
  });

  test('ICSE counts the best four whole questions, not the best parts', () => {
    const given = {
      '4(i)': 3,
      '5(i)': 2,
      '5(ii)': 2,
      '6(iii)': 4,
      '9(i)': 5,
      '10(i)': 2,
      '10(ii)': 3.5,
    };
    expect(scorePaper(ICSE, answersTo(ICSE, given)).score).toBe(4 + 4 + 5 + 5.5);
  });

  test('Maharashtra counts the best of each division apart', () => {
    const given = {
      '2(A)(i)': 1,
      '2(A)(ii)': 2,
      '2(A)(iii)': 2,
      '2(B)(v)': 0.5,
      '5(A)': 3,
      '5(B)': 2,
    };
    expect(scorePaper(MAHARASHTRA, answersTo(MAHARASHTRA, given)).score).toBe(7.5);
  });

  test('before any marking, the score is out of the objective marks', () => {
    const outOf = (paper: typeof CBSE) => scorePaper(paper, answersTo(paper, {})).outOf;
    expect([CBSE, ICSE, MAHARASHTRA].map(outOf)).toEqual([20, 15, 4]);
  });
});

describe('what waits for the teacher', () => {
  const paper = paperOf([[written(2), group([written(3), written(3)], 1)]]);
  const waiting = (given: Record<string, number | null>) =>
    labelsOf(paper, scorePaper(paper, answersTo(paper, given)).waiting);

  test('a required blank waits, and one side of an unanswered OR', () => {
    expect(waiting({})).toEqual(['1', '2(A)']);
  });

  test('an alternative that was not chosen does not', () => {
    expect(waiting({ 1: 2, '2(B)': null })).toEqual(['2(B)']);
  });

  test('both sides wait when both were answered, until both are marked', () => {
    expect(waiting({ 1: 2, '2(A)': null, '2(B)': null })).toEqual(['2(A)', '2(B)']);
    expect(waiting({ 1: 2, '2(A)': 1, '2(B)': null })).toEqual(['2(B)']);
  });

  test('self-marking fills only what the teacher has not marked', () => {
    const answers = answersTo(paper, { 1: 1, '2(A)': null, '2(B)': null });
    const selfMarks = Object.fromEntries(answers.map(({ questionId }) => [questionId, 2]));
    expect(estimateScore(paper, answers, selfMarks)).toBe(3);
  });
});

test('marks are lost only on counted answers that have been marked', () => {
  const paper = paperOf([[written(2), written(5), written(4), group([written(3), written(3)], 1)]]);
  const answers = answersTo(paper, { 1: 1, 2: 0.5, 3: null, '4(A)': 0, '4(B)': 3 }).map(
    (answer, index) => ({ ...answer, topicId: `topic${index}` }),
  );
  const { counted } = scorePaper(paper, answers);
  expect(Object.entries(marksLost(counted, answers))).toEqual([
    ['topic1', 4.5],
    ['topic0', 1],
  ]);
  expect(tallyMarks(counted, () => 'all')).toEqual([
    { key: 'all', score: 4.5, outOf: 10, unmarked: 4 },
  ]);
});

describe('on any paper', () => {
  const itemOf = (depth: number): fc.Arbitrary<PaperItem<string>> => {
    const question = fc.integer({ min: 1, max: 10 }).map((halves) => written(halves / 2));
    if (depth === 0) return question;
    const items = fc.array(itemOf(depth - 1), { minLength: 1, maxLength: 3 });
    const choose = fc.option(fc.integer({ min: 1, max: 2 }), { freq: 2 });
    return fc.oneof(
      question,
      fc.tuple(items, choose).map((made) => group(...made)),
    );
  };
  const sittings = fc
    .tuple(fc.array(itemOf(3), { minLength: 1, maxLength: 4 }), fc.infiniteStream(fc.nat(12)))
    .map(([items, draws]) => {
      const paper = paperOf([items]);
      const answers = placeQuestions(paper).map(({ questionId, marks }) => {
        const draw = draws.next().value as number;
        const awarded = draw < 5 ? null : Math.min(marks, (draw - 5) / 2);
        return { questionId, attempted: draw > 2, awarded };
      });
      return { paper, answers };
    });
  const holds = (check: (sitting: Sitting) => void) =>
    fc.assert(fc.property(sittings, check), { seed: 5 });
  type Sitting = typeof sittings extends fc.Arbitrary<infer Value> ? Value : never;

  /** Every score that some permitted pick of alternatives gives. */
  function permittedScores(item: PaperItem<string>, marks: Map<string, number>): number[] {
    if (item.type === 'question') return [marks.get(item.questionId) ?? 0];
    let picks = [{ taken: 0, score: 0 }];
    for (const child of item.items) {
      const scores = [...new Set(permittedScores(child, marks))];
      const more = picks.flatMap(({ taken, score }) =>
        scores.map((added) => ({ taken: taken + 1, score: score + added })),
      );
      picks = [...picks, ...more.filter(({ taken }) => taken <= (item.choose ?? Infinity))];
    }
    return picks.map(({ score }) => score);
  }

  test('the score is the best that any permitted pick gives', () => {
    holds(({ paper, answers }) => {
      const marks = new Map(answers.map(({ questionId, awarded }) => [questionId, awarded ?? 0]));
      const best = paper.sections[0]!.items.map((item) =>
        Math.max(...permittedScores(item, marks)),
      );
      expect(scorePaper(paper, answers).score).toBe(best.reduce((sum, score) => sum + score));
    });
  });

  test('marking what waits settles the paper, out of its total', () => {
    holds(({ paper, answers }) => {
      const before = scorePaper(paper, answers);
      expect(before.score).toBeLessThanOrEqual(before.outOf);
      const marked = answers.map((answer) =>
        before.waiting.includes(answer.questionId) ? { ...answer, awarded: 0 } : answer,
      );
      const settled = { score: before.score, outOf: totalMarks(paper), waiting: [] };
      expect(scorePaper(paper, marked)).toMatchObject(settled);
    });
  });

  test('no two questions share a label', () => {
    holds(({ paper }) => {
      const labels = placeQuestions(paper).map(({ label }) => label);
      expect(new Set(labels).size).toBe(labels.length);
    });
  });
});

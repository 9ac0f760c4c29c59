import { DAY_MS } from '@study/shared';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { bandOfDifficulty, difficultyBand } from '../mastery/bands';
import { recordAnswer } from '../mastery/record-answer';
import type { Picked } from './pick';
import type { Candidate } from './pool';
import { drawTest, nextQuestion, similarQuestion, type PracticeFocus } from './select';
import { sourcesOf, topicsAtHand } from './sources';
import { NOW, worldOf, type TopicSketch } from './test/world';

type World = ReturnType<typeof worldOf>;

const topicsIn = (questions: Candidate[]) =>
  questions
    .map(({ topicId }) => topicId)
    .sort()
    .join('');

function answer(
  world: World,
  { id, topicId, familyId }: Candidate,
  credit: number,
  answeredAt = world.now,
) {
  const marked = { questionId: id, familyId, credit, hinted: false, answeredAt };
  world.progress.topics[topicId] = recordAnswer(world.progress.topics[topicId], marked);
  world.progress.seen[id] = answeredAt;
}

function peek(world: World, focus: PracticeFocus, count: number) {
  const history: Picked<Candidate>[] = [];
  for (let turn = 0; turn < count; turn++) {
    const picked = nextQuestion(world, focus, history);
    if (picked) history.push(picked);
  }
  return history;
}

describe('where a test draws from', () => {
  const watched = (...masteries: number[]) =>
    masteries.map((mastery, at) => ({ id: 'ABCDEFG'.charAt(at), mastery, watched: true }));

  test('mastery of 0.2 and 0.9 gives six easy questions and four hard ones', () => {
    const drawn = drawTest(worldOf(watched(0.2, 0.9)));
    const kinds = drawn.map(({ topicId, difficulty }) => topicId + bandOfDifficulty(difficulty));
    expect(kinds.sort()).toEqual([...Array(6).fill('Aeasy'), ...Array(4).fill('Bhard')]);
  });

  test.each<[string, TopicSketch[], string]>([
    ['the three lowest share six', watched(0.1, 0.2, 0.3, 0.5, 0.6), 'AABBCCDDEE'],
    [
      'a secure one is passed over while others are studied',
      watched(0.1, 0.2, 0.8, 0.9),
      'AAABBBDDDD',
    ],
    ['exactly 0.7 is not passed over', watched(0.1, 0.7, 0.8), 'AAABBBCCCC'],
    ['all secure: the lowest three still lead', watched(0.75, 0.8, 0.85, 0.9), 'AABBCCDDDD'],
    ['one studied topic gives all ten', [...watched(0.1), { id: 'B' }], 'AAAAAAAAAA'],
    [
      'a completed lesson outranks a lower mastery',
      [...watched(0.5, 0.5, 0.5), { id: 'D', mastery: 0 }],
      'AABBCCDDDD',
    ],
    [
      'answered topics fill the three',
      [
        ...watched(0.6),
        { id: 'B', mastery: 0.5 },
        { id: 'C', mastery: 0.1 },
        { id: 'D', mastery: 0.2 },
      ],
      'AABBBBCCDD',
    ],
  ])('%s', (_, topics, expected) => {
    expect(topicsIn(drawTest(worldOf(topics)))).toBe(expected);
  });

  test('with nothing studied, the first topics', () => {
    const drawn = drawTest(worldOf([...'ABCDE'].map((id) => ({ id }))));
    expect(topicsIn(drawn)).toMatch(/^A+B+C+$/);
  });

  test('a test on a topic takes its six from that topic', () => {
    expect(topicsIn(drawTest(worldOf(watched(0.1, 0.2, 0.9)), 'C'))).toBe('AABBCCCCCC');
  });

  test('a small pool leaves the band before it repeats, and a tiny one makes a shorter test', () => {
    const world = worldOf([{ id: 'A', mastery: 0, variants: 1 }]);
    const bands = drawTest(world).map(({ difficulty }) => bandOfDifficulty(difficulty)[0]);
    expect(bands.join('')).toBe('eeeemmhhhh');
    expect(drawTest({ ...world, pool: world.pool.slice(0, 3) })).toHaveLength(3);
  });
});

describe('for any child', () => {
  const sketch = fc.record({
    mastery: fc.oneof(
      fc.constantFrom(undefined, 0.4, 0.7),
      fc.double({ min: 0, max: 1, noNaN: true }),
    ),
    watched: fc.boolean(),
    variants: fc.integer({ min: 5, max: 7 }),
    needs: fc.subarray(['T0', 'T1']),
  });
  const worlds = fc
    .tuple(
      fc.array(sketch, { minLength: 1, maxLength: 12 }),
      fc.integer(),
      fc.constantFrom(0, 0.5, 1),
    )
    .map(([sketches, seed, share]) => {
      const world = worldOf(
        sketches.map((topic, at) => ({ ...topic, id: `T${at}` })),
        seed,
      );
      for (const { id } of world.pool) {
        if (world.random() < share)
          world.progress.seen[id] = NOW - Math.ceil(world.random() * 8 * DAY_MS);
      }
      return world;
    });

  function expectLawful(world: World, question: Candidate, recent: Candidate[]) {
    const band = difficultyBand(world.progress.topics[question.topicId]?.mastery ?? 0);
    expect(bandOfDifficulty(question.difficulty)).toBe(band);
    expect(recent).not.toContain(question);
    const seenAt = world.progress.seen[question.id] ?? 0;
    if (world.now - seenAt >= 7 * DAY_MS) return;
    const fresher = world.pool.filter(
      (other) =>
        other.topicId === question.topicId &&
        bandOfDifficulty(other.difficulty) === band &&
        !recent.includes(other) &&
        (world.progress.seen[other.id] ?? 0) < seenAt,
    );
    expect(fresher).toEqual([]);
  }

  const isFrom = (topics: { topic: { id: string } }[], { topicId }: Candidate) =>
    topics.some(({ topic }) => topic.id === topicId);

  test('a test drawn from the topics at hand holds the quota, the bands and the 7-day rule', () => {
    fc.assert(
      fc.property(worlds, (world) => {
        const atHand = topicsAtHand(world);
        const drawn = drawTest({
          ...world,
          pool: world.pool.filter(({ topicId }) => atHand.includes(topicId)),
        });
        const { weak, others } = sourcesOf(world);
        expect(drawn.filter((question) => isFrom(weak, question))).toHaveLength(
          others === weak ? 10 : 6,
        );
        expect(drawn.filter((question) => isFrom(others, question))).toHaveLength(
          others === weak ? 10 : 4,
        );
        drawn.forEach((question, at) => expectLawful(world, question, drawn.slice(0, at)));
      }),
      { seed: 4, numRuns: 150 },
    );
  });

  test('endless practice holds them answer by answer, with reviews falling due', () => {
    fc.assert(
      fc.property(worlds, (world) => {
        const history: Picked<Candidate>[] = [];
        const sides = [];
        for (let turn = 0; turn < 30; turn++) {
          const picked = nextQuestion(world, { kind: 'adaptive' }, history)!;
          const { weak, others } = sourcesOf(world);
          sides.push({
            weak: isFrom(weak, picked.question),
            other: isFrom(others, picked.question),
          });
          expectLawful(
            world,
            picked.question,
            history.slice(-9).map(({ question }) => question),
          );
          history.push(picked);
          answer(world, picked.question, Math.round(world.random()));
          world.now += DAY_MS / 8;
        }
        for (let from = 0; from <= 20; from++) {
          const ten = sides.slice(from, from + 10);
          expect(ten.filter(({ weak }) => weak).length).toBeGreaterThanOrEqual(6);
          expect(ten.filter(({ other }) => other).length).toBeGreaterThanOrEqual(4);
        }
      }),
      { seed: 4, numRuns: 60 },
    );
  });
});

describe('within the rules', () => {
  const onA = { kind: 'topic', topicId: 'A' } as const;
  const byId = (world: World, id: string) => world.pool.find((question) => question.id === id)!;

  test('a run goes through the families before it comes back to one', () => {
    const families = peek(worldOf([{ id: 'A' }]), onA, 4).map(({ question }) => question.familyId);
    expect(new Set(families).size).toBe(4);
  });

  test("yesterday's mistake comes first, as a fresh variant, and only once", () => {
    const world = worldOf([{ id: 'A' }]);
    answer(world, byId(world, 'A2y0'), 0, NOW - DAY_MS);
    const [first, ...rest] = peek(world, onA, 8);
    expect(first).toMatchObject({ question: { familyId: 'A2y' }, reason: { kind: 'review' } });
    expect(first?.question.id).not.toBe('A2y0');
    expect(rest.map(({ reason }) => reason.kind)).not.toContain('review');
  });

  test("a weak topic's prerequisite leads the other topics", () => {
    const masteries = { A: 0.1, B: 0.1, C: 0.1, D: 0.2, E: 0.6 };
    const world = worldOf(
      Object.entries(masteries).map(([id, mastery]) => ({
        id,
        mastery,
        needs: id === 'A' ? ['E'] : [],
      })),
    );
    expect(peek(world, { kind: 'adaptive' }, 3)[2]).toMatchObject({
      question: { topicId: 'E' },
      reason: { kind: 'prerequisite', forTitle: 'A' },
    });
  });

  test('a notebook run asks each mistake once, the longest due first, and ends', () => {
    const world = worldOf([{ id: 'A' }, { id: 'B' }]);
    answer(world, byId(world, 'A5x0'), 0);
    answer(world, byId(world, 'B1x0'), 0, NOW - 3 * DAY_MS);
    const asked = peek(world, { kind: 'notebook' }, 5).map(({ question }) => question.id);
    expect(asked).toEqual([expect.stringMatching(/^B1x[1-5]/), expect.stringMatching(/^A5x[1-5]/)]);
  });

  test('one like it is a fresh variant, then a fresh neighbour, and never a repeat', () => {
    const world = worldOf([{ id: 'A', variants: 2 }]);
    const model = byId(world, 'A3x0');
    const found = [];
    for (let next; (next = similarQuestion(world, model, []));) {
      found.push(next.question.familyId);
      answer(world, next.question, 1);
    }
    expect(found).toEqual(['A3x', 'A3y', 'A3y']);
  });
});

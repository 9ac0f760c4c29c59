import fc from 'fast-check';
import { chapter, lesson, mastered, mock, progressWith, subject, topic, watched } from './builders';

export const SEEDED = { seed: 20270106, numRuns: 150 };

const anyTopic = fc.record({
  lessons: fc.array(fc.boolean(), { maxLength: 3 }),
  hasPractice: fc.boolean(),
  mastery: fc.option(fc.double({ min: 0, max: 1, noNaN: true }), { freq: 2 }),
});

const anySubject = fc.record({
  hasMocks: fc.boolean(),
  scores: fc.array(fc.nat(80), { maxLength: 3 }),
  chapters: fc.array(
    fc.record({ weight: fc.option(fc.nat(20)), topics: fc.array(anyTopic, { maxLength: 4 }) }),
    { maxLength: 4 },
  ),
});

/** Any small syllabus, empty parts included, with any history of it up to last week. */
export const anyStudy = fc.array(anySubject, { maxLength: 4 }).map((drawn) => {
  const completed: string[] = [];
  const masteries: Record<string, number> = {};

  const subjects = drawn.map(({ hasMocks, chapters }, s) =>
    subject(`s${s}`, [], {
      hasMocks,
      chapters: chapters.map(({ weight, topics }, c) => {
        const made = topics.map(({ lessons, hasPractice, mastery }, t) => {
          const id = `s${s}c${c}t${t}`;
          if (mastery !== null) masteries[id] = mastery;
          completed.push(...lessons.flatMap((done, l) => (done ? `${id}-${l}` : [])));
          return topic(id, { hasPractice, lessons: lessons.map((_, l) => lesson(`${id}-${l}`)) });
        });
        return chapter(`s${s}c${c}`, made, weight);
      }),
    }),
  );
  const mocks = drawn.flatMap(({ scores }, s) => scores.map((score) => mock(`s${s}`, { score })));
  const history = { lessons: watched(completed), topics: mastered(masteries), mocks };
  return { subjects, progress: progressWith(history) };
});

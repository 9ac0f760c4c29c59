import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { placeQuestions } from '@study/engine';
import { markupPaperSchema } from '@study/shared';
import { afterAll, expect, test } from 'vitest';
import { stringify } from 'yaml';
import { checkLibrary } from '../checks';
import { expandLibrary, loadLibrary } from '../library';
import { mintVariant } from '../questions/mint';
import { assemblePapers } from './assemble';

const folder = mkdtempSync(join(tmpdir(), 'papers-'));
afterAll(() => rmSync(folder, { recursive: true }));

const choice = { difficulty: 2, solution: 'Add them.' };
const questionsFor = (name: string) => [
  { ...choice, id: 'sum', pick: { 'a b': '1..40' }, ask: `${name}: «a» + «b»?`, answer: 'a + b' },
  { ...choice, id: 'fixed', ask: `${name}: 2 + 2?`, right: 'Four', wrong: ['Five', 'Six', 'Two'] },
  ...[2, 3].map((marks) => ({
    ...choice,
    id: `show-${marks}`,
    pick: { a: '1..40' },
    ask: `${name}: show that «a» + 0 = «a».`,
    scheme: { 'The working': marks },
  })),
];

/** Three chapters of one topic each, weighted 3 : 2 : 1. */
function libraryWith(papers: object, classLevel = '10') {
  const root = mkdtempSync(join(folder, 'library-'));
  const write = (path: string, data: object) => {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), stringify(data, { aliasDuplicateObjects: false }));
  };
  const lessons = [
    {
      title: 'Adding',
      scenes: [{ id: 'one', title: 'Add', say: 'Add.', steps: [{ show: 'Add', say: 'Add.' }] }],
    },
  ];
  const chapters = ['a', 'b', 'c'].map((name, index) => {
    write(`topics/maths/sums/${name}.yaml`, {
      title: name,
      lessons,
      note: 'Add.',
      questions: questionsFor(name),
    });
    return { title: name, weight: 3 - index, topics: [`maths/sums/${name}`] };
  });
  const id = `cbse/${classLevel}/maths`;
  write(`syllabus/${id}.yaml`, {
    subject: 'maths',
    title: 'Maths',
    textbook: 'Sums',
    year: '2026-27',
    chapters,
  });
  write(`papers/${id}.yaml`, papers);
  const library = loadLibrary(root);
  return { library, ...assemblePapers(library, id) };
}

const blueprint = (questions: unknown[], changes = {}) => ({
  papers: [
    {
      id: 'one',
      title: 'Paper',
      minutes: 30,
      marks: 1,
      sections: [{ title: 'A', questions }],
      ...changes,
    },
  ],
});

test('chapters share the marks by their weights', () => {
  const { questions } = libraryWith(blueprint(['24 x numeric']));
  const from = (name: string) => questions.filter(({ stem }) => stem.startsWith(name)).length;
  expect(['a', 'b', 'c'].map(from)).toEqual([12, 8, 4]);
});

test('copies share no question, and the same library gives the same papers', () => {
  const papers = blueprint(['6 x numeric', '2 x written 2'], { copies: 3 });
  const { mocks } = libraryWith(papers);
  expect(mocks.map(({ title, year }) => [title, year])).toEqual(
    [1, 2, 3].map((n) => [`Paper ${n}`, 2027]),
  );
  expect(new Set(mocks.flatMap(({ questionIds }) => questionIds)).size).toBe(24);
  expect(libraryWith(papers).mocks).toEqual(mocks);
});

test('a class 10 paper holds nothing that practice can ask', () => {
  const { library, questions } = libraryWith(blueprint(['30 x objective']));
  const { templates, questions: written } = expandLibrary(library);
  const minted = templates.flatMap(({ template }) =>
    Array.from({ length: 300 }, (_, seed) => mintVariant(template, seed)),
  );
  const practised = new Set([...written, ...minted].map(({ stem }) => stem));
  expect(questions.filter(({ stem, examOnly }) => practised.has(stem) || !examOnly)).toEqual([]);
  expect(questions).toHaveLength(30);
});

test('another class’s paper may use the practice questions, and leaves them in practice', () => {
  const { questions } = libraryWith(blueprint(['3 x mcq']), '7');
  expect(questions.map(({ examOnly }) => examOnly)).toEqual([false, false, false]);
});

test('a paper that cannot be filled is left out, and says what ran short', () => {
  const { mocks, shortages } = libraryWith(blueprint(['2 x mcq'], { copies: 2 }), '7');
  expect(mocks).toHaveLength(1);
  expect(shortages).toMatchObject([
    { message: expect.stringContaining('Copy 2 runs out of "mcq 1"') },
  ]);
});

test('choices, sub-parts and cases are laid out as the blueprint says', () => {
  const part = (id: string, marks: number) => ({
    ...choice,
    id,
    marks,
    ask: `Part ${id}?`,
    answer: 4,
  });
  const { mocks, questions } = libraryWith({
    ...blueprint([
      'written 3 with OR',
      { any: 2, parts: ['3 x written 2'] },
      'case 3',
      'numeric 2',
    ]),
    cases: {
      'maths/sums/c': [
        {
          id: 'shop',
          passage: 'A shop.',
          parts: [part('x', 1)],
          either: [part('y', 2), part('z', 2)],
        },
      ],
    },
  });
  const { paper, totalMarks } = mocks[0]!;
  const placed = placeQuestions(markupPaperSchema.parse(paper));
  const topicOf = (at: number) =>
    questions.find(({ id }) => id === placed[at]?.questionId)?.topicId;

  expect(placed.map(({ label }) => label).join(' ')).toBe(
    '1(A) 1(B) 2(i) 2(ii) 2(iii) 3(i) 3(ii)(A) 3(ii)(B) 4',
  );
  expect(totalMarks).toBe(3 + 4 + 3 + 2);
  expect(placed[5]?.groups[0]?.passage).toBe('A shop.');
  expect(topicOf(5)).toBe(topicOf(7));
});

test('a line that cannot be read says how to write it', () => {
  expect(() => libraryWith(blueprint(['five essays']))).toThrow('18 x mcq');
});

test.each([
  ['a wrong total', blueprint(['3 x numeric']), 'The sections add up to 3'],
  ['an unknown chapter', blueprint(['numeric'], { chapters: ['z'] }), 'no chapter "z"'],
  ['an unequal choice', blueprint([{ any: 1, parts: ['numeric', 'numeric 0.5'] }]), 'equal marks'],
  ['a shortage', blueprint(['assertion']), 'runs out of "assertion 1"'],
  [
    'a question of no topic',
    { ...blueprint(['numeric']), questions: { 'maths/sums/z': questionsFor('z').slice(1, 2) } },
    'no topic maths/sums/z',
  ],
])('the check finds %s', (_, papers, message) => {
  const { library } = libraryWith(papers);
  const { problems } = checkLibrary(library, { paths: [join(library.root, 'papers')] });
  expect(problems).toMatchObject([{ message: expect.stringContaining(message) }]);
});

import { describe, expect, test } from 'vitest';
import { formatProblem, loadLibrary } from '../library';
import { exampleTopic, libraryOf, syllabusOf } from '../library/test/folder';
import { questionSourceSchema } from '../questions/source';
import { checkLibrary, libraryReport, questionSheet } from '.';
import { checkQuestion } from './check-question';
import { equations } from './rules/equations';

const ONE = 'maths/a/one';
const libraryWith = (topic, more = {}) =>
  libraryOf({ [`topics/${ONE}`]: topic, 'syllabus/cbse/10/maths': syllabusOf(ONE), ...more });
const problemsOf = (library) =>
  checkLibrary(library, { seeds: 1 }).problems.map(formatProblem).join('\n');

// The command tries 100 seeds; that many for every template would outlast the whole suite.
test('the shipped library passes', { timeout: 600_000 }, () => {
  const { files, problems } = checkLibrary(loadLibrary(), { seeds: 5 });
  expect(problems.map(formatProblem)).toEqual([]);
  expect(files).toBeGreaterThan(0);
});

describe('topics', { timeout: 60_000 }, () => {
  test.each([
    [(topic) => topic.needs.push('maths/a/none'), /no topic maths\/a\/none/],
    [(topic) => topic.needs.push(ONE), /in a circle/],
    [(topic) => (topic.questions[0].scene = 'nowhere'), /Set `scene`/],
    [(topic) => topic.lessons[0].scenes.splice(3), /missing `kind`: mistake, try, recap/],
    [(topic) => (topic.note = 'Short $\\frac{1}{$.'), /does not typeset/],
    [(topic) => (topic.note = 'Short.'), /The note has 1 words/],
    [
      (topic) => (topic.questions = topic.questions.slice(0, 1)),
      /1–2 is not filled. Add 5[^]*two questions with a `scheme`/,
    ],
  ])('%s', (spoil, message) => {
    const topic = exampleTopic();
    spoil(topic);
    expect(problemsOf(libraryWith(topic))).toMatch(message);
  });

  test('finds padding, near copies and a telling longest option', () => {
    const topic = exampleTopic();
    const telling = {
      difficulty: 1,
      scene: 'split',
      right: 'A long one',
      wrong: ['No'],
      hint: 'H',
      solution: 'S',
    };
    topic.questions.push(
      ...['a', 'b', 'c'].map((id) => ({ ...structuredClone(telling), id, ask: id })),
    );
    const copies = Object.fromEntries(
      ['x', 'y', 'z'].map((name) => [`topics/maths/a/${name}`, topic]),
    );
    const problems = problemsOf(libraryWith(topic, copies));
    expect(problems).toMatch(/z.yaml:\d+: ".*" is also in/);
    expect(problems).not.toMatch(/y.yaml:\d+: ".*" is also in/);
    expect(problems).toMatch(/x.yaml:\d+: This lesson is nearly a copy/);
    expect(problems).toMatch(/the right option is the longest/);
  });

  const paper = (questions, marks) => ({
    'papers/cbse/10/maths': {
      papers: [
        { id: 'p', title: 'Paper', minutes: 10, marks, sections: [{ title: 'A', questions }] },
      ],
    },
  });

  test('the report counts a shared lesson once', () => {
    const library = libraryWith(exampleTopic(), {
      'syllabus/icse/9/maths': syllabusOf(ONE),
      ...paper(['numeric'], 1),
    });
    const counts = { subject: 'Mathematics', chapters: 2, chaptersCovered: 1, lessons: 1 };
    expect(libraryReport(library)).toEqual({
      distinctLessons: 1,
      subjects: [
        { board: 'CBSE', classLevel: '10', ...counts, mocks: 1 },
        { board: 'ICSE', classLevel: '9', ...counts, mocks: 0 },
      ],
    });
  });

  test('the sheet hides keys unless asked, and a mistyped path is refused', () => {
    const library = libraryWith(exampleTopic());
    const sheet = (keys) => questionSheet(library, { paths: ['maths/a'], variants: 2, keys });
    expect(sheet(true).replace(/\nKey \(.*(\n {3}.*)*/g, '')).toBe(sheet(false));
    expect(sheet(true)).toContain('Key (');
    expect(() => checkLibrary(library, { paths: ['maths/a/on'] })).toThrow(
      /no file, folder or topic/,
    );
  });
});

describe('questions', () => {
  const sum = {
    id: 'q',
    difficulty: 1,
    pick: { a: '1..9', b: '-3..3' },
    ask: 'Add «a» to «b».',
    answer: 'a + b',
    check: 'answer - b == a',
    solution: 'So.',
  };
  const messagesOf = (fields, readAloud = false) =>
    checkQuestion(questionSourceSchema.parse({ ...sum, ...fields }), { seeds: 100, readAloud })
      .map(({ message }) => message)
      .join('\n');

  test.each([
    {},
    { solution: '«a» gives 1 rupees as typed, $1x$ as typed, $«a*10 + 1»x$ and $«a».1x$.' },
    { solution: 'It costs \\$5, and `a\\nb` is code.' },
  ])('accepts %j', (fields) => expect(messagesOf(fields)).toBe(''));

  test.each([
    [{ check: undefined }, /Add a `check`/],
    [{ check: 'answer == (a+b)' }, /only repeats/],
    [{ check: 'answer - b >= a' }, /also passes/],
    [{ answer: 'a - b' }, /check fails .*With a = \d/],
    [{ solution: '$«a» + «b»$' }, /"\+ -\d" reads badly/],
    [{ solution: '$«a»x$' }, /"1x" reads badly/],
    [{ solution: 'I ate «a» mangoes.' }, /"1 mangoes" reads badly/],
    [{ solution: '«a» \\times 2' }, /between dollar signs/],
    [{ solution: '$«a» + 2' }, /no partner/],
    [{ solution: '$2 \times 2$' }, /Double quotes/],
    [{ solution: ':mangoe:' }, /no picture named/],
    [{ hint: '«c»' }, /"c" has no value/],
    [{ figure: { 'number-line': { to: 5, points: ['«a»'] } } }, /off the line/],
    [{ decimals: 1 }, /how to round/],
    [{ pick: { a: '1..2', b: [1] } }, /only 2 variant/],
  ])('refuses %j', (fields, message) => expect(messagesOf(fields)).toMatch(message));

  test('the youngest type only digits', () => {
    expect(messagesOf({}, true)).toMatch(/types only digits/);
  });
});

describe('chemical equations', () => {
  const check = (equation) => equations(`$\\ce{${equation}}$`, '');

  test.each([
    '2H2 + O2 -> 2H2O',
    'Ca(OH)2(aq) + CO2(g) -> CaCO3 v + H2O(l) + heat',
    'CuSO4.5H2O ->[\\Delta] CuSO4 + 5H2O',
    'MnO4- + 8H+ + 5e- -> Mn^{2+} + 4H2O',
    'CH2=CH2 + H2 -> CH3-CH3',
    'H2 + 1/2 O2 <=> H2O',
    'CH3CH2OH ->[KMnO4] CH3COOH',
    'Zn + X -> ZnCl2',
  ])('accepts %s', (equation) => expect(check(equation)).toEqual([]));

  test.each([
    ['H2 + O2 -> H2O', 'O 2 → 1'],
    ['Fe^2+ -> Fe^3+', 'charge 2 → 3'],
    ['Pb(NO3)2 ->[heat] PbO + NO2 + O2', 'N 2 → 1'],
  ])('refuses %s', (equation, fault) => expect(check(equation)[0]).toContain(fault));
});

import { expect, test } from 'vitest';
import { expandLibrary } from './expand';
import { exampleTopic, libraryOf, syllabusOf } from './test/folder';

const expand = (topic, only?) =>
  expandLibrary(
    libraryOf({
      'topics/maths/a/one': topic,
      'syllabus/cbse/10/maths': syllabusOf('maths/a/one'),
      'syllabus/icse/9/maths': syllabusOf('maths/a/one'),
      'syllabus/icse/9/unwritten': syllabusOf(),
    }),
    only,
  );
const CBSE = { board: 'CBSE' };

test('each board gets rows of its own, less what has no topic, and shares the video', () => {
  const { nodes, lessons } = expand(exampleTopic());
  expect(nodes.map(({ board, kind }) => `${board} ${kind}`)).toEqual(
    ['CBSE', 'ICSE'].flatMap((board) =>
      ['subject', 'chapter', 'topic'].map((kind) => `${board} ${kind}`),
    ),
  );
  expect(new Set(nodes.map(({ id }) => id)).size).toBe(6);
  expect(lessons[0].script).toBe(lessons[1].script);
  expect(expand(exampleTopic(), { classLevel: '9' }).nodes).toEqual(nodes.slice(3));
});

test('ids survive reordering, and an edit makes a new question in the same family', () => {
  const topic = exampleTopic();
  const before = expand(topic, CBSE);
  topic.questions.find(({ pick }) => !pick).solution += ' Done.';
  topic.questions.reverse();
  const after = expand(topic, CBSE);
  const idsOf = (rows, key = 'id') => rows.map((row) => row[key]);
  expect(idsOf(after.templates).reverse()).toEqual(idsOf(before.templates));
  expect(idsOf(after.questions, 'familyId').reverse()).toEqual(idsOf(before.questions, 'familyId'));
  expect(idsOf(before.questions).filter((id) => !idsOf(after.questions).includes(id))).toEqual([
    before.questions[0].id,
  ]);
});

test('several lessons become sub-topics, whose questions count for the topic', () => {
  const topic = exampleTopic();
  topic.lessons.push({ ...structuredClone(topic.lessons[0]), title: 'Again' });
  topic.questions = [{ ...topic.questions.find(({ pick }) => !pick), scene: '2/split' }];
  const { nodes, lessons, questions } = expand(topic, CBSE);
  const [parent, , second] = nodes.slice(2);
  expect(second).toMatchObject({ kind: 'subtopic', title: 'Again', parentId: parent.id });
  expect(questions[0]).toMatchObject({
    nodeId: second.id,
    topicId: parent.id,
    scene: { lessonId: lessons[1].id, sceneId: 'split' },
  });
});

const topicWith = (question) => `title: T
lessons: [{ title: L, scenes: [{ id: s, title: S, say: Hello. }] }]
note: N
questions:
  - id: q
    difficulty: 1
    ask: Which?
    solution: That.
    ${question}`;

test('numbers and truth values stay as they were written', () => {
  const [question] = expand(topicWith('right: 2.50\n    wrong: [True, 007]')).questions;
  expect(question.options.toSorted()).toEqual(['007', '2.50', 'True']);
  expect(question.options[question.answerKey]).toBe('2.50');
});

test.each([
  ['answer: 3\n    hnit: Look', /one.yaml:10: .*Unknown key "hnit"/],
  ['answer: 3\n    hint: Note: look', /one.yaml:10: .*single quotes/],
  ['answer: 3\n    hint: Take #2 first', /one.yaml:10: A # cuts/],
  ['answer: 3\n    hint: **Look** here', /one.yaml:10: .*single quotes/],
  ['right: a\n    wrong: { b: It is not, my friend }', /one.yaml:10: wrong: .*comma/],
  ['answer: three', /one.yaml:9: answer: .*plain numbers/],
  ['right: a', /one.yaml:5: wrong: .*needs this/],
  ['scheme: { Works it out: 2 }\n    marks: 3', /one.yaml:10: marks: The scheme adds up to 2/],
])('names the line and the mend for %j', (question, message) => {
  expect(() => expand(topicWith(question))).toThrow(message);
});

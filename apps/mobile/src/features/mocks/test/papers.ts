import {
  MINUTE_MS,
  type MarkedAnswer,
  type PaperItem,
  type Question,
  type Sitting,
  type SittingResults,
  type Syllabus,
} from '@study/shared';
import { newId } from '@/lib/ids';

const words = (text: string) => [
  { type: 'paragraph' as const, content: [{ type: 'text' as const, text }] },
];

export const [SUBJECT_ID, TOPIC_ID, LESSON_ID] = [newId(), newId(), newId()] as const;

const lesson = { id: LESSON_ID, title: 'Factors', durationSec: 60, poster: '/p', subtopicId: null };
const topic = {
  id: TOPIC_ID,
  title: 'Factorising',
  subtopics: [],
  lessons: [lesson],
  needs: [],
  hasPractice: true,
};
export const SYLLABUS: Syllabus = {
  subjects: [
    {
      id: SUBJECT_ID,
      title: 'Mathematics',
      key: 'maths',
      textbook: null,
      provisional: false,
      hasMocks: true,
      chapters: [{ id: newId(), title: 'Quadratics', weight: null, topics: [topic] }],
    },
  ],
};

function aQuestion(stem: string, changes: Partial<Question> = {}): Question {
  return {
    id: newId(),
    familyId: newId(),
    topicId: TOPIC_ID,
    type: 'mcq',
    marks: 1,
    difficulty: 1,
    stem: words(stem),
    options: [words('Right one'), words('Wrong one')],
    form: {},
    spoken: null,
    sourceYear: null,
    answerKey: '0',
    hint: [],
    solution: words('Because.'),
    slips: [],
    scheme: [],
    scene: { lessonId: LESSON_ID, sceneId: 'split' },
    ...changes,
  };
}

const scheme = [
  { step: words('Method'), marks: 2 },
  { step: words('Result'), marks: 1 },
];
const written = { type: 'subjective' as const, marks: 3, options: [], answerKey: null, scheme };
export const QUESTIONS = [
  aQuestion('First'),
  aQuestion('Second'),
  aQuestion('Prove this', written),
  aQuestion('Prove that', written),
] as const;

/** Two choices, then a written question with an OR: 5 marks in half an hour. */
export function aSitting(changes: Partial<Sitting> = {}): Sitting {
  const leaves = QUESTIONS.map(({ id, marks }): PaperItem => ({
    type: 'question',
    questionId: id,
    marks,
  }));
  const either = { type: 'group' as const, passage: null, choose: 1, items: leaves.slice(2) };
  const section = {
    title: 'Section A',
    instructions: '',
    choose: null,
    items: [...leaves.slice(0, 2), either],
  };
  const startedAt = Date.now() - MINUTE_MS;
  return {
    attemptId: newId(),
    kind: 'mock',
    mockId: newId(),
    subjectId: SUBJECT_ID,
    title: 'Paper 1',
    status: 'inProgress',
    startedAt,
    writingStartsAt: startedAt,
    deadline: startedAt + 30 * MINUTE_MS,
    submittedAt: null,
    marks: null,
    paper: { instructions: [], readingMin: 0, sections: [section] },
    questions: [...QUESTIONS],
    answers: [],
    ...changes,
  };
}

/** One entry for each question, in order. */
export function resultsOf(given: Partial<MarkedAnswer>[]): SittingResults {
  const answers = QUESTIONS.map(({ id, type }, index) => ({
    questionId: id,
    topicId: TOPIC_ID,
    response: '',
    photos: [],
    timeSpentSec: 200,
    attempted: !!given[index]?.response,
    awarded: type === 'mcq' ? 0 : null,
    comment: null,
    ...given[index],
  }));
  return {
    ...aSitting({ status: 'grading', submittedAt: Date.now() }),
    questions: [...QUESTIONS],
    answers,
  };
}

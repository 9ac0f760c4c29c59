import { expect, test } from 'vitest';
import { completionOf, subtopicLessons } from './completion';
import { chosenSubjects, indexSyllabus } from './outline';
import { studiedTopics } from './studied';
import { lesson, mastered, progressWith, subject, topic, watched } from './test/builders';

const light = topic('light', {
  lessons: [lesson('mirrors', 'reflection'), lesson('lenses', 'refraction'), lesson('prisms')],
});
const physics = subject('physics', [light, topic('sound'), topic('heat')]);
const syllabus = { subjects: [physics, subject('history', [topic('mughals')])] };

test('a subject counts unless it was left out, so a newly published one appears', () => {
  expect(chosenSubjects(syllabus, { excludedSubjects: ['history', 'art'] })).toEqual([physics]);
});

test('a lesson is found with its topic, chapter and subject', () => {
  expect(indexSyllabus(syllabus).lessons.get('lenses')).toMatchObject({
    topic: { id: 'light' },
    chapter: { id: 'physics-chapter' },
    subject: { id: 'physics' },
  });
});

test('every node has a completion, rounded down', () => {
  const progress = progressWith({ lessons: watched(['mirrors', 'prisms']) });
  expect(completionOf(subtopicLessons(light, 'reflection'), progress).percent).toBe(100);
  expect(completionOf(subtopicLessons(light, 'refraction'), progress).percent).toBe(0);
  expect(completionOf(light, progress)).toEqual({ completed: 2, total: 3, percent: 66 });
  expect(completionOf(physics, progress).percent).toBe(40);
  expect(completionOf(topic('empty', { lessons: [] }), progress).percent).toBe(0);
});

test('a topic is studied once it has a completed lesson or an answer', () => {
  const started = { positionSec: 9, watched: [], completedAt: null, updatedAt: 1 };
  const progress = progressWith({
    lessons: { ...watched(['mirrors']), 'sound-1': started },
    topics: mastered({ heat: 0.3 }),
  });
  expect(studiedTopics([physics], progress)).toMatchObject([
    { topic: { id: 'light' }, mastery: 0, hasCompletedLesson: true },
    { topic: { id: 'heat' }, mastery: 0.3, hasCompletedLesson: false },
  ]);
});

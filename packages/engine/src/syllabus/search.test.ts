import { expect, test } from 'vitest';
import { indexSyllabus } from './outline';
import { createSearch } from './search';
import { chapter, lesson, subject, topic } from './test/builders';

const topics = [
  topic('Ampère’s rule', { lessons: [lesson('Ampère’s rule'), lesson('The right-hand grip')] }),
  ...['Photosynthesis', 'The sun', 'The revolt of 1857', 'संज्ञा'].map((title) =>
    topic(title, { lessons: [] }),
  ),
];
const subjects = [subject('Science', [], { chapters: [chapter('Magnetism', topics)] })];
const search = createSearch(indexSyllabus({ subjects }));

test.each([
  ['PHOTO', 'topic', 'Photosynthesis'],
  ['fotosynthesis', 'topic', 'Photosynthesis'],
  ['ampere', 'topic', 'Ampère’s rule'],
  ['grip right', 'lesson', 'The right-hand grip'],
  ['magnetsim', 'chapter', 'Magnetism'],
  ['science sun', 'topic', 'The sun'],
  ['संज्ञा', 'topic', 'संज्ञा'],
])('“%s” finds the %s “%s” first', (query, kind, title) => {
  expect(search(query)[0]).toMatchObject({ kind, title });
});

test.each(['', '  ', '.*(', 'sin', '1858', 'x'.repeat(5000)])('query %# finds nothing', (query) => {
  expect(search(query)).toEqual([]);
});

test('a lesson named after its topic is not listed again', () => {
  expect(search('rule')).toHaveLength(1);
});

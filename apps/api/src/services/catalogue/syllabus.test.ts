import { lessons, questions, syllabusNodes } from '@study/db';
import { getSyllabus } from '@study/shared';
import { expect, test } from 'vitest';
import { testServer } from '#test/server';

const { make } = await testServer();

test('a profile sees its own board and class, in syllabus order', async () => {
  const { subject, chapter, topic } = await make.branch({ classLevel: '9', textbook: 'NCERT' });
  const first = await make.topic(chapter, { title: 'Counting', order: -1 });
  const subtopic = await make.subtopic(topic);
  const inner = await make.lesson(subtopic);
  const own = await make.lesson(topic, { durationSec: 120 });
  await make.questions(subtopic, 1);
  await make.questions(first, 1, { type: 'subjective' });
  await make.questions(first, 1, { examOnly: true });

  const { subjects } = await (await make.student({ classLevel: '9' })).call(getSyllabus);

  expect(subjects).toMatchObject([
    { id: subject.id, key: 'maths', textbook: 'NCERT', hasMocks: false },
  ]);
  expect(subjects[0]?.chapters[0]?.topics).toMatchObject([
    { id: first.id, lessons: [], hasPractice: false },
    {
      id: topic.id,
      subtopics: [{ id: subtopic.id }],
      lessons: [
        { id: own.id, durationSec: 120, subtopicId: null, poster: `/posters/${own.videoAssetId}` },
        { id: inner.id, subtopicId: subtopic.id },
      ],
      hasPractice: true,
    },
  ]);
  for (const elsewhere of [{ board: 'ICSE', classLevel: '9' }, { classLevel: 'KG' }] as const) {
    expect(await (await make.student(elsewhere)).call(getSyllabus)).toEqual({ subjects: [] });
  }
});

test('what is unpublished is hidden at once, with all below it', async () => {
  const child = await make.student({ classLevel: '8' });
  const { subject, chapter, topic } = await make.branch({ classLevel: '8' });
  const later = await make.topic(await make.chapter(subject), { needs: [topic.id] });
  const lesson = await make.lesson(later);
  const [question] = await make.questions(later, 1);
  const topics = async () =>
    (await child.call(getSyllabus)).subjects.flatMap((s) => s.chapters).flatMap((c) => c.topics);
  expect(await topics()).toMatchObject([
    { id: topic.id },
    { needs: [topic.id], hasPractice: true },
  ]);

  await make.edit(async (edit) => {
    await edit.unpublish(syllabusNodes, [chapter.id]);
    await edit.unpublish(lessons, [lesson.id]);
    await edit.unpublish(questions, [question!.familyId]);
  });

  expect(await topics()).toMatchObject([
    { id: later.id, needs: [], lessons: [], hasPractice: false },
  ]);
});

test('a phone that has the syllabus is not sent it again until it changes', async () => {
  const child = await make.student({ classLevel: '7' });
  const { topic } = await make.branch({ classLevel: '7' });
  const etag = (await child.send(getSyllabus)).headers.get('etag')!;
  const askAgain = () =>
    child.fetch(`/profiles/${child.profile.id}/syllabus`, { headers: { 'if-none-match': etag } });

  await make.branch({ classLevel: '6' });
  expect((await askAgain()).status).toBe(304);
  await make.lesson(topic);
  expect((await askAgain()).status).toBe(200);
});

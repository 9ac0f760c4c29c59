import { notes, questions, syllabusNodes } from '@study/db';
import { getNotes, questionSchema, type RichText } from '@study/shared';
import { expect, test, vi } from 'vitest';
import { anyOf } from '#lib/any-of';
import { finishQuestions } from '#services/catalogue/finish-questions';
import { testServer } from '#test/server';

const { make, db, runtime, signedOut } = await testServer();
const child = await make.student();

const imageNames = (text: RichText) => JSON.stringify(text).match(/[0-9a-f]{32}\.webp/g) ?? [];

test("a chapter's notes come in syllabus order, with a sub-topic's under its topic", async () => {
  const { chapter, topic } = await make.branch();
  const second = await make.topic(chapter);
  const last = await make.note(second);
  const inner = await make.note(await make.subtopic(topic));
  const tip = await make.note(topic, { kind: 'tip', bodyRich: '1<x and <script> stay text' });
  const revision = await make.note(topic);
  await make.note(topic, { published: false });

  const all = (await child.call(getNotes, { nodeId: chapter.id })).notes;

  expect(all).toMatchObject([
    { id: revision.id },
    { id: tip.id, body: [{ content: [{ type: 'text', text: '1<x and <script> stay text' }] }] },
    { id: inner.id, topicId: topic.id },
    { id: last.id, topicId: second.id },
  ]);
  expect((await child.call(getNotes, { nodeId: second.id })).notes).toEqual(all.slice(3));
});

test("notes follow an edit, and are hidden under an unpublished node or another class's", async () => {
  const { subject, topic } = await make.branch();
  const note = await make.note(topic);
  const read = (by = child) => by.call(getNotes, { nodeId: topic.id });
  await read();

  await make.edit((edit) => edit.save(notes, [{ ...note, bodyRich: 'Mended.' }]));
  expect((await read()).notes).toMatchObject([{ body: [{ content: [{ text: 'Mended.' }] }] }]);
  await expect(read(await make.student({ board: 'ICSE' }))).rejects.toMatchObject({ status: 404 });

  await make.edit((edit) => edit.unpublish(syllabusNodes, [subject.id]));
  await expect(read()).rejects.toMatchObject({ status: 404 });
});

test('a formula is drawn when it is first asked for, and may be cached for ever', async () => {
  const { topic } = await make.branch();
  await make.note(topic, { kind: 'formula', bodyRich: '$\\frac{-b + \\sqrt{D}}{2a}$' });
  const [name] = imageNames((await child.call(getNotes, { nodeId: topic.id })).notes[0]!.body);

  const replies = await Promise.all([1, 2, 3].map(() => signedOut.fetch(`/images/${name}`)));

  for (const reply of replies) {
    expect(reply.headers.get('content-type')).toBe('image/webp');
    expect(reply.headers.get('cache-control')).toContain('immutable');
    expect((await reply.text()).slice(0, 4)).toBe('RIFF');
  }
  for (const unknown of [`${'0'.repeat(32)}.webp`, '..%2Fsecret', '']) {
    expect((await signedOut.fetch(`/images/${unknown}`)).status).toBe(404);
  }
});

test('a question is typeset once, and comes back in the order asked', async () => {
  const { topic } = await make.branch();
  const made = await make.questions(topic, 3, { stem: 'Simplify $\\frac{\\sqrt{x+1}}{x^2}$.' });
  const ids = made.map(({ id }) => id);
  const stored = () =>
    db.select().from(questions).where(anyOf(questions.id, ids)).orderBy(questions.id);
  const rows = (await stored()).reverse();

  const finished = await finishQuestions(runtime, rows);

  expect(finished.map((question) => questionSchema.parse(question).id)).toEqual(
    rows.map(({ id }) => id),
  );
  expect((await signedOut.fetch(`/images/${imageNames(finished[0]!.stem)[0]}`)).status).toBe(200);
  const loading = vi.spyOn(runtime.load, 'content');
  expect(await finishQuestions(runtime, (await stored()).reverse())).toEqual(finished);
  expect(loading).not.toHaveBeenCalled();
});

import { randomUUID } from 'node:crypto';
import { attempts, mockTests } from '@study/db';
import {
  getProgress,
  getSitting,
  listMocks,
  MINUTE_MS,
  openResults,
  SECOND_MS,
  startSitting,
  startWriting,
  submitSitting,
} from '@study/shared';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { groupOf, paperOf } from '#test/mocks';
import { testServer } from '#test/server';

const server = await testServer();
const { make, clock, db } = server;
const { subject, topic } = await make.branch();
const [first, second, third] = await make.questions(topic, 3);
const [one, two, three] = [first!, second!, third!];
const mock = await make.mock(subject, [one, two, three]);
const [RIGHT, WRONG] = ['0', '1'];

async function begin(paper = mock) {
  const child = await make.student();
  const sitting = await make.sitting(child, paper);
  const { attemptId } = sitting;
  return {
    child,
    sitting,
    read: () => child.call(getSitting, { attemptId }),
    results: () => child.call(openResults, { attemptId }),
  };
}

describe('the list', () => {
  test('holds the published papers of the child’s class, with what each is', async () => {
    const icse = await make.branch({ board: 'ICSE' });
    const past = await make.mock(icse.subject, [groupOf([one, two], 1)], {
      pastPaper: true,
      year: 2019,
    });
    await make.mock(icse.subject, [one], { published: false });
    await make.mock(await make.subject({ board: 'ICSE', published: false }), [one]);

    const child = await make.student({ board: 'ICSE' });
    expect((await child.call(listMocks)).mocks).toMatchObject([
      { id: past.id, pastPaper: true, year: 2019, durationMin: 30, totalMarks: 1 },
    ]);
    await expect(make.sitting(child, mock)).rejects.toMatchObject({ status: 404 });
  });

  test('shows a score only once the results have been opened', async () => {
    const { child, sitting, results } = await begin();
    await sitting.answer(one, RIGHT);
    await sitting.submit();
    const marks = async () => (await child.call(listMocks)).sittings.map((listed) => listed.marks);
    expect(await marks()).toEqual([null]);
    await results();
    expect(await marks()).toEqual([{ score: 1, outOf: 3 }]);
  });
});

describe('starting', () => {
  test('racing starts make one sitting, and a later start resumes it with its answers', async () => {
    const child = await make.student();
    const [a, b] = await Promise.all([make.sitting(child, mock), make.sitting(child, mock)]);
    expect(b.attemptId).toBe(a.attemptId);
    await a.answer(two, WRONG, { flagged: true });
    await clock.advance(MINUTE_MS);

    expect(await make.sitting(child, mock)).toMatchObject({
      attemptId: a.attemptId,
      deadline: a.startedAt + 30 * MINUTE_MS,
      answers: [{ questionId: two.id, response: WRONG, flagged: true }],
    });
    await a.submit();
    expect((await make.sitting(child, mock)).attemptId).not.toBe(a.attemptId);
  });

  test('reading time is extra, and giving it up leaves the writing time as long', async () => {
    const { child, sitting } = await begin(
      await make.mock(subject, { ...paperOf([one]), readingMin: 15 }),
    );
    expect(sitting.deadline - sitting.startedAt).toBe(45 * MINUTE_MS);
    const { attemptId } = sitting;
    const writing = await child.call(startWriting, { attemptId });
    expect(writing.writingStartsAt).toBeLessThanOrEqual(clock.now());
    expect(writing.deadline - writing.writingStartsAt).toBe(30 * MINUTE_MS);
    await clock.advance(MINUTE_MS);
    expect(await child.call(startWriting, { attemptId })).toEqual(writing);
  });

  test('a sitting keeps its paper when the mock is changed', async () => {
    const edited = await make.mock(subject, [one, two]);
    const { sitting, read, results } = await begin(edited);
    await make.edit((edit) =>
      edit.save(mockTests, [{ ...edited, paper: paperOf([three]), published: false }]),
    );
    expect((await read()).questions.map(({ id }) => id)).toEqual([one.id, two.id]);
    await sitting.submit();
    expect((await results()).marks).toEqual({ score: 0, outOf: 2 });
  });
});

test('no response before submission carries a key, hint, solution, slip or scheme', async () => {
  const secrets = { hint: 'SECRET hint', solution: 'SECRET solution', examOnly: true };
  const slips = [{ response: '7', why: 'SECRET slip' }];
  const [typed] = await make.questions(topic, 1, {
    ...secrets,
    type: 'numeric',
    answerKey: '86421/7',
    slips,
  });
  const scheme = [{ step: 'SECRET step', marks: 1 }];
  const [written] = await make.questions(topic, 1, { ...secrets, type: 'subjective', scheme });
  const { id: mockId } = await make.mock(subject, [groupOf([typed!, written!], null, 'A passage')]);
  const child = await make.student();
  const attemptId = randomUUID();
  const start = { body: { kind: 'mock' as const, attemptId, mockId } };

  const replies = [
    await child.send(startSitting, start),
    await child.send(startSitting, start),
    await child.send(startWriting, { attemptId }),
    await child.send(getSitting, { attemptId }),
    await child.send(listMocks),
    await child.send(getProgress),
    await child.send(openResults, { attemptId }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 200, 409]);
  const sent = (await Promise.all(replies.map((reply) => reply.text()))).join();
  expect(sent).toContain('A passage');
  expect(sent).not.toMatch(/SECRET|86421\/7|answerKey|solution|slips|scheme/);

  await child.call(submitSitting, { attemptId });
  expect(JSON.stringify(await child.call(openResults, { attemptId }))).toMatch(
    /86421\/7.*SECRET step/,
  );
});

describe('saving', () => {
  test('the later save wins, in whatever order they arrive', async () => {
    const { sitting, read } = await begin();
    const now = clock.now();
    await sitting.answer(one, RIGHT, { updatedAt: now });
    expect(await sitting.answer(one, WRONG, { updatedAt: now - 1 })).toEqual([]);
    expect((await read()).answers).toMatchObject([{ response: RIGHT }]);
  });

  test('an answer to another child’s paper, or to a question outside it, is refused', async () => {
    const [mine, theirs] = [await begin(), await begin()];
    const [stranger] = await make.questions(topic, 1);
    expect(
      await mine.sitting.answer(one, RIGHT, { attemptId: theirs.sitting.attemptId }),
    ).toHaveLength(1);
    expect(await mine.sitting.answer(stranger!, RIGHT)).toHaveLength(1);
    expect((await theirs.read()).answers).toEqual([]);
  });

  test('only the final answer moves mastery, and a blank does not', async () => {
    const { child, sitting } = await begin();
    await sitting.answer(one, WRONG, { updatedAt: clock.now() - 5 });
    await sitting.answer(one, RIGHT);
    await sitting.answer(two, '');
    expect((await child.call(getProgress)).topics).toEqual({});
    await sitting.submit();
    await sitting.submit();
    expect((await child.call(getProgress)).topics[topic.id]).toMatchObject({
      answers: 1,
      mastery: 0.3,
    });
  });
});

describe('the deadline', () => {
  test('the server submits even if the app never returns, and after a restart', async () => {
    const { sitting } = await begin();
    await sitting.answer(one, RIGHT);
    await server.restart();
    await clock.advance(31 * MINUTE_MS);
    const [stored] = await db.select().from(attempts).where(eq(attempts.id, sitting.attemptId));
    expect(stored).toMatchObject({ submittedAt: sitting.deadline, status: 'graded', score: 1 });
  });

  test('a read between two sweeps finds the paper submitted', async () => {
    const { sitting, read } = await begin();
    await clock.set(sitting.deadline - SECOND_MS);
    await clock.advance(SECOND_MS);
    expect((await read()).submittedAt).toBe(sitting.deadline);
  });

  test('held-back answers count until the results are opened; ones made too late never do', async () => {
    const { child, sitting, results } = await begin();
    const inTime = { updatedAt: sitting.deadline - SECOND_MS };
    await sitting.answer(one, WRONG);
    await clock.advance(40 * MINUTE_MS);

    expect(await sitting.answer(one, RIGHT, inTime)).toEqual([]);
    expect(
      await sitting.answer(two, RIGHT, { updatedAt: sitting.deadline + SECOND_MS }),
    ).toHaveLength(1);
    expect((await results()).marks).toEqual({ score: 1, outOf: 3 });
    expect((await child.call(getProgress)).topics[topic.id]).toMatchObject({
      answers: 1,
      mastery: 0.3,
    });

    expect(await sitting.answer(three, RIGHT, inTime)).toHaveLength(1);
    expect((await results()).marks).toEqual({ score: 1, outOf: 3 });
  });
});

test('progress carries a subject’s last three mocks, newest first, with the marks lost', async () => {
  const child = await make.student();
  for (const rights of [3, 0, 2, 1]) {
    const sitting = await make.sitting(child, mock);
    for (const question of [one, two, three].slice(0, rights))
      await sitting.answer(question, RIGHT);
    await sitting.submit();
    await clock.advance(MINUTE_MS);
  }
  await make.sitting(child, mock);
  const { mocks } = await child.call(getProgress);
  expect(mocks.map(({ score }) => score)).toEqual([1, 2, 0]);
  expect(mocks[0]).toMatchObject({
    subjectId: subject.id,
    outOf: 3,
    provisional: false,
    lost: { [topic.id]: 2 },
  });
});

describe('a chapter test', async () => {
  const science = await make.subject({ title: 'Science', subjectKey: 'science' });
  const chapters = await Promise.all(
    ['Light', 'Sound', 'Heat'].map((title) => make.chapter(science, { title })),
  );
  const topics = await Promise.all(chapters.map((chapter) => make.topic(chapter)));
  for (const holder of topics) await make.questions(holder, 8);
  const hidden = await make.questions(topics[0]!, 8, { examOnly: true });
  const start = async (chapterIds: string[]) => {
    const child = await make.student();
    const body = {
      kind: 'chapterTest' as const,
      attemptId: randomUUID(),
      chapterIds,
      size: 10 as const,
    };
    return { child, body, sitting: await child.call(startSitting, { body }) };
  };

  test('covers the chosen chapters evenly, from practice questions, and is not a mock', async () => {
    const { child, body, sitting } = await start(chapters.slice(0, 2).map(({ id }) => id));
    const from = topics.map(
      ({ id }) => sitting.questions.filter(({ topicId }) => topicId === id).length,
    );
    expect(from).toEqual([5, 5, 0]);
    expect(sitting.questions.filter(({ id }) => hidden.some((row) => row.id === id))).toEqual([]);
    expect(sitting.deadline - sitting.startedAt).toBe(15 * MINUTE_MS);
    expect(await child.call(startSitting, { body })).toEqual(sitting);

    await child.call(submitSitting, { attemptId: sitting.attemptId });
    expect((await child.call(getProgress)).mocks).toEqual([]);
  });

  test('is refused for an unknown chapter, or for two subjects', async () => {
    await expect(start([chapters[0]!.id, randomUUID()])).rejects.toMatchObject({ status: 404 });
    await expect(start([chapters[0]!.id, topic.parentId!])).rejects.toMatchObject({ status: 422 });
  });
});

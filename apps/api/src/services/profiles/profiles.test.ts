import { randomUUID } from 'node:crypto';
import { studySessions } from '@study/db';
import { createProfile, dayOf, deleteProfile, getAccount, updateProfile } from '@study/shared';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { testServer } from '#test/server';

const { make, db, clock } = await testServer();

const draft = () => ({
  id: randomUUID(),
  name: 'Kabir',
  avatar: 'peacock' as const,
  board: 'ICSE' as const,
  classLevel: '7' as const,
  examDate: '2027-03-01',
  excludedSubjects: ['hindi'],
});

test('a new profile gets the one-hour plan, and a retried request makes no second one', async () => {
  const student = await make.user('student');
  const body = draft();
  const profile = await student.call(createProfile, { body });

  expect(profile).toEqual({ ...body, planVideoMin: 20, planTestMin: 10, planReadMin: 30 });
  expect(await student.call(createProfile, { body })).toEqual(profile);
  expect((await student.call(getAccount)).profiles).toEqual([profile]);
});

test.each([
  ['student', 1],
  ['parent', 4],
] as const)('a %s has %i at most, even when requests race', async (role, limit) => {
  const user = await make.user(role);
  const replies = await Promise.all(
    Array.from({ length: 8 }, () => user.send(createProfile, { body: draft() })),
  );

  expect(replies.filter(({ status }) => status === 409)).toHaveLength(8 - limit);
  expect((await user.call(getAccount)).profiles).toHaveLength(limit);
});

test("another family's profile id cannot be taken over", async () => {
  const { profile } = await make.family();
  const stranger = await make.user('parent');

  await expect(
    stranger.call(createProfile, { body: { ...draft(), id: profile.id } }),
  ).rejects.toMatchObject({ code: 'CONFLICT' });
});

test('an update changes only what it names, within the limits', async () => {
  const child = await make.student();

  expect(await child.call(updateProfile, { body: {} })).toEqual(child.profile);
  expect(await child.call(updateProfile, { body: { planReadMin: 5 } })).toEqual({
    ...child.profile,
    planReadMin: 5,
  });
  await expect(child.call(updateProfile, { body: { planReadMin: 61 } })).rejects.toMatchObject({
    code: 'INVALID',
    message: expect.stringContaining('planReadMin'),
  });
});

test("deleting a profile removes its rows, spares its sibling's and refuses late writes", async () => {
  const asha = await make.family();
  const kabir = await make.child(asha, { name: 'Kabir' });
  const day = dayOf(clock.now());
  const reading = {
    kind: 'studyTime',
    sessionId: randomUUID(),
    day,
    block: 'read',
    seconds: 60,
  } as const;
  await asha.sync(reading);
  await kabir.sync(reading);

  await asha.call(deleteProfile);

  const left = await db.select().from(studySessions).where(eq(studySessions.id, reading.sessionId));
  expect(left).toMatchObject([{ profileId: kabir.profile.id }]);
  await expect(asha.sync(reading)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

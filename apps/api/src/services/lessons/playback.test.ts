import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createProfile, getSyllabus, HOUR_MS, MINUTE_MS, openLesson } from '@study/shared';
import { SHORT_LESSON, stockVideo } from '@study/video/test';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { scriptOf } from '#services/lessons/scripts';
import type { TestChild } from '#test/people';
import { testServer } from '#test/server';
import { startStandIn } from '#test/stand-in';

const RENDER_WAIT = { timeout: 90_000, interval: 100 };
vi.setConfig({ testTimeout: 120_000 });

const server = await testServer();
const { make, clock, signedOut } = server;
const student = await make.student();
const { topic } = await make.branch();
const ready = await make.playableLesson(topic);

async function whenReady(child: TestChild, lessonId: string, qualities = 1) {
  return vi.waitFor(async () => {
    const playback = await child.call(openLesson, { lessonId });
    if (playback.state !== 'ready' || playback.sources.length < qualities)
      throw new Error('Not yet');
    return playback;
  }, RENDER_WAIT);
}

async function listed(child: TestChild, lessonId: string) {
  const { subjects } = await child.call(getSyllabus);
  const topics = subjects.flatMap(({ chapters }) => chapters).flatMap(({ topics }) => topics);
  return topics.flatMap(({ lessons }) => lessons).find(({ id }) => id === lessonId)!;
}

describe('a rendered lesson', () => {
  test('streams by range, to a player that sends no token', async () => {
    const { sources, timeline } = await whenReady(student, ready.id);
    expect(sources.map(({ quality }) => quality)).toEqual([240, 480, 720]);
    expect(timeline.scenes.map(({ id }) => id)).toEqual(['clock', 'sum']);

    const response = await signedOut.fetch(sources[1]!.path, { headers: { range: 'bytes=4-7' } });
    expect(response.status).toBe(206);
    expect(response.headers.get('content-type')).toBe('video/mp4');
    expect(response.headers.get('content-range')).toBe(`bytes 4-7/${sources[1]!.bytes}`);
    expect(await response.text()).toBe('ftyp');
  });

  test('has links that cannot be altered, and that expire', async () => {
    const { path } = (await whenReady(student, ready.id)).sources[0]!;
    const statusOf = async (link: string) =>
      (await signedOut.fetch(link, { method: 'HEAD' })).status;
    expect(await statusOf(path.replace('240.mp4', '720.mp4'))).toBe(404);
    expect(await statusOf(path.replace('expires=', 'expires=9'))).toBe(404);
    expect(await statusOf(path.replace(/\?.*/, ''))).toBe(404);
    await clock.advance(HOUR_MS - MINUTE_MS);
    expect(await statusOf(path)).toBe(200);
    await clock.advance(HOUR_MS + MINUTE_MS);
    expect(await statusOf(path)).toBe(404);
  });

  test('opens only for a profile of the caller that can see it', async () => {
    const call = { lessonId: ready.id, profileId: student.profile.id };
    const hidden = await make.lesson(topic, { published: false });
    const junior = await make.student({ classLevel: '5' });
    const replies = [
      await (await make.family()).send(openLesson, call),
      await (await make.teacher()).send(openLesson, call),
      await signedOut.send(openLesson, call),
      await junior.send(openLesson, { lessonId: ready.id }),
      await student.send(openLesson, { lessonId: hidden.id }),
    ];
    expect(replies.map(({ status }) => status)).toEqual([404, 403, 401, 404, 404]);
  });

  test('that the command line made gives the syllabus its real length', async () => {
    const lesson = await make.lesson(topic, { script: SHORT_LESSON, durationSec: 99 });
    await stockVideo(server.runtime.videos, lesson.videoAssetId, 300);
    await clock.advance(5 * MINUTE_MS);
    expect((await listed(student, lesson.id)).durationSec).toBe(300);
  });
});

describe('a lesson with no video', () => {
  test('has a poster', async () => {
    const lesson = await make.lesson(topic, { script: SHORT_LESSON });
    const response = await signedOut.fetch((await listed(student, lesson.id)).poster);
    expect([response.status, response.headers.get('content-type')]).toEqual([200, 'image/webp']);
    expect(await server.runtime.videos.find(lesson.videoAssetId)).toBeUndefined();
    expect((await signedOut.fetch(`/posters/${'0'.repeat(32)}`)).status).toBe(404);
    expect((await signedOut.fetch('/posters/..%2Fsecret')).status).toBe(404);
  });

  test("keeps its script's keys in order, as a figure's meaning may hang on it", async () => {
    const lesson = await make.lesson(topic, { script: SHORT_LESSON });
    const stored = await scriptOf(server.runtime, lesson.videoAssetId);
    expect(JSON.stringify(stored)).toBe(JSON.stringify(SHORT_LESSON));
  });

  test('is rendered once for many requests, lowest quality first', async () => {
    const log = join(server.runtime.config.DATA_DIR, 'spoken.txt');
    await writeFile(log, '');
    const tone = 'ffmpeg -v error -f lavfi -i sine=d=0.5 -f wav -';
    const own = await testServerWith(`cat >> '${log}'; ${tone}`);
    const lesson = await own.make.lesson((await own.make.branch()).topic, { script: SHORT_LESSON });
    const child = await own.make.student();

    const asks = Array.from({ length: 10 }, () => child.call(openLesson, { lessonId: lesson.id }));
    for (const playback of await Promise.all(asks)) expect(playback.state).toBe('preparing');
    const first = await whenReady(child, lesson.id);
    expect(first.sources.map(({ quality }) => quality)).toEqual([240]);
    expect((await listed(child, lesson.id)).durationSec).toBe(first.timeline.durationSec);

    await whenReady(child, lesson.id, 3);
    expect((await readFile(log, 'utf8')).match(/Half past/g)).toHaveLength(1);
  });

  test('says when its render failed, and tries again when next asked', async () => {
    const own = await testServerWith('exit 3');
    const lesson = await own.make.lesson((await own.make.branch()).topic, { script: SHORT_LESSON });
    const child = await own.make.student();
    const stateNow = async () => (await child.call(openLesson, { lessonId: lesson.id })).state;
    await expect.poll(stateNow, RENDER_WAIT).toBe('failed');
    expect(await stateNow()).toBe('preparing');
  });

  test('is rendered ahead for a new profile, and the next when that is complete', async () => {
    const school = { board: 'ICSE', classLevel: '3' } as const;
    const branch = await make.branch(school);
    const [first, second, third] = [
      await make.lesson(branch.topic, { script: SHORT_LESSON }),
      await make.lesson(branch.topic, { script: SHORT_LESSON }),
      await make.lesson(branch.topic, { script: SHORT_LESSON }),
    ];
    const videoOf = (lesson: typeof first) => server.runtime.videos.find(lesson.videoAssetId);
    const child = await make.family(school);
    await child.call(createProfile, { body: { ...child.profile, id: randomUUID() } });
    await expect.poll(() => videoOf(first), RENDER_WAIT).toBeDefined();
    expect(await videoOf(second)).toBeUndefined();

    const watched = { positionSec: 0, durationSec: 300, watched: [[0, 300] as [number, number]] };
    await child.sync({ kind: 'lessonProgress', lessonId: first.id, ...watched });
    await expect.poll(() => videoOf(second), RENDER_WAIT).toBeDefined();
    expect(await videoOf(third)).toBeUndefined();
  });
});

async function testServerWith(voice: string) {
  const standIn = await startStandIn({ env: { VOICE_COMMAND: voice, LOG_LEVEL: 'silent' } });
  onTestFinished(() => standIn.close());
  return standIn;
}

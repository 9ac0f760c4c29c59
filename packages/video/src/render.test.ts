import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { estimateDuration } from '@study/content/lessons';
import { expect, onTestFinished, test, vi } from 'vitest';
import { renderVideo } from './render';
import { renderApart } from './render-apart';
import { VideoStore } from './store';
import { SHORT_LESSON } from './test';

vi.setConfig({ testTimeout: 60_000 });

const request = { id: 'lesson', script: SHORT_LESSON, quality: 240 } as const;
const TONE = 'ffmpeg -v error -f lavfi -i sine=d=1:r=44100 -ac 2 -f wav -';

async function newStore(voice?: (folder: string) => string) {
  const dataDir = await mkdtemp(join(tmpdir(), 'study-video-'));
  onTestFinished(() => rm(dataDir, { recursive: true, maxRetries: 5 }));
  return new VideoStore({ dataDir, voiceCommand: voice?.(dataDir) });
}

function inspect(path: string, ...args: string[]) {
  return spawnSync('ffmpeg', ['-i', path, ...args, '-']);
}

test('a script becomes a streamable MP4 whose sound and pictures keep to its timeline', async () => {
  const store = await newStore();
  await renderVideo(store, request);
  const path = store.videoPath('lesson', 240);
  const { timeline } = (await store.find('lesson'))!;

  const probe = execFileSync('ffprobe', ['-v', 'error', '-show_streams', '-of', 'json', path]);
  const [video, audio] = JSON.parse(String(probe)).streams;
  expect(video).toMatchObject({
    codec_name: 'h264',
    width: 426,
    height: 240,
    avg_frame_rate: '15/1',
  });
  expect(Number(video.duration)).toBeCloseTo(timeline.durationSec, 0);
  expect(Number(audio.duration)).toBeCloseTo(timeline.durationSec, 0);
  expect(estimateDuration(SHORT_LESSON) / timeline.durationSec).toBeCloseTo(1, 0);
  const bytes = await readFile(path);
  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));

  const loudness = (from: number, to: number) => {
    const { stderr } = inspect(path, '-af', `atrim=${from}:${to},volumedetect`, '-f', 'null');
    return Number(/max_volume: (\S+)/.exec(String(stderr))![1]);
  };
  const question = timeline.captions.find(({ text }) => text === 'What is 6 × 5?')!;
  expect(loudness(question.startSec, question.endSec)).toBeGreaterThan(-15);
  expect(loudness(question.endSec + 0.2, question.endSec + 2)).toBeLessThan(-60);

  // The ground is blue for an idea and plum for a try.
  const groundAt = (sec: number) => {
    const corner = `-ss ${sec} -frames 1 -vf crop=2:2:2:2 -pix_fmt rgb24 -f rawvideo`;
    const [red, green] = inspect(path, ...corner.split(' ')).stdout;
    return red > green ? 'plum' : 'blue';
  };
  const { startSec } = timeline.scenes[1];
  expect([groundAt(startSec - 0.2), groundAt(startSec + 0.4)]).toEqual(['blue', 'plum']);

  const { mtimeMs } = await stat(path);
  await renderVideo(store, request);
  expect((await stat(path)).mtimeMs).toBe(mtimeMs);
});

test('a voice command gets each sentence as its input, and has videos of its own', async () => {
  const store = await newStore((folder) => `cat >> ${folder}/heard; ${TONE}`);
  const { dataDir } = store.settings;
  const pronounce = { past: `past'; touch ${dataDir}/ran; '` };
  await renderVideo(store, { ...request, script: { ...SHORT_LESSON, pronounce } });

  expect(await readFile(join(dataDir, 'heard'), 'utf8')).toMatch(/Half past'; touch/);
  expect(existsSync(join(dataDir, 'ran'))).toBe(false);
  const [title] = (await store.find('lesson'))!.timeline.captions;
  expect(title).toEqual({ text: 'Half past', startSec: 0.4, endSec: 1.4 });
  expect(await new VideoStore({ dataDir }).find('lesson')).toBeUndefined();
});

test.each([
  ['no-such-voice', /VOICE_COMMAND did not speak.*not found/],
  ['cat > /dev/null', /wrote no WAV/],
])('the voice command "%s" fails with its cause, and leaves nothing', async (command, message) => {
  const store = await newStore(() => command);
  await expect(renderApart(store, { ...request, qualities: [240] })).rejects.toThrow(message);
  expect(await readdir(store.root)).toEqual(['scratch']);
});

test('a missing ffmpeg is named', async () => {
  const store = await newStore();
  vi.stubEnv('PATH', store.settings.dataDir);
  onTestFinished(() => void vi.unstubAllEnvs());
  await expect(renderVideo(store, request)).rejects.toThrow(/need \w+, which is not installed/);
});

test('a render killed halfway leaves no video, and the next one finishes it', async () => {
  const store = await newStore();
  const stop = new AbortController();
  const onProgress = (fraction: number) => fraction > 0.7 && stop.abort();
  const job = { ...request, qualities: [720] as const };
  await expect(renderApart(store, job, { signal: stop.signal, onProgress })).rejects.toThrow();
  expect(await store.find('lesson')).toBeUndefined();

  await renderVideo(store, request);
  expect((await store.find('lesson'))!.files.map(({ quality }) => quality)).toEqual([240]);
});

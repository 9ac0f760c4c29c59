import { existsSync } from 'node:fs';
import { cp, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { LessonScript } from '@study/content/lessons';
import { VIDEO_QUALITIES, type VideoTimeline } from '@study/shared';
import { renderApart } from '../render-apart';
import { ffmpeg, flags } from '../run';
import { TIMELINE_FILE, videoIdOf, VideoStore } from '../store';

/** About 15 seconds, in the scenes `clock` and `sum`. */
export const SHORT_LESSON: LessonScript = {
  title: 'Half past',
  scenes: [
    {
      id: 'clock',
      title: 'The long hand',
      kind: 'idea',
      figure: { clock: { hour: 7, minute: 30 } },
      steps: [{ reveal: ['minute-hand'], say: 'The long hand points at 6.' }],
    },
    {
      id: 'sum',
      title: 'Counting minutes',
      kind: 'try',
      steps: [
        { show: '$6 \\times 5$', say: 'What is $6 \\times 5$?', pause: 2 },
        { result: '30 minutes', say: 'It is 30, which is half an hour.' },
      ],
    },
  ],
};

// Kept between runs, so that only the first test to want a video waits for it.
const cache = new VideoStore({ dataDir: fileURLToPath(new URL('../../.cache', import.meta.url)) });

async function renderedId() {
  const id = videoIdOf(SHORT_LESSON);
  if (cache.missing(id, VIDEO_QUALITIES).length > 0) {
    await renderApart(cache, { id, script: SHORT_LESSON, qualities: VIDEO_QUALITIES });
  }
  return id;
}

async function loopedId(durationSec: number) {
  const once = await renderedId();
  const id = `${once}-${durationSec}s`;
  if (existsSync(cache.folderOf(id))) return id;
  await cache.inScratch(async (cwd) => {
    for (const quality of VIDEO_QUALITIES) {
      const input = ['-stream_loop', '-1', '-i', cache.videoPath(once, quality)];
      const output = flags(`-t ${durationSec} -c copy -movflags +faststart ${quality}.mp4`);
      await ffmpeg([...input, ...output], { cwd });
    }
    const timeline = await timelineIn(cache.folderOf(once));
    await writeFile(join(cwd, TIMELINE_FILE), JSON.stringify({ ...timeline, durationSec }));
    await rename(cwd, cache.folderOf(id)).catch((error) => {
      if (error.code !== 'ENOTEMPTY') throw error;
    });
  });
  return id;
}

const timelineIn = async (folder: string): Promise<VideoTimeline> =>
  JSON.parse(await readFile(join(folder, TIMELINE_FILE), 'utf8'));

/** Gives a store the short lesson in every quality, repeated to fill `durationSec` if that is set. */
export async function stockVideo(store: VideoStore, id: string, durationSec?: number) {
  const source = await (durationSec ? loopedId(durationSec) : renderedId());
  await cp(cache.folderOf(source), store.folderOf(id), { recursive: true });
  return timelineIn(store.folderOf(id));
}

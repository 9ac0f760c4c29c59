import { timelineOf, type LessonScript, type Schedule } from '@study/content/lessons';
import type { VideoQuality } from '@study/shared';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { encode } from './encode';
import { narrate, NARRATION_FILE } from './narration';
import { flush, TIMELINE_FILE, type VideoStore } from './store';

export interface RenderRequest {
  id: string;
  script: LessonScript;
  quality: VideoQuality;
}

export type ProgressListener = (fraction: number) => void;

const SCHEDULE_FILE = 'schedule.json';
// About how much of a first render's time goes on the voice.
const NARRATION_SHARE = 0.5;

/** The sound and its timing arrive together as the video's folder, and every quality shares them. */
async function makeFolder(
  store: VideoStore,
  request: RenderRequest,
  onProgress: ProgressListener,
): Promise<void> {
  const { id, script } = request;
  await store.inScratch(async (scratch) => {
    const schedule = await narrate(script, store.voice, scratch, onProgress);
    await writeFile(join(scratch, SCHEDULE_FILE), JSON.stringify(schedule));
    await writeFile(join(scratch, TIMELINE_FILE), JSON.stringify(timelineOf(script, schedule)));
    await flush(
      ...[NARRATION_FILE, SCHEDULE_FILE, TIMELINE_FILE].map((name) => join(scratch, name)),
    );
    await rename(scratch, store.folderOf(id)).catch((error: NodeJS.ErrnoException) => {
      // Another process got there first, and its narration stands.
      if (error.code !== 'ENOTEMPTY') throw error;
    });
  });
}

/** Makes one quality of a video, unless the store has it. */
export async function renderVideo(
  store: VideoStore,
  request: RenderRequest,
  onProgress: ProgressListener = () => undefined,
): Promise<void> {
  const { id, script, quality } = request;
  const folder = store.folderOf(id);
  if (existsSync(store.videoPath(id, quality))) return;
  if (!existsSync(folder)) {
    await makeFolder(store, request, (fraction) => onProgress(fraction * NARRATION_SHARE));
  }
  const schedule = JSON.parse(await readFile(join(folder, SCHEDULE_FILE), 'utf8')) as Schedule;
  await store.inScratch(async (scratch) => {
    const output = join(scratch, 'video.mp4');
    await encode({
      script,
      schedule,
      quality,
      narration: join(folder, NARRATION_FILE),
      output,
      onProgress: (fraction) => onProgress(NARRATION_SHARE + fraction * (1 - NARRATION_SHARE)),
    });
    await flush(output);
    await rename(output, store.videoPath(id, quality));
  });
}

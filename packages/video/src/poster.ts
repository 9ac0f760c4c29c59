import { lessonScriptSchema, paintPoster } from '@study/content/lessons';
import { rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { flush, type VideoStore } from './store';
import { createSurface } from './surface';

const POSTER = { height: 432, quality: 80 };

/** Draws a lesson's poster into the store. It needs no video, voice or ffmpeg. */
export async function renderPoster(store: VideoStore, id: string, script: unknown): Promise<void> {
  const { canvas, ctx } = createSurface(POSTER.height);
  paintPoster(ctx, lessonScriptSchema.parse(script));
  await store.inScratch(async (scratch) => {
    const draft = join(scratch, 'poster.webp');
    await writeFile(draft, await canvas.encode('webp', POSTER.quality));
    await flush(draft);
    await rename(draft, store.posterPath(id));
  });
}

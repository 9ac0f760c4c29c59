import { lessons, videoAssets } from '@study/db';
import { MINUTE_MS, type VideoTimeline } from '@study/shared';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { Sweep } from '#jobs/types';
import type { Runtime } from '#lib/runtime';
import { markCatalogueChanged } from '#services/catalogue/revision';

/** Stores a video's timeline, and gives its lessons its real length in place of the estimate. */
export function storeTimeline({ db }: Runtime, id: string, timeline: VideoTimeline): Promise<void> {
  const durationSec = Math.round(timeline.durationSec);
  return db.transaction(async (tx) => {
    await tx.update(videoAssets).set({ timeline }).where(eq(videoAssets.id, id));
    const changed = await tx
      .update(lessons)
      .set({ durationSec })
      .where(and(eq(lessons.videoAssetId, id), ne(lessons.durationSec, durationSec)))
      .returning({ id: lessons.id });
    if (changed.length > 0) await markCatalogueChanged(tx);
  });
}

export async function adoptVideo(runtime: Runtime, id: string): Promise<void> {
  const video = await runtime.videos.find(id);
  if (video) await storeTimeline(runtime, id, video.timeline);
}

/** `pnpm study library render` writes files and no records. */
export const adoptRenderedVideos: Sweep = {
  name: 'adopt rendered videos',
  everyMs: 5 * MINUTE_MS,
  async run(runtime) {
    const waiting = await runtime.db
      .select({ id: videoAssets.id })
      .from(videoAssets)
      .where(isNull(videoAssets.timeline));
    const ids = await runtime.videos.begun(waiting.map(({ id }) => id));
    for (const id of ids) await adoptVideo(runtime, id);
  },
};

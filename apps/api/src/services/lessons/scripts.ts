import { videoAssets } from '@study/db';
import { eq } from 'drizzle-orm';
import type { Runtime } from '#lib/runtime';

/** What a video is made from, unchecked. Null if there is no such video, or it has no script. */
export async function scriptOf({ db }: Runtime, id: string): Promise<unknown> {
  const [asset] = await db
    .select({ script: videoAssets.script })
    .from(videoAssets)
    .where(eq(videoAssets.id, id));
  return asset?.script ?? null;
}

import { lessons } from '@study/db';
import { lessonsOf } from '@study/engine';
import { VIDEO_QUALITIES, type Playback, type Profile } from '@study/shared';
import { eq } from 'drizzle-orm';
import { notFound } from '#lib/errors';
import type { Runtime } from '#lib/runtime';
import { syllabusFor } from '#services/catalogue/syllabus';
import { storeTimeline } from '#services/lessons/durations';
import { hurry, renderInBackground } from '#services/lessons/rendering';
import { videoLink } from '#services/lessons/video-links';

export async function playbackFor(
  runtime: Runtime,
  profile: Profile,
  lessonId: string,
): Promise<Playback> {
  const { syllabus } = await syllabusFor(runtime, profile);
  const isVisible = syllabus.subjects.flatMap(lessonsOf).some(({ id }) => id === lessonId);
  const [lesson] = isVisible
    ? await runtime.db.select().from(lessons).where(eq(lessons.id, lessonId))
    : [];
  if (!lesson) throw notFound('lesson');

  const id = lesson.videoAssetId;
  const video = await runtime.videos.find(id);
  if (!video) {
    const fraction = await hurry(runtime, id);
    return fraction === 'failed' ? { state: 'failed' } : { state: 'preparing', fraction };
  }

  const { timeline, files } = video;
  // Completion is judged on the lesson's duration, so it must be right before the child watches.
  if (lesson.durationSec !== Math.round(timeline.durationSec))
    await storeTimeline(runtime, id, timeline);
  if (files.length < VIDEO_QUALITIES.length) await renderInBackground(runtime, id, 'beingWatched');
  const sources = files.map((file) => ({ ...file, path: videoLink(runtime, id, file.quality) }));
  return { state: 'ready', timeline, sources };
}

import { lessonProgress, lessons } from '@study/db';
import { applyLessonProgress, watchedSeconds } from '@study/engine';
import type { LessonProgress } from '@study/shared';
import { and, eq } from 'drizzle-orm';
import { anyOf } from '#lib/any-of';
import { notFound } from '#lib/errors';
import { prepareNextLessons } from '#services/lessons/look-ahead';
import type { SyncHandler } from '#services/sync/types';

/** A lesson that was unpublished or is of another class still counts: it may have been downloaded. */
export const storeLessonProgress: SyncHandler<'lessonProgress'> = async (context, items) => {
  const { tx, profile, refuse } = context;
  const lessonIds = items.map(({ lessonId }) => lessonId);
  const found = await tx
    .select({ id: lessons.id, durationSec: lessons.durationSec, stored: lessonProgress })
    .from(lessons)
    .leftJoin(
      lessonProgress,
      and(eq(lessonProgress.lessonId, lessons.id), eq(lessonProgress.profileId, profile.id)),
    )
    .where(anyOf(lessons.id, lessonIds));

  const merged = new Map<string, LessonProgress>();
  for (const item of items) {
    const lesson = found.find(({ id }) => id === item.lessonId);
    if (lesson) {
      const before = merged.get(lesson.id) ?? lesson.stored ?? undefined;
      merged.set(lesson.id, applyLessonProgress(before, item, lesson.durationSec));
    } else {
      refuse(item, notFound('lesson'));
    }
  }

  const isNewlyComplete = ({ id, stored }: (typeof found)[number]): boolean =>
    !stored?.completedAt && Boolean(merged.get(id)?.completedAt);
  if (found.some(isNewlyComplete)) {
    context.afterCommit(() => prepareNextLessons(context.runtime, profile.id));
  }

  for (const [lessonId, progress] of merged) {
    const values = { ...progress, watchedSec: watchedSeconds(progress.watched) };
    await tx
      .insert(lessonProgress)
      .values({ profileId: profile.id, lessonId, ...values })
      .onConflictDoUpdate({
        target: [lessonProgress.profileId, lessonProgress.lessonId],
        set: values,
      });
  }
};

import { lessons, studentProfiles } from '@study/db';
import { chosenSubjects, isLessonComplete, lessonsOf, recommend } from '@study/engine';
import type { Lesson, Progress, Subject } from '@study/shared';
import { eq } from 'drizzle-orm';
import type { Queue } from '#jobs/types';
import { anyOf } from '#lib/any-of';
import type { Runtime } from '#lib/runtime';
import { syllabusFor } from '#services/catalogue/syllabus';
import { renderInBackground } from '#services/lessons/rendering';
import { profileColumns } from '#services/profiles/columns';
import { readProgress } from '#services/progress/read-progress';

/** The first unwatched lesson from where the child last was in the subject. */
function nextIn(subject: Subject, progress: Progress): Lesson[] {
  const inOrder = lessonsOf(subject);
  const times = inOrder.map(({ id }) => progress.lessons[id]?.updatedAt ?? 0);
  const onwards = inOrder.slice(times.indexOf(Math.max(...times)));
  return onwards.filter(({ id }) => !isLessonComplete(id, progress)).slice(0, 1);
}

/** The recommended lesson, then the next one in each subject. */
function nextLessons(subjects: Subject[], progress: Progress): Lesson[] {
  const recommended = recommend(subjects, progress);
  const first = recommended?.kind === 'lesson' ? [recommended.lesson] : [];
  return [...first, ...subjects.flatMap((subject) => nextIn(subject, progress))];
}

export const lookAhead: Queue<{ profileId: string }> = {
  name: 'look-ahead',
  options: { policy: 'short' },
  async work(runtime, { profileId }) {
    const { db } = runtime;
    const [profile] = await db
      .select(profileColumns)
      .from(studentProfiles)
      .where(eq(studentProfiles.id, profileId));
    if (!profile) return;
    const { syllabus } = await syllabusFor(runtime, profile);
    const progress = await readProgress(runtime, profileId);
    const ids = nextLessons(chosenSubjects(syllabus, profile), progress).map(({ id }) => id);
    const rows = await db.select().from(lessons).where(anyOf(lessons.id, ids));
    rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
    for (const { videoAssetId } of rows) {
      if (await runtime.videos.find(videoAssetId)) continue;
      await renderInBackground(runtime, videoAssetId, 'comingNext');
      await renderInBackground(runtime, videoAssetId, 'sharpening');
    }
  },
};

/** Has the lessons that a child is likely to open next rendered before they are asked for. */
export function prepareNextLessons({ jobs }: Runtime, profileId: string): Promise<void> {
  return jobs.send(lookAhead, { profileId }, { singletonKey: profileId });
}

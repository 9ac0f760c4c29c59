import { z } from 'zod';
import { lessonScriptSchema } from '../lessons/script';
import { questionSourceSchema } from '../questions/source';
import { textSchema, titleSchema, topicIdSchema, uniqueBy } from './fields';

export const topicSourceSchema = z.strictObject({
  title: titleSchema,
  needs: z.array(topicIdSchema).default([]),
  lessons: z.array(lessonScriptSchema).min(1).max(12),
  /** The revision note. */
  note: textSchema,
  tips: z.array(textSchema).default([]),
  formulae: z.array(textSchema).default([]),
  questions: z.array(questionSourceSchema).superRefine(uniqueBy('id')),
});
export type TopicSource = z.infer<typeof topicSourceSchema>;

/** The scenes that `split` or `2/split` (in the second lesson) could mean. */
export function findScenes(
  topic: TopicSource,
  reference: string,
): { lessonIndex: number; sceneId: string }[] {
  return topic.lessons.flatMap((lesson, lessonIndex) =>
    lesson.scenes
      .filter(({ id }) => reference === id || reference === `${lessonIndex + 1}/${id}`)
      .map(({ id }) => ({ lessonIndex, sceneId: id })),
  );
}

import { checkLesson } from '../../lessons';
import type { TopicRule } from '../rule';

/** Every scene draws, fits its frame, and can be spoken. */
export const lessonFrames: TopicRule = ({ lessons }) =>
  lessons.flatMap((lesson, index) =>
    checkLesson(lesson).map(({ path, message }) => ({ at: ['lessons', index, ...path], message })),
  );

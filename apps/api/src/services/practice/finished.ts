import { questions } from '@study/db';
import type { Question } from '@study/shared';
import { anyOf } from '#lib/any-of';
import type { Runtime } from '#lib/runtime';
import { finishQuestions } from '#services/catalogue/finish-questions';

/** Those questions as the phone gets them, in the same order, less any that cannot be typeset. */
export async function readFinished(runtime: Runtime, ids: string[]): Promise<Question[]> {
  const rows = await runtime.db
    .select({ id: questions.id, finished: questions.finished })
    .from(questions)
    .where(anyOf(questions.id, ids));
  rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));

  try {
    return await finishQuestions(runtime, rows);
  } catch (error) {
    // One broken question must not take its topic's practice away.
    const finished: Question[] = [];
    for (const row of rows) {
      await finishQuestions(runtime, [row]).then(
        (made) => finished.push(...made),
        (err: unknown) =>
          runtime.logger.error({ err, questionId: row.id }, 'A question could not be typeset'),
      );
    }
    if (finished.length === 0) throw error;
    return finished;
  }
}

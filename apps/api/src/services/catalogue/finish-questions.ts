import { questions, type Db } from '@study/db';
import type { Question } from '@study/shared';
import { sql } from 'drizzle-orm';
import { anyOf } from '#lib/any-of';
import { notFound } from '#lib/errors';
import type { Runtime } from '#lib/runtime';
import { keepImageSources } from '#services/catalogue/images';

type Stored = Pick<typeof questions.$inferSelect, 'id' | 'finished'>;

async function typesetAndKeep(runtime: Runtime, db: Db, ids: string[]): Promise<Question[]> {
  const { finishQuestion } = await runtime.load.content();
  const rows = await db.select().from(questions).where(anyOf(questions.id, ids));
  const made = rows.map(finishQuestion);
  const finished = made.map(({ question }) => question);

  await keepImageSources(
    db,
    made.flatMap(({ images }) => images),
  );
  // A row that is locked is being finished by another request, with the same result.
  await db.execute(sql`
    update ${questions} set finished = made.question
    from jsonb_array_elements(${JSON.stringify(finished)}::text::jsonb) as made (question)
    where id = (made.question ->> 'id')::uuid and id in (
      select id from ${questions} where ${anyOf(questions.id, ids)} for no key update skip locked)`);
  return finished;
}

/**
 * Questions as the phone gets them, in the order given. Each is typeset on first demand, and after
 * that costs no statement. Inside a transaction, pass it as `db`.
 */
export async function finishQuestions(
  runtime: Runtime,
  rows: readonly Stored[],
  db: Db = runtime.db,
): Promise<Question[]> {
  const raw = rows.filter(({ finished }) => !finished).map(({ id }) => id);
  const made = raw.length > 0 ? await typesetAndKeep(runtime, db, raw) : [];
  const madeById = new Map(made.map((question) => [question.id, question]));

  return rows.map(({ id, finished }) => {
    const question = finished ?? madeById.get(id);
    if (!question) throw notFound('question');
    return question;
  });
}

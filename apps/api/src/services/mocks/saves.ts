import { attemptAnswers, attempts, sittings, type Transaction } from '@study/db';
import { eq, sql } from 'drizzle-orm';
import { ApiError } from '#lib/errors';
import { rescore } from '#services/mocks/rescore';
import { findSitting } from '#services/mocks/sitting-rows';
import type { SyncHandler } from '#services/sync/types';

/** The phone stops at the deadline, but may stamp its last save an instant later. */
const GRACE = sql.raw(`interval '0.5 second'`);

type Accepted = { id: string; attemptId: string; changesSubmitted: boolean };

async function takeLateAnswers(tx: Transaction, attemptId: string): Promise<void> {
  // A teacher who has the script open is looking at the answers as they were.
  await tx.update(sittings).set({ claimedBy: null }).where(eq(sittings.attemptId, attemptId));
  const sitting = await findSitting(tx, attemptId);
  await rescore(tx, sitting, sitting.submittedAt ?? sitting.deadline);
}

/**
 * One statement, however many answers. The later save of a question wins. A save made in time is
 * accepted even after submission, until the results are opened, and any marks for the answer that
 * it replaces are withdrawn.
 */
export const storeMockSaves: SyncHandler<'mockSave'> = async ({ tx, profile, refuse }, items) => {
  const saves = items.map((item) => ({ ...item, updatedAt: new Date(item.updatedAt) }));
  const { rows: accepted } = await tx.execute<Accepted>(sql`
    with accepted as (
      select save.*, answer.id as answer_id, attempt.submitted_at is not null as is_late,
        save."updatedAt" > coalesce(answer.saved_at, '-infinity') as is_newer,
        (save.response, save."photoIds") <> (coalesce(answer.response, ''), answer.photo_ids)
          as differs
      from json_to_recordset(${JSON.stringify(saves)}::text::json) as save(
        id uuid, "attemptId" uuid, "questionId" uuid, response text, "photoIds" uuid[],
        flagged boolean, "timeSpentSec" integer, "updatedAt" timestamptz)
      join ${attempts} as attempt on attempt.id = save."attemptId"
      join ${sittings} as sitting on sitting.attempt_id = attempt.id
      join ${attemptAnswers} as answer
        on answer.attempt_id = attempt.id and answer.question_id = save."questionId"
      where attempt.profile_id = ${profile.id} and sitting.results_opened_at is null
        and save."updatedAt" <= coalesce(attempt.submitted_at, sitting.deadline) + ${GRACE}
    ), stored as (
      update ${attemptAnswers} as answer
      set response = latest.response, photo_ids = latest."photoIds", flagged = latest.flagged,
        time_spent_sec = latest."timeSpentSec", saved_at = latest."updatedAt",
        marks_awarded = case when not latest.differs then answer.marks_awarded end,
        grader_id = case when not latest.differs then answer.grader_id end,
        comment = case when not latest.differs then answer.comment end
      from (
        select distinct on (answer_id) * from accepted where is_newer
        order by answer_id, "updatedAt" desc
      ) as latest
      where answer.id = latest.answer_id
    )
    select id, "attemptId", is_late and is_newer and differs as "changesSubmitted" from accepted`);

  for (const item of items.filter(({ id }) => !accepted.some((save) => save.id === id))) {
    refuse(item, new ApiError('CONFLICT', 'That paper is not taking this answer.'));
  }
  const late = accepted.filter((save) => save.changesSubmitted).map((save) => save.attemptId);
  for (const attemptId of new Set(late)) await takeLateAnswers(tx, attemptId);
};

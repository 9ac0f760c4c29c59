import { attemptAnswers, attempts, questions } from '@study/db';
import { sql, type SQL } from 'drizzle-orm';

/** Objective, and if it is exam-only, in a paper that this profile has submitted. */
export function isOpenToPractice(profileId: string): SQL {
  return sql`(${questions}.type <> 'subjective' and (not ${questions}.exam_only or exists (
    select from ${attemptAnswers} as given join ${attempts} as sat on sat.id = given.attempt_id
    where given.profile_id = ${profileId} and given.topic_id = ${questions}.topic_id
      and given.question_id = ${questions}.id and sat.submitted_at is not null)))`;
}

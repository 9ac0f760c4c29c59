import { attempts, sittings } from '@study/db';
import { SECOND_MS } from '@study/shared';
import { and, isNull, lte } from 'drizzle-orm';
import type { Sweep } from '#jobs/types';
import type { Runtime } from '#lib/runtime';
import { rescore } from '#services/mocks/rescore';
import {
  findSitting,
  ofItsAttempt,
  type SittingRow,
  type SummaryRow,
} from '#services/mocks/sitting-rows';
import { lockProfile } from '#services/profiles/lock';

type Whose = Pick<SittingRow, 'profileId' | 'attemptId'>;

/** Submitting twice changes nothing. A paper that ran out of time is dated at its deadline. */
export function submit({ db, clock }: Runtime, whose: Whose): Promise<SittingRow> {
  return db.transaction(async (tx) => {
    await lockProfile(tx, whose.profileId);
    const sitting = await findSitting(tx, whose.attemptId, whose.profileId);
    if (sitting.submittedAt !== null) return sitting;
    return rescore(tx, sitting, Math.min(clock.now(), sitting.deadline));
  });
}

/** Every read goes through this, so that no paper is seen open after its deadline. */
export async function submitIfOverdue<Row extends SummaryRow>(
  runtime: Runtime,
  row: Row,
): Promise<Row | SittingRow> {
  const isOverdue = row.submittedAt === null && row.deadline <= runtime.clock.now();
  return isOverdue ? submit(runtime, row) : row;
}

/** For the child who never comes back. */
export const submitOverduePapers: Sweep = {
  name: 'submit overdue papers',
  everyMs: 5 * SECOND_MS,
  async run(runtime) {
    const overdue = await runtime.db
      .select({ attemptId: attempts.id, profileId: attempts.profileId })
      .from(sittings)
      .innerJoin(attempts, ofItsAttempt)
      .where(and(isNull(sittings.outOf), lte(sittings.deadline, runtime.clock.now())));
    for (const whose of overdue) {
      // One paper that cannot be scored must not hold up the rest.
      await submit(runtime, whose).catch((err: unknown) => {
        runtime.logger.error({ err, ...whose }, 'An overdue paper could not be submitted');
      });
    }
  },
};

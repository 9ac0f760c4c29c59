import {
  attemptAnswers,
  attempts,
  lessonProgress,
  mastery,
  sittings,
  studySessions,
} from '@study/db';
import type { Progress } from '@study/shared';
import {
  addDays,
  DAY_MS,
  dayOf,
  EMPTY_PROGRESS,
  HISTORY_DAYS,
  NO_REPEAT_DAYS,
  startOfDay,
} from '@study/shared';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { perRuntime, type Runtime } from '#lib/runtime';

const MOCKS_COUNTED = 3;

const profileId = sql.placeholder('profileId');
const firstDay = sql.placeholder('firstDay');
const historyStart = sql.placeholder('historyStart');
const seenSince = sql.placeholder('seenSince');

function instant(time: SQLWrapper): SQL {
  return sql`(extract(epoch from ${time}) * 1000)::bigint`;
}

function object(fields: Record<string, SQLWrapper>): SQL {
  const pairs = Object.entries(fields).map(
    ([name, value]) => sql`${sql.raw(`'${name}'`)}, ${value}`,
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** A JSON object with one entry for each row that `source`, from its `from` onwards, gives. */
function record<Field extends keyof Progress>(
  key: SQLWrapper,
  value: SQL,
  source: SQL,
): SQL<Progress[Field]> {
  return sql`(
    select coalesce(json_object_agg(key, value), '{}')
    from (select ${key} as key, ${value} as value ${source}) as entries)`;
}

function markedAnswersSince(start: SQLWrapper): SQL {
  return sql`
    from ${attemptAnswers}
    where ${attemptAnswers.profileId} = ${profileId}
      and ${attemptAnswers.answeredAt} >= ${start} and ${attemptAnswers.credit} is not null
    group by 1`;
}

const MOCK_OUTCOME = object({
  attemptId: sittings.attemptId,
  subjectId: sittings.subjectId,
  submittedAt: instant(attempts.submittedAt),
  score: attempts.score,
  outOf: sittings.outOf,
  provisional: sql`${sittings.waiting} > 0`,
  lost: sittings.lost,
});

const PARTS = {
  lessons: record<'lessons'>(
    lessonProgress.lessonId,
    object({
      positionSec: lessonProgress.positionSec,
      watched: lessonProgress.watched,
      completedAt: instant(lessonProgress.completedAt),
      updatedAt: instant(lessonProgress.updatedAt),
    }),
    sql`from ${lessonProgress} where ${lessonProgress.profileId} = ${profileId}`,
  ),
  topics: record<'topics'>(
    mastery.nodeId,
    object({
      mastery: mastery.value,
      answers: mastery.attempts,
      credit: mastery.credit,
      missesRunning: mastery.missesRunning,
      reviews: mastery.reviews,
      updatedAt: instant(mastery.updatedAt),
    }),
    sql`from ${mastery} where ${mastery.profileId} = ${profileId}`,
  ),
  seen: record<'seen'>(
    attemptAnswers.questionId,
    instant(sql`max(${attemptAnswers.answeredAt})`),
    markedAnswersSince(seenSince),
  ),
  sessions: record<'sessions'>(
    studySessions.id,
    object({ day: studySessions.date, block: studySessions.block, seconds: studySessions.seconds }),
    sql`from ${studySessions}
      where ${studySessions.profileId} = ${profileId} and ${studySessions.date} >= ${firstDay}`,
  ),
  days: record<'days'>(
    sql`(${attemptAnswers.answeredAt} at time zone interval '+05:30')::date`,
    object({
      answers: sql`count(*)`,
      credit: sql`sum(${attemptAnswers.credit})`,
      seconds: sql`sum(${attemptAnswers.timeSpentSec})`,
    }),
    markedAnswersSince(historyStart),
  ),
  tested: record<'tested'>(
    attempts.refId,
    instant(sql`max(${attempts.submittedAt})`),
    sql`from ${attempts}
      where ${attempts.profileId} = ${profileId} and ${attempts.kind} = 'practiceTest'
        and ${attempts.startedAt} >= ${historyStart}
        and ${attempts.refId} is not null and ${attempts.submittedAt} is not null
      group by 1`,
  ),
  mocks: sql<Progress['mocks']>`(
    select coalesce(json_agg(outcome order by submitted desc), '[]')
    from (
      select ${attempts.submittedAt} as submitted, ${MOCK_OUTCOME} as outcome,
        row_number() over (partition by ${sittings.subjectId} order by ${attempts.submittedAt} desc) as recency
      from ${attempts} join ${sittings} on ${sittings.attemptId} = ${attempts.id}
      where ${attempts.profileId} = ${profileId} and ${attempts.kind} = 'mock'
        and ${attempts.submittedAt} is not null
    ) as mocks
    where recency <= ${MOCKS_COUNTED})`,
};

// One statement, so that the parts agree with each other even while a sync is being stored.
const progressQuery = perRuntime('progress query', ({ db }) =>
  db
    .select(PARTS)
    .from(sql`(select) as once`)
    .prepare('progress'),
);

/** Reads folds and a window of recent days, so its cost does not grow with the child's history. */
export async function readProgress(runtime: Runtime, profileId: string): Promise<Progress> {
  const now = runtime.clock.now();
  const firstDay = addDays(dayOf(now), 1 - HISTORY_DAYS);
  const [parts] = await progressQuery(runtime).execute({
    profileId,
    firstDay,
    historyStart: new Date(startOfDay(firstDay)).toISOString(),
    seenSince: new Date(now - NO_REPEAT_DAYS * DAY_MS).toISOString(),
  });
  return { ...EMPTY_PROGRESS, ...parts };
}

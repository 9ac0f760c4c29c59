/** Limits that the app's forms and the server both enforce. */
export const LIMITS = {
  profilesPerParent: 4,
  profilesPerStudent: 1,
  nameLength: 40,
  planMinutes: { min: 5, max: 60 },
  typedAnswerLength: 200,
  writtenAnswerLength: 10_000,
  reportCommentLength: 1000,
  photosPerAnswer: 8,
  watchedRanges: 500,
  packsPerRequest: 8,
  syncBatchItems: 100,
  requestBodyBytes: 2 * 1024 * 1024,
} as const;

export const DEFAULT_PLAN_MINUTES = { video: 20, test: 10, read: 30 } as const;

export const PRACTICE_TEST = { questions: 10, minutes: 10 } as const;
export const QUICK_CHECK_QUESTIONS = 12;

/** How many days of history a profile's progress carries, for trends and pace. */
export const HISTORY_DAYS = 28;

/** A question is not asked again within this many days while others remain. */
export const NO_REPEAT_DAYS = 7;

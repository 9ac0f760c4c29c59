export const ATTEMPT_KINDS = [
  'practice',
  'practiceTest',
  'quickCheck',
  'chapterTest',
  'mock',
] as const;
export type AttemptKind = (typeof ATTEMPT_KINDS)[number];

export const ATTEMPT_STATUSES = ['inProgress', 'submitted', 'grading', 'graded'] as const;
export type AttemptStatus = (typeof ATTEMPT_STATUSES)[number];

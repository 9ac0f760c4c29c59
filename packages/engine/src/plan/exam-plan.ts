import {
  addDays,
  dayOf,
  daysBetween,
  type Day,
  type Profile,
  type Progress,
  type Subject,
} from '@study/shared';
import { sumOf } from '../arithmetic';
import { daysFrom } from '../progress/study-time';
import { paceOf, type Pace } from './pace';
import { mostValuable, workloadOf, type TopicWork } from './workload';

/** A more distant exam is planned as if it were this far off. */
const HORIZON_DAYS = 365;
const DAYS_BETWEEN_MOCKS = 2;
const REVISED_A_DAY = 2;
const SUNDAY = 0;

export type PlanDay = { day: Day } & (
  | { kind: 'learn' | 'revise'; topics: TopicWork[] }
  | { kind: 'mock'; subject: Subject; sat: boolean }
);

export interface ExamPlan {
  daysLeft: number;
  /** From today to the eve of the exam. */
  days: PlanDay[];
  pace: Pace;
  topicsLeft: number;
  /** Set when the topics do not fit at this child's pace. */
  shortfall: { leftOut: TopicWork[]; minutesPerDayNeeded: number } | null;
}

type PlanSettings = Pick<Profile, 'examDate' | 'planVideoMin' | 'planTestMin'>;

/** A mock for each subject on alternate days, counted back from the exam so that none drifts. */
function placeMocks(
  subjects: readonly Subject[],
  progress: Progress,
  today: Day,
  examDay: Day,
): PlanDay[] {
  const examined = subjects.filter(({ hasMocks }) => hasMocks);
  const seasonStart = addDays(examDay, -DAYS_BETWEEN_MOCKS * examined.length);
  const satOn = ({ id }: Subject): Day[] =>
    progress.mocks.filter((mock) => mock.subjectId === id).map((mock) => dayOf(mock.submittedAt));

  const owed = examined
    .filter((subject) => !satOn(subject).some((day) => day >= seasonStart && day < today))
    .slice(0, Math.floor(daysBetween(today, examDay) / DAYS_BETWEEN_MOCKS));
  return owed.map((subject, order) => ({
    kind: 'mock',
    day: addDays(examDay, -DAYS_BETWEEN_MOCKS * (owed.length - order)),
    subject,
    sat: satOn(subject).includes(today),
  }));
}

/** Subjects advance side by side, each in syllabus order, with about equal minutes each day. */
function spread(work: readonly TopicWork[], days: readonly Day[]): PlanDay[] {
  const total = sumOf(work, ({ minutes }) => minutes);
  const slots = days.map((day) => ({ kind: 'learn' as const, day, topics: [] as TopicWork[] }));
  const ordered = [...work].sort(
    (a, b) => Number(b.covered) - Number(a.covered) || a.position - b.position,
  );
  let before = 0;
  for (const item of ordered) {
    const slot = item.covered ? 0 : Math.floor((before / total) * days.length);
    slots[slot]?.topics.push(item);
    before += item.minutes;
  }
  return slots.filter(({ topics }) => topics.length > 0);
}

/** Fills each free day with topics met by then, taking first those with most marks at risk. */
function withRevision(days: Day[], fixed: PlanDay[], work: readonly TopicWork[]): PlanDay[] {
  const byDay = new Map(fixed.map((entry) => [entry.day, entry]));
  const atRisk = ({ weight, mastery }: TopicWork): number => weight * (1 - mastery);
  const queue = work
    .filter(({ covered, minutes }) => covered && minutes === 0)
    .sort((a, b) => atRisk(b) - atRisk(a));

  return days.map((day) => {
    const entry = byDay.get(day);
    if (entry?.kind === 'learn') queue.push(...entry.topics);
    if (entry) return entry;
    const topics = queue.splice(0, REVISED_A_DAY);
    queue.push(...topics);
    return { kind: 'revise', day, topics };
  });
}

/**
 * The days up to the exam. Nothing is stored: it is worked out afresh from what is left, which is
 * how missed days are replanned. Null unless the profile has an exam date after today.
 */
export function examPlan(
  profile: PlanSettings,
  subjects: readonly Subject[],
  progress: Progress,
  today: Day,
): ExamPlan | null {
  const daysLeft = profile.examDate ? daysBetween(today, profile.examDate) : 0;
  if (daysLeft <= 0) return null;

  const days = daysFrom(today, Math.min(daysLeft, HORIZON_DAYS));
  const examDay = addDays(today, days.length);
  const pace = paceOf(profile, progress, today);
  const work = workloadOf(subjects, progress, today, pace.effort);
  const remaining = work.filter(({ minutes }) => minutes > 0);
  const needed = sumOf(remaining, ({ minutes }) => minutes);

  // Sundays and the days between mocks are for revision, unless new topics need them.
  const mocks = placeMocks(subjects, progress, today, examDay);
  const eve = addDays(examDay, -1);
  const free = days.filter((day) => !mocks.some((mock) => mock.day === day));
  const easy = free.filter(
    (day) => day < (mocks[0]?.day ?? eve) && new Date(day).getUTCDay() !== SUNDAY,
  );
  const holds = ({ length }: Day[]): boolean => needed <= length * pace.minutesPerDay;
  const learningDays = [easy, free.filter((day) => day !== eve)].find(holds) ?? free;

  const kept = holds(learningDays)
    ? remaining
    : mostValuable(remaining, learningDays.length * pace.minutesPerDay);
  const leftOut = remaining.filter((item) => !item.covered && !kept.includes(item));
  const minutesPerDayNeeded = Math.ceil(needed / free.length);

  return {
    daysLeft,
    days: withRevision(days, [...mocks, ...spread(kept, learningDays)], work),
    pace,
    topicsLeft: remaining.filter(({ covered }) => !covered).length,
    shortfall: leftOut.length > 0 ? { leftOut, minutesPerDayNeeded } : null,
  };
}

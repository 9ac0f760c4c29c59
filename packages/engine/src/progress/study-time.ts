import {
  addDays,
  dayOf,
  SECOND_MS,
  startOfDay,
  type Day,
  type Instant,
  type Progress,
  type StudyBlock,
} from '@study/shared';

/** The seconds really spent on each block that day. */
export function secondsOn(day: Day, { sessions }: Progress): Record<StudyBlock, number> {
  const seconds = { video: 0, test: 0, read: 0 };
  for (const session of Object.values(sessions)) {
    if (session.day === day) seconds[session.block] += session.seconds;
  }
  return seconds;
}

/** A stretch of time, cut at each midnight in India. It is empty unless `to` is after `from`. */
export function splitByDay(from: Instant, to: Instant): { day: Day; seconds: number }[] {
  const parts = [];
  for (let start = from; start < to;) {
    const day = dayOf(start);
    const end = Math.min(to, startOfDay(addDays(day, 1)));
    parts.push({ day, seconds: Math.round((end - start) / SECOND_MS) });
    start = end;
  }
  return parts;
}

/** That many days in a row, oldest first, starting with `first`. */
export function daysFrom(first: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, offset) => addDays(first, offset));
}

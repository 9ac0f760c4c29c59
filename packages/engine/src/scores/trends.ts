import { addDays, STUDY_BLOCKS, type Day, type Progress, type StudyBlock } from '@study/shared';
import { sumOf } from '../arithmetic';
import { daysFrom, secondsOn } from '../progress/study-time';

export interface Totals {
  answers: number;
  credit: number;
  /** From 0 to 1, or null with no answers: a day off is not a day of wrong answers. */
  accuracy: number | null;
  seconds: number;
}

export interface TrendDay extends Totals {
  day: Day;
  blocks: Record<StudyBlock, number>;
}

export function accuracyOf(credit: number, answers: number): number | null {
  return answers === 0 ? null : credit / answers;
}

/** Accuracy and study time for that many days, oldest first and ending today. */
export function trend(progress: Progress, today: Day, dayCount: number): TrendDay[] {
  return daysFrom(addDays(today, 1 - dayCount), dayCount).map((day) => {
    const { answers = 0, credit = 0 } = progress.days[day] ?? {};
    const blocks = secondsOn(day, progress);
    const seconds = sumOf(STUDY_BLOCKS, (block) => blocks[block]);
    return { day, answers, credit, accuracy: accuracyOf(credit, answers), blocks, seconds };
  });
}

export function totalsOf(days: readonly TrendDay[]): Totals {
  const answers = sumOf(days, (day) => day.answers);
  const credit = sumOf(days, (day) => day.credit);
  const seconds = sumOf(days, (day) => day.seconds);
  return { answers, credit, accuracy: accuracyOf(credit, answers), seconds };
}

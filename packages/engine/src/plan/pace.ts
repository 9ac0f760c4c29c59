import { addDays, type Day, type Profile, type Progress } from '@study/shared';
import { clamp, meanOf } from '../arithmetic';
import { totalsOf, trend } from '../scores/trends';

const PACE_DAYS = 14;
const DAYS_TO_JUDGE = 3;
const ANSWERS_TO_JUDGE = 20;
const USUAL_ACCURACY = 0.7;
const LEAST_MINUTES = 5;

export interface Pace {
  /** Minutes of lessons and questions in a day. */
  minutesPerDay: number;
  /** The minutes come from the child's own days, and not yet from the plan's settings. */
  measured: boolean;
  /** How much practice a topic takes this child, where 1 is usual. */
  effort: number;
}

/** Judged on the days before today, missed ones included, so that the plan holds still all day. */
export function paceOf(
  profile: Pick<Profile, 'planVideoMin' | 'planTestMin'>,
  progress: Progress,
  today: Day,
): Pace {
  const recent = trend(progress, addDays(today, -1), PACE_DAYS);
  const first = recent.findIndex(({ seconds }) => seconds > 0);
  const days = first < 0 ? [] : recent.slice(first);
  const measured = days.length >= DAYS_TO_JUDGE;
  const minutes = measured
    ? meanOf(days, ({ blocks }) => (blocks.video + blocks.test) / 60)
    : profile.planVideoMin + profile.planTestMin;

  const { answers, credit } = totalsOf(recent);
  const effort =
    answers < ANSWERS_TO_JUDGE ? 1 : clamp((USUAL_ACCURACY * answers) / credit, 0.7, 2);
  return { minutesPerDay: Math.max(LEAST_MINUTES, Math.round(minutes)), measured, effort };
}

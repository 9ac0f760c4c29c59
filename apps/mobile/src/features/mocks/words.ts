import { dayOf, type Instant } from '@study/shared';
import { t } from 'i18next';
import { formatDay } from '@/lib/format';

export function durationText(totalMin: number): string {
  const [hours, minutes] = [Math.floor(totalMin / 60), totalMin % 60];
  if (hours === 0) return t('common.minutes', { count: minutes });
  return minutes === 0
    ? t('mocks.hours', { count: hours })
    : t('mocks.hoursAndMinutes', { hours, minutes });
}

export const SHORT_DATE = { day: 'numeric', month: 'short' } as const;

export function dateText(instant: Instant): string {
  return formatDay(dayOf(instant), SHORT_DATE);
}

export function factsText(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Undefined while the answer is unmarked. */
export function scoreText(score: number | null, outOf: number): string | undefined {
  return score === null ? undefined : t('mocks.scoreShort', { score, outOf });
}

import { PRACTICE_TEST, QUICK_CHECK_QUESTIONS, type TestRequest } from '@study/shared';
import { useTranslation } from 'react-i18next';
import { useAudience, type IconName } from '@/components';
import type { Tone } from '@/theme';

/** A test in one line. A young child hears of stars, and not of a clock. */
export function useTestSummary(kind: TestRequest['kind']): {
  icon: IconName;
  tone: Tone;
  detail: string;
} {
  const { t } = useTranslation();
  const isEarly = useAudience() === 'early';
  if (kind === 'quickCheck') {
    return {
      icon: 'flag',
      tone: 'info',
      detail: t('practice.test.quickCheck.detail', { questions: QUICK_CHECK_QUESTIONS }),
    };
  }
  return isEarly
    ? { icon: 'star', tone: 'warn', detail: t('practice.test.earlyDetail', PRACTICE_TEST) }
    : {
        icon: 'timer',
        tone: 'info',
        detail: t('practice.test.practiceTest.detail', PRACTICE_TEST),
      };
}

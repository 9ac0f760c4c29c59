import { coverageOf, minutesAhead, type Drafts } from '@study/engine';
import type { Sitting } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar, Stack, Text, useAudience } from '@/components';
import { color, space, tone } from '@/theme';
import { useFromClock } from './use-phase';

/** How much of the paper is done, and whether that is enough for the time used. */
export function PaceStrip({ sitting, drafts }: { sitting: Sitting; drafts: Drafts }): ReactNode {
  const { t } = useTranslation();
  const isEarly = useAudience() === 'early';
  const coverage = coverageOf(sitting.paper, drafts);
  const ahead = useFromClock((now) => minutesAhead(coverage, sitting, now));
  const { attemptedMarks, totalMarks } = coverage;
  const attempted = t('mocks.exam.attempted', { attemptedMarks, totalMarks });
  const pace = ahead === 0 ? 'onPace' : ahead > 0 ? 'ahead' : 'behind';
  return (
    <Stack gap="xs">
      <ProgressBar
        label={attempted}
        value={attemptedMarks / totalMarks}
        tone={isEarly ? 'good' : 'info'}
        height={isEarly ? space.gap : space.xs}
      />
      {!isEarly && (
        <Stack row wrap gap="xxs" justify="space-between">
          <Text variant="caption" color={color.muted}>
            {attempted}
          </Text>
          <Text variant="caption" color={ahead < 0 ? tone.warn.text : tone.good.text}>
            {t(`mocks.exam.${pace}`, { minutes: Math.abs(ahead) })}
          </Text>
        </Stack>
      )}
    </Stack>
  );
}

import type { WritingTime } from '@study/engine';
import { MINUTE_MS, SECOND_MS } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '@/components';
import { formatClock } from '@/lib/format';
import { color, radius, space, tone, type Tone } from '@/theme';
import { useFromClock } from './use-phase';

const WARNING_SHARE = 0.1;

function urgencyOf(leftMs: number, { writingStartsAt, deadline }: WritingTime): Tone | null {
  if (leftMs <= MINUTE_MS) return 'bad';
  return leftMs <= (deadline - writingStartsAt) * WARNING_SHARE ? 'warn' : null;
}

export function Countdown({
  time,
  isReading,
}: {
  time: WritingTime;
  isReading: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const end = isReading ? time.writingStartsAt : time.deadline;
  const seconds = useFromClock((now) => Math.max(0, Math.ceil((end - now) / SECOND_MS)));
  const urgency = isReading ? 'info' : urgencyOf(seconds * SECOND_MS, time);
  const { ground, text } = urgency ? tone[urgency] : { ground: color.paper, text: color.ink };
  return (
    <Stack accessible align="center" gap="xxs" style={[styles.clock, { backgroundColor: ground }]}>
      <Text
        variant="button"
        role="timer"
        color={text}
        maxFontSizeMultiplier={1.3}
        style={styles.digits}
      >
        {formatClock(seconds)}
      </Text>
      <Text variant="label" color={text} maxFontSizeMultiplier={1.3}>
        {t(isReading ? 'mocks.exam.toRead' : 'mocks.exam.left')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  clock: { paddingHorizontal: space.gap, paddingVertical: space.xs, borderRadius: radius.small },
  digits: { fontVariant: ['tabular-nums'] },
});

import { MINUTE_MS, SECOND_MS, type Instant } from '@study/shared';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag, useAudience } from '@/components';
import { serverNow } from '@/lib/clock';
import { formatClock } from '@/lib/format';

/** Ends the test at its deadline. A young child is not shown it. */
export function TestClock({
  deadline,
  onTimeUp,
}: {
  deadline: Instant;
  onTimeUp: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [now, setNow] = useState(serverNow);
  const leftMs = Math.max(0, deadline - now);
  const timeUp = useEffectEvent(onTimeUp);
  const isOver = leftMs === 0;

  useEffect(() => {
    if (isOver) return timeUp();
    const timer = setInterval(() => setNow(serverNow()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isOver]);

  const time = formatClock(Math.ceil(leftMs / SECOND_MS));
  if (useAudience() === 'early') return null;
  return (
    <View accessible role="timer" aria-label={`${t('practice.test.timeLeft')} ${time}`}>
      <Tag icon="timer" tone={leftMs > MINUTE_MS ? 'info' : 'bad'} label={time} />
    </View>
  );
}

import { SECOND_MS } from '@study/shared';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components';
import { serverNow } from '@/lib/clock';
import { formatClock } from '@/lib/format';
import { tone } from '@/theme';
import type { Sitting } from './reading-timer';

/** How long this sitting has run. It ticks by itself, so Home is not redrawn each second. */
export function ReadingClock({ sitting }: { sitting: Sitting }): ReactNode {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  const elapsedMs = Math.max(0, Math.min(now, sitting.endsAt) - sitting.startedAt);
  return (
    <Text variant="section" role="timer" color={tone.special.text} style={styles.digits}>
      {formatClock(Math.round(elapsedMs / SECOND_MS))}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });

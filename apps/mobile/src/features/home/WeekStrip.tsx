import { trend } from '@study/engine';
import type { Day, Progress } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Stack, Text } from '@/components';
import { formatDay } from '@/lib/format';
import { color, radius, space } from '@/theme';
import { Star } from './Stars';

/** A star for each of the last seven days with any study. A missed day takes nothing away. */
export function WeekStrip({ progress, today }: { progress: Progress; today: Day }): ReactNode {
  const { t } = useTranslation();
  const days = trend(progress, today, 7).map(({ day, seconds, answers }) => ({
    day,
    studied: seconds >= 60 || answers > 0,
  }));
  const count = days.filter(({ studied }) => studied).length;

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('home.week.title')}: ${t('home.week.studied', { count })}`}
      style={styles.strip}
    >
      {days.map(({ day, studied }) => (
        <Stack
          key={day}
          grow
          gap="xxs"
          align="center"
          style={[styles.day, day === today && styles.today]}
        >
          <Star earned={studied} />
          <Text variant="label" maxFontSizeMultiplier={1.2}>
            {formatDay(day, { weekday: 'short' })}
          </Text>
        </Stack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.tile,
    backgroundColor: color.frost,
  },
  day: { paddingVertical: space.xs, borderRadius: radius.small },
  today: { backgroundColor: color.white },
});

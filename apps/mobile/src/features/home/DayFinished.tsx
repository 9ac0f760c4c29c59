import type { DailyPlan } from '@study/engine';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Mascot, Stack, Text } from '@/components';
import { color, radius, shadow, space } from '@/theme';
import { Stars } from './Stars';

/** A sunset, once all three blocks have had their minutes. */
export function DayFinished({ plan, name }: { plan: DailyPlan; name: string }): ReactNode {
  const { t } = useTranslation();
  const { video, test, read } = plan.blocks;
  const minutes = Math.floor((video.seconds + test.seconds + read.seconds) / 60);
  return (
    // The words sit on the plum end, where white can be read.
    <LinearGradient
      colors={[color.peach, color.plum, color.plumDeep]}
      locations={[0, 0.55, 1]}
      style={styles.sunset}
    >
      <Mascot mood="cheer" size={132} />
      <Stars share={1} />
      <Stack gap="xs">
        <Text variant="title" role="heading" color={color.white} center>
          {t('home.finished.title', { name })}
        </Text>
        <Text color={color.white} center>
          {t('home.finished.message', { minutes })}
        </Text>
      </Stack>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sunset: {
    alignItems: 'center',
    gap: space.sm,
    padding: space.gutter,
    borderRadius: radius.sheet,
    ...shadow.raised,
  },
});

import type { DailyPlan } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, MascotSays, Press, Stack, Text } from '@/components';
import { say } from '@/lib/speech';
import { color, size } from '@/theme';

/** For KG–2, the mascot says what to do next, and says it aloud when tapped. */
export function SpokenPrompt({ plan }: { plan: DailyPlan }): ReactNode {
  const { t } = useTranslation();
  const next = plan.finished ? null : plan.recommendation;
  const title = next?.kind === 'lesson' ? next.lesson.title : (next?.topic.title ?? '');
  const words = next ? t(`home.prompt.${next.kind}`, { title }) : t('home.prompt.finished');

  return (
    <Press aria-label={`${t('home.prompt.listen')}: ${words}`} onPress={() => say([words])}>
      <MascotSays mood="hello">
        <Stack row gap="sm">
          <Text variant="button" style={styles.words}>
            {words}
          </Text>
          <Icon name="speaker" color={color.teal} size={size.iconSlot} />
        </Stack>
      </MascotSays>
    </Press>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });

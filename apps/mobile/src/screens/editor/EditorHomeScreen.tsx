import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Screen, Stack, Text } from '@/components';
import { SignOutButton } from '@/features/accounts/SignOutButton';
import { useSession } from '@/stores/session';
import { color, radius, space } from '@/theme';

const STEPS = ['check', 'publish', 'render'] as const;

export function EditorHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const email = useSession(({ account }) => account?.email);
  return (
    <Screen world="paper" title={t('editor.title')} subtitle={email}>
      <Text color={color.muted}>{t('editor.intro')}</Text>
      {STEPS.map((step, index) => (
        <Card key={step}>
          <Stack gap="xxs">
            <Text variant="heading">{`${index + 1}. ${t(`editor.steps.${step}.title`)}`}</Text>
            <Text color={color.muted}>{t(`editor.steps.${step}.detail`)}</Text>
          </Stack>
          <Text
            selectable
            color={color.white}
            style={styles.command}
          >{`pnpm study library ${step}`}</Text>
        </Card>
      ))}
      <SignOutButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  command: {
    padding: space.gap,
    borderRadius: radius.small,
    overflow: 'hidden',
    backgroundColor: color.night,
  },
});

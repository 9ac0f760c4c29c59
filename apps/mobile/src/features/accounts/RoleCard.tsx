import { LIMITS } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, IconTile, Press, Stack, Text } from '@/components';
import { color, radius, shadow, size, space } from '@/theme';

export type FamilyRole = 'student' | 'parent';

const ART = {
  student: { icon: 'student', tone: 'warn' },
  parent: { icon: 'users', tone: 'special' },
} as const;

interface Props {
  role: FamilyRole;
  isChosen: boolean;
  onPress: () => void;
}

export function RoleCard({ role, isChosen, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Press
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.card, isChosen && styles.chosen]}
    >
      <IconTile {...ART[role]} size={size.tabBar} />
      <Stack grow gap="xxs">
        <Text variant="heading">{t(`accounts.role.${role}`)}</Text>
        <Text color={color.muted}>
          {t(`accounts.role.${role}Detail`, { count: LIMITS.profilesPerParent })}
        </Text>
      </Stack>
      <Icon name="right" color={isChosen ? color.teal : color.hairline} />
    </Press>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.md,
    paddingVertical: space.gutter,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: color.white,
    backgroundColor: color.white,
    ...shadow.card,
  },
  chosen: { borderColor: color.teal },
});

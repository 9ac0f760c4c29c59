import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Mascot, Screen, Stack, Text } from '@/components';
import { SignOutButton } from '@/features/accounts/SignOutButton';
import { ProfileGrid } from '@/features/profiles/ProfileGrid';
import type { FamilyRoutes } from '@/lib/routes';
import { color, space } from '@/theme';

export function ProfilePickerScreen({
  navigation,
}: NativeStackScreenProps<FamilyRoutes, 'Profiles'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen world="plum">
      <Stack justify="center" gap="gutter" style={{ flexGrow: 1, paddingVertical: space.gutter }}>
        <Stack align="center" gap="xs">
          <Mascot mood="hello" size={96} />
          <Text variant="greeting" role="heading" color={color.white} center>
            {t('profiles.picker.title')}
          </Text>
        </Stack>
        <ProfileGrid onAdd={() => navigation.navigate('ProfileSetup')} />
      </Stack>
      <SignOutButton kind="onDark" />
    </Screen>
  );
}

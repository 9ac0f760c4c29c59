import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, Mascot, Screen, Stack, Text } from '@/components';
import { EmailForm } from '@/features/accounts/EmailForm';
import { GoogleButton } from '@/features/accounts/GoogleButton';
import type { SignInRoutes } from '@/lib/routes';
import { space } from '@/theme';

export function WelcomeScreen({
  navigation,
}: NativeStackScreenProps<SignInRoutes, 'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const hero = (
    <Stack align="center" gap="sm" style={{ paddingTop: height / 20, paddingBottom: space.gap }}>
      <Mascot mood="hello" size={height / 4} />
      <Text variant="greeting" role="heading" center>
        {t('accounts.welcome.hello')}
      </Text>
      <Text variant="reading" center>
        {t('accounts.welcome.pitch')}
      </Text>
    </Stack>
  );
  return (
    <Screen hero={hero}>
      <Card style={styles.form}>
        <EmailForm onSent={(email) => navigation.navigate('Code', { email })} />
        <GoogleButton />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { padding: space.lg } });

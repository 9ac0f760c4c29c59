import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { SIGN_IN_CODE_LENGTH } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, MascotSays, Notice, Screen, Text } from '@/components';
import { CodeForm } from '@/features/accounts/CodeForm';
import { ResendCode } from '@/features/accounts/ResendCode';
import { useSignInOptions } from '@/features/accounts/use-sign-in-options';
import type { SignInRoutes } from '@/lib/routes';

export function CodeScreen({ route }: NativeStackScreenProps<SignInRoutes, 'Code'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const isInTerminal = useSignInOptions()?.codeDelivery === 'terminal';
  const hero = (
    <MascotSays>
      <Text>
        {t(isInTerminal ? 'accounts.code.madeFor' : 'accounts.code.sent', {
          count: SIGN_IN_CODE_LENGTH,
        })}
      </Text>
      <Text variant="section">{email}</Text>
    </MascotSays>
  );
  return (
    <Screen title={t('accounts.code.title')} hero={hero}>
      <Card>
        <CodeForm email={email} />
      </Card>
      {isInTerminal && (
        <Notice tone="warn" icon="terminal">
          {t('accounts.code.inTerminal')}
        </Notice>
      )}
      <ResendCode email={email} />
    </Screen>
  );
}

import { SIGN_IN_CODE_LENGTH, signInCodeSchema, verifySignInCode } from '@study/shared';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, TextField } from '@/components';
import { call, messageOf } from '@/lib/api';
import { startSession } from '@/stores/session';
import { font, space, typography } from '@/theme';

export function CodeForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [isIncomplete, setIncomplete] = useState(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: async (code: string) =>
      startSession(await call(verifySignInCode, { body: { email, code } })),
  });

  /** Says whether the text is a whole code. */
  function verify(text: string): boolean {
    const { success, data } = signInCodeSchema.safeParse(text);
    if (success && !isPending) mutate(data);
    return success;
  }

  function type(text: string): void {
    setTyped(text);
    setIncomplete(false);
    if (error) reset();
    verify(text);
  }

  const submit = (): void => setIncomplete(!verify(typed));
  const refusal = error ? messageOf(error) : undefined;
  return (
    <>
      <TextField
        autoFocus
        label={t('accounts.code.label')}
        error={isIncomplete ? t('accounts.code.badCode', { count: SIGN_IN_CODE_LENGTH }) : refusal}
        value={typed}
        onChangeText={type}
        onSubmitEditing={submit}
        inputMode="numeric"
        autoComplete="one-time-code"
        contentStyle={styles.digits}
      />
      <Button label={t('accounts.code.signIn')} busy={isPending} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({
  digits: {
    fontFamily: font.black,
    fontSize: typography.title.fontSize,
    letterSpacing: space.sm,
    textAlign: 'center',
  },
});

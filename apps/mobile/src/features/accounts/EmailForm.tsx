import { zodResolver } from '@hookform/resolvers/zod';
import { requestSignInCode } from '@study/shared';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Failure, TextField } from '@/components';
import { call } from '@/lib/api';

export function EmailForm({ onSent }: { onSent: (email: string) => void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(requestSignInCode.body),
    defaultValues: { email: '' },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (body: { email: string }) => call(requestSignInCode, { body }),
    onSuccess: (_, { email }) => onSent(email),
  });

  function send(): void {
    if (!isPending) void form.handleSubmit((body) => mutate(body))();
  }

  return (
    <>
      <Controller
        control={form.control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('accounts.welcome.email')}
            placeholder={t('accounts.welcome.emailExample')}
            hint={t('accounts.welcome.emailHint')}
            error={fieldState.error && t('accounts.welcome.badEmail')}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={send}
            inputMode="email"
            enterKeyHint="send"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      />
      <Failure error={error} />
      <Button label={t('accounts.welcome.send')} busy={isPending} onPress={send} />
    </>
  );
}

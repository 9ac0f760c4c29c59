import { requestSignInCode, SECOND_MS } from '@study/shared';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Failure, Notice } from '@/components';
import { call } from '@/lib/api';

// Mail takes a moment, and asking again makes the code that is on its way useless.
const WAIT_SECONDS = 30;

export function ResendCode({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(WAIT_SECONDS);
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: () => call(requestSignInCode, { body: { email } }),
    onSuccess: () => setSeconds(WAIT_SECONDS),
  });

  useEffect(() => {
    const timer = setInterval(() => setSeconds((left) => Math.max(0, left - 1)), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <Button
        small
        kind="quiet"
        label={
          seconds > 0 ? t('accounts.code.resendIn', { count: seconds }) : t('accounts.code.resend')
        }
        disabled={seconds > 0}
        busy={isPending}
        onPress={() => mutate()}
      />
      {isSuccess && (
        <Notice tone="good" icon="mail">
          {t('accounts.code.resent')}
        </Notice>
      )}
      <Failure error={error} />
    </>
  );
}

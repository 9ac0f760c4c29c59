import type { AnswerForm } from '@study/shared';
import { useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, Stack, Text } from '@/components';
import { color } from '@/theme';
import { AnswerBox } from './AnswerBox';
import { Keypad } from './Keypad';
import { afterKey } from './keys';
import { useHardwareKeys } from './use-hardware-keys';

interface Props {
  form: AnswerForm;
  value: string;
  onChange: (typed: string) => void;
  isUnreadable?: boolean;
}

export function TypedAnswer({ form, value, onChange, isUnreadable }: Props): ReactNode {
  const { t } = useTranslation();
  // One handler for good, so that the keypad is not redrawn with each digit.
  const latest = useRef({ value, onChange });
  useLayoutEffect(() => {
    latest.current = { value, onChange };
  });
  const onKey = useCallback((input: string): boolean => {
    const typed = afterKey(latest.current.value, input);
    if (typed !== null) latest.current.onChange(typed);
    return typed !== null;
  }, []);
  useHardwareKeys(onKey);

  const rounding = form.decimals !== undefined && t('questions.decimals', { count: form.decimals });
  const instruction = form.lowestTerms ? t('questions.lowestTerms') : rounding;
  return (
    <Stack gap="sm" style={styles.underThumb}>
      {isUnreadable && <Notice tone="warn">{t('questions.unreadable')}</Notice>}
      {instruction && (
        <Text variant="caption" color={color.muted} center>
          {instruction}
        </Text>
      )}
      <AnswerBox label={t('questions.yourAnswer')} typed={value} unit={form.unit} />
      <Keypad onKey={onKey} />
    </Stack>
  );
}

const styles = StyleSheet.create({ underThumb: { marginTop: 'auto' } });

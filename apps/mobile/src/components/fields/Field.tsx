import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, size, space, tone } from '@/theme';
import { Icon, type IconName } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm">
      <Text variant="section">{label}</Text>
      {children}
      {error ? (
        <Text variant="caption" role="alert" aria-live="polite" color={tone.bad.text}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color={color.muted}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

interface BoxProps {
  value: string | undefined;
  placeholder: string;
  icon: IconName;
  isWrong: boolean;
}

/** The face of a field that opens a picker. */
export function PickerBox({ value, placeholder, icon, isWrong }: BoxProps): ReactNode {
  return (
    <View aria-hidden style={[styles.box, isWrong && styles.wrong]}>
      <Text
        variant="reading"
        color={value ? color.ink : color.muted}
        numberOfLines={1}
        style={styles.value}
      >
        {value ?? placeholder}
      </Text>
      <Icon name={icon} color={color.muted} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.button,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.white,
  },
  wrong: { borderWidth: 2, borderColor: tone.bad.text },
  value: { flex: 1 },
});

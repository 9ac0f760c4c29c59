import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { color, radius, size, space, typography } from '@/theme';
import { Field, type FieldProps } from './Field';

type Props = FieldProps &
  Omit<TextInputProps, keyof FieldProps | 'ref' | 'theme'> & { ref?: Ref<NativeTextInput> };

export function TextField({ label, hint, error, style, contentStyle, ...input }: Props): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={!!error}
        placeholderTextColor={color.muted}
        outlineStyle={styles.outline}
        style={[styles.input, style]}
        contentStyle={[input.multiline && styles.multiline, contentStyle]}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: color.white, fontSize: typography.reading.fontSize },
  outline: { borderRadius: radius.input },
  multiline: { minHeight: 2 * size.button, paddingTop: space.md, paddingBottom: space.md },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Picker from 'react-native-picker-select';
import { color, typography } from '@/theme';
import { Field, PickerBox, type FieldProps } from './Field';

interface Props<Value extends string> extends FieldProps {
  options: { value: Value; label: string }[];
  value: Value | undefined;
  placeholder: string;
  onChange: (value: Value) => void;
}

/** The platform's own picker: a wheel on iOS, a list on Android, a `select` in a browser. */
export function SelectField<Value extends string>({
  options,
  value,
  placeholder,
  onChange,
  ...field
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const chosen = options.find((option) => option.value === value);
  const face = (
    <PickerBox
      value={chosen?.label}
      placeholder={placeholder}
      icon="chevronDown"
      isWrong={!!field.error}
    />
  );
  const spoken = {
    accessibilityLabel: field.label,
    accessibilityValue: { text: chosen?.label ?? placeholder },
  };
  return (
    <Field {...field}>
      <View>
        {Platform.OS === 'web' && face}
        <Picker
          items={options}
          value={value ?? ''}
          placeholder={chosen ? {} : { label: placeholder, value: '', color: color.muted }}
          onValueChange={(picked: Value | '') => picked && onChange(picked)}
          doneText={t('common.done')}
          fixAndroidTouchableBug
          pickerProps={{ accessibilityLabel: field.label }}
          touchableWrapperProps={Platform.OS === 'ios' ? spoken : undefined}
          style={Platform.OS === 'web' ? overFace : undefined}
        >
          {face}
        </Picker>
      </View>
    </Field>
  );
}

// In a browser the library ignores its children, so its own `select` lies unseen over the face.
const overFace = StyleSheet.create({
  viewContainer: { position: 'absolute', inset: 0 },
  inputWeb: { height: '100%', opacity: 0, fontSize: typography.reading.fontSize },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DayPickerProps } from './DayPicker';

/** The browser's date input lies unseen over the field's face. */
export function DayPicker({
  label,
  value,
  earliest,
  onChange,
  children,
}: DayPickerProps): ReactNode {
  return (
    <View>
      {children}
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        min={earliest}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          padding: 0,
          border: 0,
          opacity: 0,
        }}
      />
    </View>
  );
}

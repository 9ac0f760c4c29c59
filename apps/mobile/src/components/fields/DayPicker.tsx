import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { Day } from '@study/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { color } from '@/theme';
import { Button } from '../Button';
import { Press } from '../Press';
import { Sheet } from '../Sheet';

export interface DayPickerProps {
  label: string;
  value: Day | null;
  earliest: Day;
  onChange: (day: Day) => void;
  /** What is tapped to open the picker. */
  children: ReactNode;
}

export function DayPicker({
  label,
  value,
  earliest,
  onChange,
  children,
}: DayPickerProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  // A calendar date has no time zone. In UTC it is the same date wherever the phone is.
  const calendar = {
    value: new Date(value ?? earliest),
    minimumDate: new Date(earliest),
    timeZoneName: 'UTC',
    onValueChange: (_: unknown, date: Date) => onChange(date.toISOString().slice(0, 10)),
  };
  return (
    <>
      <Press
        aria-label={label}
        aria-valuetext={value ?? undefined}
        onPress={() =>
          Platform.OS === 'android' ? DateTimePickerAndroid.open(calendar) : setOpen(true)
        }
      >
        {children}
      </Press>
      <Sheet visible={isOpen} title={label} onClose={() => setOpen(false)}>
        <DateTimePicker
          {...calendar}
          display="inline"
          themeVariant="light"
          accentColor={color.teal}
        />
        <Button
          label={t('common.done')}
          onPress={() => {
            onChange(value ?? earliest);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

import type { Day } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '@/lib/format';
import { IconButton } from '../Button';
import { Stack } from '../Stack';
import { DayPicker } from './DayPicker';
import { Field, PickerBox, type FieldProps } from './Field';

interface Props extends FieldProps {
  value: Day | null;
  earliest: Day;
  placeholder: string;
  onChange: (day: Day | null) => void;
}

/** An optional calendar date. */
export function DateField({ value, earliest, placeholder, onChange, ...field }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <Stack row gap="sm">
        <Stack grow>
          <DayPicker label={field.label} value={value} earliest={earliest} onChange={onChange}>
            <PickerBox
              value={value ? formatDay(value) : undefined}
              placeholder={placeholder}
              icon="calendar"
              isWrong={!!field.error}
            />
          </DayPicker>
        </Stack>
        {value ? (
          <IconButton icon="close" label={t('kit.clearDate')} onPress={() => onChange(null)} />
        ) : null}
      </Stack>
    </Field>
  );
}

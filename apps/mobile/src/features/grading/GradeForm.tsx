import { zodResolver } from '@hookform/resolvers/zod';
import { gradeSchema, GRADING, marksSchemaUpTo, type Grade } from '@study/shared';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, DiscardGuard, TextField } from '@/components';

interface Props {
  /** The question's marks. */
  most: number;
  isLast: boolean;
  isSaving: boolean;
  onSave: (grade: Grade) => void;
}

// An empty box must not be read as 0.
const typedNumber = z.string().trim().min(1).transform(Number);

export function GradeForm({ most, isLast, isSaving, onSave }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(gradeSchema.extend({ marks: typedNumber.pipe(marksSchemaUpTo(most)) })),
    defaultValues: { marks: '', comment: '' },
  });
  const submit = (): void => void handleSubmit((grade) => onSave(grade))();

  return (
    <>
      <Controller
        control={control}
        name="marks"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            inputMode="decimal"
            label={t('grading.marksField', { most })}
            error={fieldState.error && t('grading.marksRule', { most })}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="comment"
        render={({ field }) => (
          <TextField
            multiline
            maxLength={GRADING.commentLength}
            label={t('grading.comment')}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      <Button
        label={t(isLast ? 'grading.saveAndFinish' : 'grading.saveAndNext')}
        busy={isSaving}
        onPress={submit}
      />
      <DiscardGuard message={t('grading.unsaved')} isDirty={formState.isDirty} />
    </>
  );
}

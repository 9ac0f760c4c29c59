import { updateProfile, type Day, type Profile } from '@study/shared';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components';
import { call, messageOf } from '@/lib/api';
import { setProfile } from '@/stores/session';

/** Saves as soon as a date is chosen or cleared. */
export function ExamDateField({ profile, today }: { profile: Profile; today: Day }): ReactNode {
  const { t } = useTranslation();
  const save = useMutation({
    // One at a time, so that the last date chosen is the one that stays.
    scope: { id: 'exam-date' },
    mutationFn: (examDate: Day | null) =>
      call(updateProfile, { params: { profileId: profile.id }, body: { examDate } }),
    onSuccess: (saved) => setProfile(saved),
  });

  return (
    <DateField
      label={t('examPlan.date')}
      placeholder={t('examPlan.chooseDate')}
      earliest={today}
      value={save.isPending ? save.variables : profile.examDate}
      error={save.error ? messageOf(save.error) : undefined}
      onChange={(day) => save.mutate(day)}
    />
  );
}

import type { WaitingAnswer } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components';
import { ApiError, messageOf } from '@/lib/api';
import { AnswerSheet } from './AnswerSheet';
import { GradeForm } from './GradeForm';
import type { Marking } from './use-script';

interface Props {
  marking: Marking;
  answer: WaitingAnswer;
}

/** The answer being marked. After a failed save, what was typed stays for another try. */
export function ScriptMarking({ marking, answer }: Props): ReactNode {
  const { t } = useTranslation();
  const { script, save, zeroBlanks } = marking;
  const answers = script.data?.answers ?? [];
  const blanks = answers.filter(({ blank }) => blank).length;
  const error = save.error ?? zeroBlanks.error ?? script.error;
  const { id: questionId, marks } = answer.question;

  function reopen(): void {
    save.reset();
    zeroBlanks.reset();
    void script.refetch();
  }

  return (
    <>
      {blanks > 0 && (
        <Button
          small
          kind="secondary"
          label={t('grading.zeroBlanks', { count: blanks })}
          busy={zeroBlanks.isPending}
          onPress={() => zeroBlanks.mutate()}
        />
      )}
      <AnswerSheet answer={answer} />
      <GradeForm
        key={questionId}
        most={marks}
        isLast={answers.length === 1}
        isSaving={save.isPending}
        onSave={(grade) => save.mutate({ questionId, grade })}
      />
      {error && <Notice tone="bad">{messageOf(error)}</Notice>}
      {error instanceof ApiError && error.code === 'CONFLICT' && (
        <Button small kind="secondary" label={t('grading.reopen')} onPress={reopen} />
      )}
    </>
  );
}

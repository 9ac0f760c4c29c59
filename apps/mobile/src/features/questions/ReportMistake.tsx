import { LIMITS, MISTAKE_REASONS, type SyncItemOf } from '@study/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Notice, Sheet, Stack, TextField } from '@/components';
import { enqueue } from '@/features/sync';
import { useProfile } from '@/stores/session';

type Report = SyncItemOf<'mistakeReport'>;

interface Props extends Pick<Report, 'subject' | 'subjectId'> {
  /** For a night ground, as in the player. */
  onDark?: boolean;
}

/** Goes through the outbox, so it works offline. Give it a `key` if its subject can change. */
export function ReportMistake({ subject, subjectId, onDark }: Props): ReactNode {
  const { t } = useTranslation();
  const profileId = useProfile().id;
  const [stage, setStage] = useState<'closed' | 'open' | 'sent'>('closed');
  const [reason, setReason] = useState<Report['reason']>('wrongAnswer');
  const [comment, setComment] = useState('');

  function send(): void {
    void enqueue(profileId, { kind: 'mistakeReport', subject, subjectId, reason, comment });
    setStage('sent');
  }

  if (stage === 'sent') {
    return (
      <Notice tone="good" icon="check">
        {t('questions.report.thanks')}
      </Notice>
    );
  }
  const title = t('questions.report.title');
  return (
    <>
      <Button
        small
        kind={onDark ? 'onDark' : 'quiet'}
        icon="flag"
        label={title}
        onPress={() => setStage('open')}
      />
      {stage === 'open' && (
        <Sheet visible title={title} onClose={() => setStage('closed')}>
          <Stack role="radiogroup" aria-label={title} gap="sm">
            {MISTAKE_REASONS.map((choice) => (
              <Chip
                key={choice}
                label={t(`questions.report.reasons.${choice}`)}
                selected={choice === reason}
                onPress={() => setReason(choice)}
              />
            ))}
          </Stack>
          <TextField
            multiline
            label={t('questions.report.comment')}
            maxLength={LIMITS.reportCommentLength}
            value={comment}
            onChangeText={setComment}
          />
          <Button label={t('questions.report.send')} onPress={send} />
        </Sheet>
      )}
    </>
  );
}

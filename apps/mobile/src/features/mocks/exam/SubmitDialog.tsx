import { coverageOf, placeQuestions, type Drafts } from '@study/engine';
import { submitSitting, type Sitting } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Notice, Stack, Text, useAudience } from '@/components';
import { useUploads } from '@/features/photos';
import { useVoice } from '@/features/questions';
import { messageOf, UnreachableError } from '@/lib/api';
import { PaletteCounts } from './Palette';
import { PaletteTile } from './PaletteTile';
import { useSittingAction } from './use-sitting-action';

const TILES_SHOWN = 8;

interface Props {
  sitting: Sitting;
  drafts: Drafts;
  onTurn: (questionId: string) => void;
  onClose: () => void;
}

export function SubmitDialog({ sitting, drafts, onTurn, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { paper } = sitting;
  const isEarly = useAudience() === 'early';
  const { mutate, isPending, error } = useSittingAction(submitSitting, sitting);
  const photoIds = Object.values(drafts).flatMap((draft) => draft.photoIds);
  const unsent = useUploads(
    (uploads) => photoIds.filter((id) => uploads[id]?.state === 'unsent').length,
  );
  const { attemptedMarks, totalMarks, owed } = coverageOf(paper, drafts);
  const toRevisit = placeQuestions(paper).filter(
    ({ questionId }) => owed.includes(questionId) || drafts[questionId]?.flagged,
  );
  const spoken = t(owed.length > 0 ? 'mocks.early.someLeft' : 'mocks.early.allDone');
  useVoice(isEarly ? [spoken] : null);

  return (
    <Dialog
      visible
      title={t(isEarly ? 'mocks.early.submit' : 'mocks.submit.title')}
      message={isEarly ? spoken : t('mocks.submit.message', { attemptedMarks, totalMarks })}
      confirm={{
        label: t('mocks.submit.confirm'),
        icon: 'check',
        busy: isPending,
        onPress: mutate,
      }}
      dismissLabel={t('mocks.submit.keepGoing')}
      onDismiss={onClose}
    >
      {!isEarly && <PaletteCounts paper={paper} drafts={drafts} />}
      {toRevisit.length > 0 && (
        <Stack gap="sm">
          <Text variant="section">{t('mocks.submit.revisit', { count: toRevisit.length })}</Text>
          <Stack row wrap gap="sm">
            {toRevisit.slice(0, TILES_SHOWN).map(({ questionId, label }) => (
              <PaletteTile
                key={questionId}
                label={label}
                draft={drafts[questionId]}
                onPress={() => onTurn(questionId)}
              />
            ))}
          </Stack>
        </Stack>
      )}
      {unsent > 0 && (
        <Notice tone="warn">{t('mocks.submit.photosUnsent', { count: unsent })}</Notice>
      )}
      {error && (
        <Notice tone="bad">
          {error instanceof UnreachableError ? t('mocks.submit.offline') : messageOf(error)}
        </Notice>
      )}
    </Dialog>
  );
}

import { markResponse, questionIdsOf, type PlacedQuestion } from '@study/engine';
import { LIMITS, type QuestionPrompt, type RichText, type Sitting } from '@study/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, Stack, Tag, Text, TextField, useAudience } from '@/components';
import { PhotoAttachments } from '@/features/photos';
import { QuestionStem, QuestionView } from '@/features/questions';
import { formatClock } from '@/lib/format';
import { color } from '@/theme';
import { Passages } from '../Passages';
import type { AnswerSheet } from './answer-sheet';
import { ChoiceNotes } from './ChoiceNotes';
import { useFromClock } from './use-phase';

interface AnswerProps {
  sitting: Sitting;
  sheet: AnswerSheet;
  question: QuestionPrompt;
  isReading: boolean;
}

function TimeOnQuestion({ sheet, question }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const seconds = useFromClock((now) => Math.floor(sheet.secondsOn(question.id, now)));
  return (
    <Text variant="caption" color={color.muted}>
      {t('mocks.exam.timeHere', { time: formatClock(seconds) })}
    </Text>
  );
}

function WrittenAnswer({ sitting, sheet, question, isReading }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const { id } = question;
  const { response, photoIds } = sheet.draftOf(id);
  const known = sitting.answers.flatMap(({ photos }) => photos);
  const changePhotos = (change: (ids: string[]) => string[]): void =>
    sheet.change(id, {
      photoIds: change(sheet.draftOf(id).photoIds).slice(0, LIMITS.photosPerAnswer),
    });
  return (
    <>
      <QuestionStem question={question} />
      {!isReading && (
        <>
          <TextField
            multiline
            label={t('mocks.exam.yourAnswer')}
            hint={t('mocks.exam.orPhoto')}
            autoCorrect={false}
            maxLength={LIMITS.writtenAnswerLength}
            value={response}
            onChangeText={(typed) => sheet.change(id, { response: typed }, 'typing')}
          />
          <PhotoAttachments
            photos={photoIds.map(
              (photoId) =>
                known.find((photo) => photo.id === photoId) ?? { id: photoId, url: null },
            )}
            onAdd={(photoId) => changePhotos((ids) => [...ids, photoId])}
            onRemove={(photoId) => changePhotos((ids) => ids.filter((other) => other !== photoId))}
          />
        </>
      )}
    </>
  );
}

function ObjectiveAnswer({ sheet, question }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const isEarly = useAudience() === 'early';
  const { id, type } = question;
  const { response } = sheet.draftOf(id);
  // Half-typed numbers are unreadable too, so only one that was left that way is pointed out.
  const [leftAs] = useState(response);
  const isUnreadable =
    response !== '' &&
    response === leftAs &&
    markResponse({ ...question, answerKey: '0' }, response) === 'unreadable';
  return (
    <>
      <QuestionView
        question={question}
        response={response}
        isUnreadable={isUnreadable}
        onChange={(given) =>
          sheet.change(id, { response: given }, type === 'mcq' ? 'choice' : 'typing')
        }
      />
      {type === 'mcq' && response !== '' && !isEarly && (
        <Button
          small
          kind="quiet"
          label={t('mocks.exam.clear')}
          onPress={() => sheet.change(id, { response: '' })}
        />
      )}
    </>
  );
}

interface Props extends AnswerProps {
  placed: PlacedQuestion<RichText>;
  onTurn: (questionId: string) => void;
}

export function QuestionPage({ placed, onTurn, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const isEarly = useAudience() === 'early';
  const { sitting, sheet, question, isReading } = props;
  const drafts = useStore(sheet.store, (state) => state.drafts);
  const section = sitting.paper.sections[placed.sectionIndex];
  const opensSection = section && questionIdsOf(section)[0] === question.id;
  return (
    <>
      {!isEarly && opensSection && section.instructions !== '' && (
        <Text color={color.muted}>{section.instructions}</Text>
      )}
      {!isEarly && (
        <Stack row justify="space-between">
          <Stack grow gap="xxs">
            <Text variant="heading" role="heading" aria-level={2}>
              {t('mocks.question', { label: placed.label })}
            </Text>
            {!isReading && <TimeOnQuestion {...props} />}
          </Stack>
          <Tag tone="neutral" label={t('mocks.marks', { count: placed.marks })} />
        </Stack>
      )}
      <ChoiceNotes paper={sitting.paper} placed={placed} drafts={drafts} onTurn={onTurn} />
      <Passages placed={placed} />
      {question.type === 'subjective' ? (
        <WrittenAnswer {...props} />
      ) : (
        <ObjectiveAnswer {...props} />
      )}
    </>
  );
}

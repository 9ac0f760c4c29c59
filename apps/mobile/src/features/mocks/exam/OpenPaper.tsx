import { placeQuestions } from '@study/engine';
import { startWriting, type Sitting } from '@study/shared';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Button, IconButton, Notice, Screen, Stack, useAudience } from '@/components';
import { useOutbox } from '@/features/sync';
import { messageOf } from '@/lib/api';
import { useConnection } from '@/lib/connection';
import type { SheetState } from './answer-sheet';
import { Countdown } from './Countdown';
import { PaceStrip } from './PaceStrip';
import { Palette } from './Palette';
import { QuestionPage } from './QuestionPage';
import { SubmitDialog } from './SubmitDialog';
import { useAnswerSheet } from './use-answer-sheet';
import { useSittingAction } from './use-sitting-action';

function SavingNotice(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useConnection() === 'online';
  const isPhoneFull = useOutbox((outbox) => outbox.isPhoneFull);
  if (isOnline) return null;
  if (isPhoneFull) return <Notice tone="bad">{t('mocks.exam.phoneFull')}</Notice>;
  return <Notice icon="check">{t('mocks.exam.carryOn')}</Notice>;
}

function StartWriting({ sitting }: { sitting: Sitting }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useSittingAction(startWriting, sitting);
  return (
    <>
      {error && <Notice tone="bad">{messageOf(error)}</Notice>}
      <Button
        small
        kind="sun"
        icon="pencil"
        label={t('mocks.exam.startWriting')}
        busy={isPending}
        onPress={mutate}
      />
    </>
  );
}

interface Props {
  sitting: Sitting;
  kept: SheetState | undefined;
  isReading: boolean;
}

export function OpenPaper({ sitting, kept, isReading }: Props): ReactNode {
  const { t } = useTranslation();
  const isEarly = useAudience() === 'early';
  const sheet = useAnswerSheet(sitting, kept, !isReading);
  const { currentId, drafts } = useStore(sheet.store);
  const [overlay, setOverlay] = useState<'palette' | 'submit' | null>(null);
  const scroller = useRef<ScrollView>(null);
  const placed = useMemo(() => placeQuestions(sitting.paper), [sitting.paper]);
  const at = placed.findIndex(({ questionId }) => questionId === currentId);
  const [previous, current, next] = [placed[at - 1], placed[at], placed[at + 1]];
  const question = sitting.questions.find(({ id }) => id === currentId);
  if (!current || !question) return null;

  const { flagged } = sheet.draftOf(currentId);
  const close = (): void => setOverlay(null);
  function turnTo(questionId: string | undefined): void {
    if (questionId) sheet.turnTo(questionId);
    scroller.current?.scrollTo({ y: 0, animated: false });
    close();
  }
  function review(): void {
    sheet.saveTime();
    setOverlay('submit');
  }

  return (
    <Screen
      world="exam"
      backIcon="close"
      subtitle={sitting.paper.sections[current.sectionIndex]?.title}
      scrollRef={scroller}
      actions={
        <>
          {!isEarly && <Countdown time={sitting} isReading={isReading} />}
          <IconButton
            icon="grid"
            label={t('mocks.palette.title')}
            onPress={() => setOverlay('palette')}
          />
        </>
      }
      footer={
        <>
          {isReading && <StartWriting sitting={sitting} />}
          <Stack row gap="sm">
            <IconButton
              icon="chevronLeft"
              label={t('mocks.exam.previous')}
              disabled={!previous}
              onPress={() => turnTo(previous?.questionId)}
            />
            {!isEarly && !isReading && (
              <Button
                small
                icon="flag"
                kind={flagged ? 'sun' : 'secondary'}
                label={t(flagged ? 'mocks.exam.marked' : 'mocks.exam.mark')}
                onPress={() => sheet.change(currentId, { flagged: !flagged })}
              />
            )}
            <Button
              small
              icon={isEarly ? (next ? 'next' : 'check') : undefined}
              label={t(next ? 'mocks.exam.next' : 'mocks.exam.finish')}
              disabled={!next && isReading}
              style={styles.grow}
              onPress={next ? () => turnTo(next.questionId) : review}
            />
          </Stack>
        </>
      }
    >
      {isReading ? (
        <Notice icon="book">{t('mocks.exam.reading')}</Notice>
      ) : (
        <PaceStrip sitting={sitting} drafts={drafts} />
      )}
      <SavingNotice />
      <QuestionPage
        key={currentId}
        sitting={sitting}
        sheet={sheet}
        placed={current}
        question={question}
        isReading={isReading}
        onTurn={turnTo}
      />
      {overlay === 'palette' && (
        <Palette
          paper={sitting.paper}
          drafts={drafts}
          currentId={currentId}
          onTurn={turnTo}
          onFinish={isReading ? undefined : review}
          onClose={close}
        />
      )}
      {overlay === 'submit' && (
        <SubmitDialog sitting={sitting} drafts={drafts} onTurn={turnTo} onClose={close} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });

import { markResponse, type Picked } from '@study/engine';
import type { Question } from '@study/shared';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  useWindowDimensions,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore, useStore, type StoreApi } from 'zustand';
import { Screen, Stack, Tag, useAudience } from '@/components';
import { Explanation, QuestionView, ReportMistake } from '@/features/questions';
import { Stars } from '../Stars';
import { AnswerBar } from './AnswerBar';
import { CoachCard } from './CoachCard';
import { FeedbackBar } from './FeedbackBar';
import { HintCard } from './HintCard';
import { ReasonLine } from './ReasonLine';
import { ROUND, type Outcome, type Run } from './run';

interface Work {
  turn: number;
  response: string;
  hinted?: boolean;
  isUnreadable?: boolean;
  outcome?: Outcome;
}

interface Props {
  title: string;
  run: Run;
  turn: number;
  picked: Picked<Question>;
  onNext: (chosen?: Picked<Question>) => void;
}

function feel(correct: boolean): void {
  if (Platform.OS === 'web') return;
  const { Success, Warning } = NotificationFeedbackType;
  notificationAsync(correct ? Success : Warning).catch(() => undefined);
}

function afterPaint(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}

type MarkedProps = ComponentProps<typeof QuestionView> & {
  checkedTurn: StoreApi<number | null>;
  turn: number;
};

/** Shows the mark without redrawing the screen around it, which follows with the explanation. */
function MarkedAtOnce({ checkedTurn, turn, answerKey, ...view }: MarkedProps): ReactNode {
  return (
    <QuestionView {...view} answerKey={useStore(checkedTurn) === turn ? answerKey : undefined} />
  );
}

export function PracticeQuestion({ title, run, turn, picked, onNext }: Props): ReactNode {
  const { t } = useTranslation();
  const isEarly = useAudience() === 'early';
  const animated = !useReducedMotion();
  const { height } = useWindowDimensions();
  const scroll = useRef<ScrollView>(null);
  const [checkedTurn] = useState(() => createStore<number | null>(() => null));
  const [saved, setWork] = useState<Work>();
  const work: Work = saved?.turn === turn ? saved : { turn, response: '' };
  const { response, hinted = false, isUnreadable, outcome } = work;
  const { question } = picked;

  useEffect(() => scroll.current?.scrollTo({ y: 0, animated: false }), [turn]);
  // While the child reads the feedback. A failure leaves the run on the packs that it has.
  useEffect(() => {
    if (outcome) run.stock().catch(() => undefined);
  }, [outcome, run]);

  function amend(changes: Partial<Work>): void {
    if (checkedTurn.getState() !== turn) setWork({ ...work, ...changes });
  }

  function check(): void {
    if (response === '' || checkedTurn.getState() === turn) return;
    const verdict = markResponse(question, response);
    if (verdict === 'unreadable') return amend({ isUnreadable: true });
    feel(verdict === 'correct');
    checkedTurn.setState(turn);
    afterPaint(() =>
      setWork({ ...work, outcome: run.answer(question, response, verdict === 'correct', hinted) }),
    );
  }

  /** Scrolls only as far as it must, so that the question stays in view where it can. */
  function showTeaching({ nativeEvent }: LayoutChangeEvent): void {
    if (!outcome?.moment && (outcome?.correct || isEarly)) return;
    scroll.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - height / 2), animated });
  }

  const count = run.results.length;
  const roundStart = ROUND * Math.floor((outcome ? count - 1 : count) / ROUND);
  const rightSince = (start: number): number => run.results.slice(start).filter(Boolean).length;
  const tally = (
    <Tag
      tone="good"
      icon="check"
      label={t('practice.result.score', { right: rightSince(0), count })}
    />
  );
  return (
    <Screen
      title={title}
      backIcon="close"
      scrollRef={scroll}
      actions={!isEarly && run.results.includes(true) && tally}
      hero={
        isEarly ? (
          <Stars count={rightSince(roundStart)} total={ROUND} />
        ) : (
          <ReasonLine picked={picked} />
        )
      }
      footer={
        outcome ? (
          <FeedbackBar {...{ question, response, outcome, turn, hinted, onNext }} />
        ) : (
          <AnswerBar
            onHint={question.hint.length > 0 && !hinted ? () => amend({ hinted: true }) : undefined}
            onSkip={() => onNext()}
            onCheck={response === '' ? undefined : check}
          />
        )
      }
    >
      <MarkedAtOnce
        checkedTurn={checkedTurn}
        turn={turn}
        key={turn}
        question={question}
        response={response}
        onChange={(changed) => amend({ response: changed, isUnreadable: false })}
        onSubmit={outcome ? () => onNext() : check}
        isUnreadable={isUnreadable}
        answerKey={question.answerKey}
      >
        {hinted && !outcome && <HintCard question={question} />}
      </MarkedAtOnce>
      {outcome && (
        <Stack onLayout={showTeaching}>
          {outcome.moment && <CoachCard moment={outcome.moment} run={run} question={question} />}
          <Explanation question={question} response={response} />
          <ReportMistake subject="question" subjectId={question.id} />
        </Stack>
      )}
    </Screen>
  );
}

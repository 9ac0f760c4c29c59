import { useIsFocused } from '@react-navigation/native';
import { markResponse } from '@study/engine';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import {
  Button,
  Dialog,
  IconButton,
  Notice,
  ProgressBar,
  Screen,
  Stack,
  useAudience,
} from '@/components';
import { QuestionView } from '@/features/questions';
import { useStudyTime } from '@/features/study';
import { useProfile } from '@/stores/session';
import { deadlineOf, saveTest, type SavedTest } from './saved-test';
import { TestClock } from './TestClock';

interface Props {
  opened: SavedTest;
  /** Called once. */
  onFinish: (test: SavedTest) => void;
}

export function TestQuestions({ opened, onFinish }: Props): ReactNode {
  const { t } = useTranslation();
  const profileId = useProfile().id;
  const isEarly = useAudience() === 'early';
  const [test, setTest] = useState(opened);
  const [query, setQuery] = useState<'unreadable' | 'blanks' | null>(null);
  const [isUnsaved, setUnsaved] = useState(false);
  const scroll = useRef<ScrollView>(null);
  const countedTo = useRef(0);
  const isFinished = useRef(false);
  const { items, position } = test;
  useStudyTime('test', useIsFocused());

  useEffect(() => {
    if (!isFinished.current) saveTest(profileId, test).catch(() => setUnsaved(true));
  }, [profileId, test]);
  useEffect(() => {
    countedTo.current = performance.now();
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [position]);

  const current = items[position];
  if (!current) return null;
  const { question, response } = current;

  /** The test with this response, and the time since the last change, put to the open question. */
  const updated = (changed = response): SavedTest => {
    const now = performance.now();
    const item = {
      question,
      response: changed,
      spentMs: current.spentMs + now - countedTo.current,
    };
    countedTo.current = now;
    return { ...test, items: items.map((other) => (other === current ? item : other)) };
  };

  function show(next: SavedTest): void {
    setQuery(null);
    setTest(next);
  }

  function finish(): void {
    if (!isFinished.current) onFinish(updated());
    isFinished.current = true;
  }

  const isLast = position === items.length - 1;
  const blanks = items.filter(
    (item) => markResponse(item.question, item.response) === 'unreadable',
  );
  const goOn = (): void => {
    if (response !== '' && blanks.includes(current)) setQuery('unreadable');
    else if (!isLast) show({ ...updated(), position: position + 1 });
    else if (blanks.length > 0 && !isEarly && test.request.kind === 'practiceTest')
      setQuery('blanks');
    else finish();
  };

  const deadline = deadlineOf(test);
  const title = t('practice.test.position', { number: position + 1, total: items.length });
  const onward = response === '' ? 'practice.skip' : 'practice.next';
  return (
    <Screen
      title={title}
      backIcon="close"
      scrollRef={scroll}
      actions={Number.isFinite(deadline) && <TestClock deadline={deadline} onTimeUp={finish} />}
      hero={<ProgressBar label={title} value={(position + 1) / items.length} tone="warn" />}
      footer={
        <Stack row gap="sm">
          <IconButton
            icon="chevronLeft"
            label={t('practice.test.previous')}
            disabled={position === 0}
            onPress={() => show({ ...updated(), position: position - 1 })}
          />
          <Stack grow>
            <Button
              kind={response === '' && !isLast ? 'secondary' : 'primary'}
              icon={isEarly ? 'next' : undefined}
              label={t(isLast ? 'practice.test.finish' : onward)}
              onPress={goOn}
            />
          </Stack>
        </Stack>
      }
    >
      {isUnsaved && <Notice tone="bad">{t('practice.test.notSaved')}</Notice>}
      <QuestionView
        key={position}
        question={question}
        response={response}
        onChange={(changed) => show(updated(changed))}
        onSubmit={goOn}
        isUnreadable={query === 'unreadable'}
      />
      <Dialog
        visible={query === 'blanks'}
        title={t('practice.test.unanswered', { count: blanks.length })}
        confirm={{ label: t('practice.test.finishAnyway'), onPress: finish }}
        dismissLabel={t('practice.test.goToBlank')}
        onDismiss={() =>
          show({ ...updated(), position: items.findIndex((item) => blanks.includes(item)) })
        }
      />
    </Screen>
  );
}

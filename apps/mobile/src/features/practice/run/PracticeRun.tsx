import { useIsFocused } from '@react-navigation/native';
import type { Picked, PracticeFocus } from '@study/engine';
import type { Question } from '@study/shared';
import { useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Screen, useAudience } from '@/components';
import { useCourse, useStudyTime } from '@/features/study';
import { useStudentNavigation } from '@/lib/routes';
import { PracticeQuestion } from './PracticeQuestion';
import { Run } from './run';

/** Endless practice. Give it a `key` that changes with its focus. */
export function PracticeRun({ focus }: { focus: PracticeFocus }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const isEarly = useAudience() === 'early';
  const course = useCourse();
  const [run] = useState(() => new Run(course, focus));
  const opening = useQuery({
    queryKey: ['practice run', useId()],
    queryFn: () => run.stock().then(() => ({ turn: 0, picked: run.ask() })),
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
  const [later, setLater] = useState<{ turn: number; picked: Picked<Question> | undefined }>();
  const { turn = 0, picked } = later ?? opening.data ?? {};
  useStudyTime('test', useIsFocused() && !!picked);

  const titles = {
    adaptive: t(isEarly ? 'practice.adaptiveEarly' : 'practice.adaptive'),
    notebook: t('practice.notebook.title'),
    topic: focus.kind === 'topic' ? course.index.topics.get(focus.topicId)?.topic.title : undefined,
  };
  const title = titles[focus.kind] ?? t('practice.practise');
  if (picked) {
    const moveOn = (chosen?: Picked<Question>): void =>
      setLater({ turn: turn + 1, picked: run.ask(chosen) });
    return <PracticeQuestion title={title} run={run} turn={turn} picked={picked} onNext={moveOn} />;
  }

  const action = { label: t('common.done'), onPress: () => navigation.goBack() };
  return (
    <Screen title={title} backIcon="close">
      <Loaded query={opening}>
        {() =>
          focus.kind === 'notebook' ? (
            <EmptyState
              mood="cheer"
              title={t('practice.notebook.done')}
              message={t('practice.notebook.doneDetail')}
              action={action}
            />
          ) : (
            <EmptyState
              title={t('practice.noQuestions')}
              message={t('practice.noQuestionsDetail')}
              action={action}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

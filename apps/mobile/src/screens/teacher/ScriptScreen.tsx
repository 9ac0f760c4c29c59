import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { EmptyState, Loaded, Screen } from '@/components';
import { ScriptMarking, useScript } from '@/features/grading';
import type { TeacherScreenProps } from '@/lib/routes';

export function ScriptScreen({ route, navigation }: TeacherScreenProps<'Script'>): ReactNode {
  const { t } = useTranslation();
  const marking = useScript(route.params.attemptId);
  const script = marking.script.data;
  // Blanks come last, where one button settles them all.
  const answer = script?.answers.find(({ blank }) => !blank) ?? script?.answers[0];

  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [answer?.question.id]);

  return (
    <Screen
      world="paper"
      title={script?.title ?? t('grading.title')}
      subtitle={answer && t('grading.waiting', { count: script?.answers.length })}
      scrollRef={scroller}
    >
      <Loaded query={marking.script}>
        {() =>
          answer ? (
            <ScriptMarking marking={marking} answer={answer} />
          ) : (
            <EmptyState
              mood="cheer"
              title={t('grading.finished')}
              action={{ label: t('grading.backToQueue'), onPress: () => navigation.goBack() }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

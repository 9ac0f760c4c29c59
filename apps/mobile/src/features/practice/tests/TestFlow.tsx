import type { TestRequest } from '@study/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '@/components';
import { useCourse } from '@/features/study';
import { beginTest } from './begin-test';
import { handIn, testToResume, type SavedTest } from './saved-test';
import { TestIntro } from './TestIntro';
import { TestQuestions } from './TestQuestions';
import { TestResultView } from './TestResultView';

/** A practice test or a quick check, from its start to its result. Give it a `key` by its request. */
export function TestFlow({ request }: { request: TestRequest }): ReactNode {
  const { t } = useTranslation();
  const course = useCourse();
  const profileId = course.profile.id;
  const resuming = useQuery({
    queryKey: ['test to resume', useId()],
    queryFn: () => testToResume(profileId, request),
    staleTime: 'static',
    gcTime: 0,
  });
  const beginning = useMutation({ mutationFn: () => beginTest(course, request) });
  const finishing = useMutation({ mutationFn: (test: SavedTest) => handIn(profileId, test) });

  const test = beginning.data ?? resuming.data;
  if (finishing.data) return <TestResultView result={finishing.data} />;
  if (test) return <TestQuestions opened={test} onFinish={finishing.mutate} />;
  if (test === null) {
    return (
      <TestIntro
        request={request}
        isStarting={beginning.isPending}
        error={beginning.error}
        onStart={() => beginning.mutate()}
      />
    );
  }
  return (
    <Screen title={t(`practice.test.${request.kind}.title`)}>
      <Loaded query={resuming}>{() => null}</Loaded>
    </Screen>
  );
}

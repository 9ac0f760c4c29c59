import { topicAfter, unwatchedLesson, weakPrerequisite } from '@study/engine';
import type { Question } from '@study/shared';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconTile, Stack, Text } from '@/components';
import { useCourse } from '@/features/study';
import { useStudentNavigation } from '@/lib/routes';
import { size } from '@/theme';
import type { Outcome, Run } from './run';

const LOOKS = {
  secure: { tone: 'good', icon: 'trophy' },
  stuck: { tone: 'special', icon: 'sprout' },
  round: { tone: 'info', icon: 'star' },
} as const;

type Offer = ComponentProps<typeof Button>;

interface Props {
  moment: NonNullable<Outcome['moment']>;
  run: Run;
  question: Question;
}

/** What the tutor stops to say and offer. The child can always just go on. */
export function CoachCard({ moment, run, question: { topicId, scene } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const { index } = useCourse();
  const topic = index.topics.get(topicId)?.topic;
  const learner = run.learner();

  function waysBack(): Offer[] {
    const lessonId = topic?.lessons[0]?.id;
    const video = scene && index.lessons.has(scene.lessonId) ? scene : lessonId && { lessonId };
    const explained: Offer = video
      ? {
          icon: 'play',
          label: t('practice.stuck.watch'),
          onPress: () => navigation.push('Player', video),
        }
      : {
          icon: 'notes',
          label: t('practice.stuck.notes'),
          onPress: () => navigation.push('Topic', { topicId, tab: 'notes' }),
        };
    const earlier = weakPrerequisite(learner, topicId)?.topic;
    if (!earlier) return [explained];
    const label = t('practice.stuck.prerequisite', { topic: earlier.title });
    return [
      explained,
      {
        icon: 'pencil',
        label,
        onPress: () => navigation.push('Practice', { topicId: earlier.id }),
      },
    ];
  }

  // A run across topics moves on by itself.
  function waysOn(): Offer[] {
    const next = run.focus.kind === 'topic' ? topicAfter(learner, topicId)?.topic : undefined;
    if (!next) return [];
    const lesson = unwatchedLesson(next, learner.progress);
    const onPress = (): void =>
      lesson
        ? navigation.replace('Player', { lessonId: lesson.id })
        : navigation.replace('Practice', { topicId: next.id });
    return [
      {
        icon: lesson ? 'play' : 'pencil',
        label: t('practice.secure.moveOn', { topic: next.title }),
        onPress,
      },
    ];
  }

  const waysOut = (): Offer[] => [
    { icon: 'home', label: t('practice.round.stop'), onPress: () => navigation.popTo('Tabs') },
  ];
  const offers = { stuck: waysBack, secure: waysOn, round: waysOut }[moment]();
  return (
    <Card tone={LOOKS[moment].tone}>
      <Stack row>
        <IconTile icon={LOOKS[moment].icon} tone="warn" size={size.buttonSmall} />
        <Stack grow gap="xxs">
          <Text variant="button" role="heading" aria-level={2}>
            {t(`practice.${moment}.title`, {
              topic: topic?.title ?? '',
              count: run.results.length,
            })}
          </Text>
          <Text variant="caption">{t(`practice.${moment}.message`)}</Text>
        </Stack>
      </Stack>
      {offers.map((offer) => (
        <Button key={offer.label} small kind="secondary" {...offer} />
      ))}
    </Card>
  );
}

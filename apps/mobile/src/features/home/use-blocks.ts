import type { BlockProgress, DailyPlan } from '@study/engine';
import { STUDY_BLOCKS, type Profile, type StudyBlock } from '@study/shared';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadingTimer, type ReadingClock } from '@/features/reading';
import { useStudentNavigation } from '@/lib/routes';

export interface Block extends BlockProgress {
  kind: StudyBlock;
  /** The lesson, topic or textbook chapter. */
  item: string;
  /** Such as "5 of 20 min". */
  minutes: string;
  share: number;
  /** Absent when the class has nothing for this block yet. */
  open?: () => void;
  /** Set on the reading block while its timer runs. */
  sitting?: ComponentProps<typeof ReadingClock>['sitting'];
}

/** Today's three blocks, with their words and what a tap does. */
export function useBlocks({ video, test, read, blocks }: DailyPlan, profile: Profile): Block[] {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const timer = useReadingTimer(profile);
  const book = read.subject.textbook ?? t('home.today.yourBook', { subject: read.subject.title });

  const items: Record<StudyBlock, Pick<Block, 'item' | 'open' | 'sitting'>> = {
    video: video
      ? {
          item: video.lesson.title,
          open: () => navigation.navigate('Player', { lessonId: video.lesson.id }),
        }
      : { item: t('home.today.noLessons') },
    test: test
      ? {
          item: test.topic.title,
          open: () => navigation.navigate('PracticeTest', { topicId: test.topic.id }),
        }
      : { item: t('home.today.noQuestions') },
    read: {
      item: t('home.today.book', { chapter: read.chapter.title, book }),
      open: timer.toggle,
      sitting: timer.sitting,
    },
  };

  return STUDY_BLOCKS.map((kind) => {
    const { seconds, goalMinutes: goal } = blocks[kind];
    const minutes = t('home.today.minutes', { spent: Math.floor(seconds / 60), goal });
    return { kind, minutes, share: seconds / (goal * 60), ...blocks[kind], ...items[kind] };
  });
}

import { biggestGain, preparedness, trend, weakestTopics } from '@study/engine';
import { HISTORY_DAYS, type Profile, type Progress, type Subject } from '@study/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Section, SegmentedTabs, Text } from '@/components';
import { useToday } from '@/lib/use-today';
import { color } from '@/theme';
import { AccuracyTrend } from './AccuracyTrend';
import { BiggestGain, Headline } from './Headline';
import { SubjectMastery } from './SubjectMastery';
import { TimeTrend } from './TimeTrend';
import { WeakestTopics } from './WeakestTopics';

const SPANS = { week: 7, month: HISTORY_DAYS };

interface Props {
  profile: Profile;
  subjects: Subject[];
  progress: Progress;
  /** This is the child who is studying, so links may lead to lessons and practice. */
  canStudy: boolean;
}

function Trends({ profile, progress }: Pick<Props, 'profile' | 'progress'>): ReactNode {
  const { t } = useTranslation();
  const [span, setSpan] = useState<keyof typeof SPANS>('week');
  const history = trend(progress, useToday(), HISTORY_DAYS);
  const days = history.slice(-SPANS[span]);
  const tabs = (['week', 'month'] as const).map((key) => ({
    key,
    label: t('analytics.trends.days', { count: SPANS[key] }),
  }));

  return (
    <Section title={t('analytics.trends.title')}>
      <SegmentedTabs tabs={tabs} selected={span} onSelect={setSpan} />
      <AccuracyTrend days={days} before={history.slice(-2 * days.length, -days.length)} />
      <TimeTrend
        days={days}
        goal={profile.planVideoMin + profile.planTestMin + profile.planReadMin}
      />
    </Section>
  );
}

/** One child's analytics: the headline, what to do about it, and then the detail. */
export function Report({ profile, subjects, progress, canStudy }: Props): ReactNode {
  const { t } = useTranslation();
  if (subjects.length === 0) return <EmptyState title={t('common.comingSoon')} />;

  const readiness = preparedness(subjects, progress);
  const gain = readiness.score === null ? null : biggestGain(subjects, progress);
  return (
    <>
      <Headline readiness={readiness} />
      {gain && <BiggestGain gain={gain} canStudy={canStudy} />}
      <WeakestTopics topics={weakestTopics(subjects, progress)} canStudy={canStudy} />
      <Section title={t('analytics.mastery.title')}>
        {readiness.subjects.map((score) => (
          <SubjectMastery key={score.subject.id} score={score} progress={progress} />
        ))}
        <Text variant="caption" color={color.muted}>
          {t('analytics.mastery.explain')}
        </Text>
      </Section>
      <Trends profile={profile} progress={progress} />
    </>
  );
}

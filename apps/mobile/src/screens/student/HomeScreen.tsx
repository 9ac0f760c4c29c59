import { dailyPlan } from '@study/engine';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Section, useAudience } from '@/components';
import { ExamSummary } from '@/features/exam-plan';
import {
  DayFinished,
  GaugeCard,
  NextUp,
  PracticeTiles,
  RepairCard,
  SpokenPrompt,
  TodayPlan,
  WeekStrip,
} from '@/features/home';
import { ProfileButton } from '@/features/profiles/ProfileButton';
import { useStudy } from '@/features/study';
import { formatDay } from '@/lib/format';
import { useToday } from '@/lib/use-today';

/** A longer name would be cut short in the greeting's large type. */
const GREETED_NAME_LENGTH = 11;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const study = useStudy();
  const { profile, subjects, progress } = study;
  const today = useToday();
  const isEarly = useAudience() === 'early';
  const plan = useMemo(
    () => dailyPlan(profile, subjects, progress, today),
    [profile, subjects, progress, today],
  );

  const [name = profile.name] = profile.name.split(' ');
  const date = formatDay(today, { weekday: 'long', day: 'numeric', month: 'long' });
  const fits = name.length <= GREETED_NAME_LENGTH;
  const header = {
    title: fits ? t('home.greeting', { name }) : t('home.hello'),
    subtitle: fits ? date : `${name}\n${date}`,
    actions: <ProfileButton />,
  };

  if (!plan) {
    return (
      <Screen {...header}>
        <EmptyState title={t('home.empty.title')} message={t('home.empty.message')} />
      </Screen>
    );
  }

  const [repair] = plan.repairs;
  const next = plan.recommendation && <NextUp next={plan.recommendation} progress={progress} />;
  const hero = isEarly ? (
    <SpokenPrompt plan={plan} />
  ) : (
    <WeekStrip progress={progress} today={today} />
  );
  return (
    <Screen {...header} hero={hero}>
      {plan.finished ? <DayFinished plan={plan} name={name} /> : next}
      <TodayPlan plan={plan} profile={profile} />
      <GaugeCard study={study} />
      {repair && <RepairCard repair={repair} />}
      {(!isEarly || plan.exam) && (
        <ExamSummary plan={plan.exam} examDate={profile.examDate} today={today} />
      )}
      {plan.finished && next && <Section title={t('home.next.extra')}>{next}</Section>}
      {plan.test && <PracticeTiles study={study} />}
    </Screen>
  );
}

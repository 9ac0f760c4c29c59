import type { PlanDay } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Tag } from '@/components';
import { useStudentNavigation } from '@/lib/routes';

interface Props {
  entry: PlanDay;
  /** Show no more topics than this. */
  limit?: number;
  /** A last row. */
  children?: ReactNode;
}

/** One day of the exam plan. Each row opens its work. */
export function DayRows({ entry, limit, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const done = <Tag label={t('examPlan.done')} tone="good" icon="check" />;

  if (entry.kind === 'mock') {
    return (
      <RowGroup>
        <Row
          icon="exam"
          tone="special"
          title={t('examPlan.mock')}
          detail={t('examPlan.mockDetail', { subject: entry.subject.title })}
          trailing={entry.sat ? done : undefined}
          onPress={() => navigation.navigate('Tabs', { screen: 'Mocks' }, { pop: true })}
        />
        {children}
      </RowGroup>
    );
  }

  const isNew = entry.kind === 'learn';
  return (
    <RowGroup>
      {entry.topics.length === 0 && <Row icon="leaf" tone="good" title={t('examPlan.free')} />}
      {entry.topics.slice(0, limit).map(({ subject, topic, covered }) => (
        <Row
          key={topic.id}
          icon={isNew ? 'video' : 'refresh'}
          tone={isNew ? 'info' : 'warn'}
          title={topic.title}
          detail={t(`examPlan.${entry.kind}`, { subject: subject.title })}
          trailing={isNew && covered ? done : undefined}
          onPress={() =>
            navigation.navigate('Topic', { topicId: topic.id, tab: isNew ? 'videos' : 'notes' })
          }
        />
      ))}
      {children}
    </RowGroup>
  );
}

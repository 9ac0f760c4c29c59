import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Section } from '@/components';
import { useCourse } from '@/features/study';
import { formatClock } from '@/lib/format';
import { factsText, scoreText } from '../words';
import type { Report, ReportLine, Standing } from './report';

const LOOKS = {
  full: { icon: 'check', tone: 'good' },
  part: { icon: 'check', tone: 'warn' },
  none: { icon: 'close', tone: 'bad' },
  blank: { icon: 'skip', tone: 'bad' },
  waiting: { icon: 'hourglass', tone: 'info' },
  extra: { icon: 'plus', tone: 'neutral' },
  notChosen: { icon: 'skip', tone: 'neutral' },
} as const satisfies Record<Standing, unknown>;

export function AnswerRow({
  line,
  onPress,
}: {
  line: ReportLine;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { placed, answer, standing } = line;
  const topic = useCourse().index.topics.get(answer.topicId)?.topic.title;
  return (
    <Row
      {...LOOKS[standing]}
      title={t('mocks.question', { label: placed.label })}
      detail={factsText(
        t(`mocks.standing.${standing}`),
        answer.timeSpentSec > 0 && formatClock(answer.timeSpentSec),
        !onPress && topic,
      )}
      value={standing === 'notChosen' ? undefined : scoreText(answer.awarded, placed.marks)}
      onPress={onPress}
    />
  );
}

interface Props {
  report: Report;
  onOpen: (questionId: string) => void;
}

export function AnswerList({ report: { lines, results }, onOpen }: Props): ReactNode {
  return results.paper.sections.map(({ title }, index) => (
    <Section key={index} title={title}>
      <RowGroup>
        {[...lines.values()]
          .filter(({ placed }) => placed.sectionIndex === index)
          .map((line) => (
            <AnswerRow
              key={line.question.id}
              line={line}
              onPress={() => onOpen(line.question.id)}
            />
          ))}
      </RowGroup>
    </Section>
  ));
}

import type { TestRequest } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MascotSays, Notice, Row, RowGroup, Screen, useAudience } from '@/components';
import { useVoice } from '@/features/questions';
import { useCourse } from '@/features/study';
import { messageOf } from '@/lib/api';
import { useTestSummary } from './use-test-summary';

interface Props {
  request: TestRequest;
  isStarting: boolean;
  error: Error | null;
  onStart: () => void;
}

export function TestIntro({
  request: { kind, refId },
  isStarting,
  error,
  onStart,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isEarly = useAudience() === 'early';
  const { topics, subjects } = useCourse().index;
  const { detail, ...look } = useTestSummary(kind);
  const about = refId ? (topics.get(refId)?.topic ?? subjects.get(refId)) : undefined;
  const greeting = t(isEarly ? 'practice.test.earlyIntro' : `practice.test.${kind}.intro`);
  useVoice(isEarly ? [greeting] : null);
  return (
    <Screen
      title={t(`practice.test.${kind}.title`)}
      subtitle={about?.title}
      hero={<MascotSays mood="hello">{greeting}</MascotSays>}
      footer={
        <Button icon="next" label={t('practice.test.start')} busy={isStarting} onPress={onStart} />
      }
    >
      {error && <Notice tone="bad">{messageOf(error)}</Notice>}
      <RowGroup>
        <Row {...look} title={detail} />
        <Row icon="skip" tone="special" title={t('practice.test.anyOrder')} />
        <Row icon="check" tone="good" title={t('practice.test.kept')} />
      </RowGroup>
    </Screen>
  );
}

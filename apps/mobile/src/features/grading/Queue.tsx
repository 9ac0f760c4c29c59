import { dayOf, getGradingQueue, MINUTE_MS } from '@study/shared';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Loaded, Row, RowGroup, Section } from '@/components';
import { schoolOf } from '@/features/profiles/school';
import { call } from '@/lib/api';
import { formatDay } from '@/lib/format';
import { QUEUE_KEY } from './use-script';

export function Queue({ onOpen }: { onOpen: (attemptId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const queue = useQuery({
    queryKey: QUEUE_KEY,
    queryFn: () => call(getGradingQueue),
    refetchInterval: MINUTE_MS,
  });

  return (
    <Loaded query={queue}>
      {({ scripts }) => (
        <>
          {scripts.length === 0 ? (
            <EmptyState title={t('grading.empty')} message={t('grading.emptyDetail')} />
          ) : (
            <Section title={t('grading.queue')}>
              <RowGroup>
                {scripts.map((script) => (
                  <Row
                    key={script.attemptId}
                    icon="exam"
                    title={script.title}
                    detail={[
                      `${script.subject} · ${schoolOf(script)}`,
                      t('grading.submitted', { day: formatDay(dayOf(script.submittedAt)) }),
                      t('grading.waiting', { count: script.waiting }),
                    ].join('\n')}
                    onPress={() => onOpen(script.attemptId)}
                  />
                ))}
              </RowGroup>
            </Section>
          )}
          <Button
            small
            kind="quiet"
            icon="refresh"
            label={t('grading.refresh')}
            busy={queue.isFetching}
            onPress={() => void queue.refetch()}
          />
        </>
      )}
    </Loaded>
  );
}

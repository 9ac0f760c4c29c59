import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Screen } from '@/components';
import { mocksQuery, PaperCover } from '@/features/mocks';
import type { StudentScreenProps } from '@/lib/routes';
import { useProfile } from '@/stores/session';

export function MockPaperScreen({ route }: StudentScreenProps<'MockPaper'>): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(mocksQuery(useProfile()));
  const { mocks = [], sittings = [] } = query.data ?? {};
  const mock = mocks.find(({ id }) => id === route.params.mockId);
  if (mock)
    return (
      <PaperCover mock={mock} sittings={sittings.filter(({ mockId }) => mockId === mock.id)} />
    );
  return (
    <Screen world="paper" title={t('mocks.title')}>
      <Loaded query={query}>
        {() => <EmptyState title={t('mocks.gone')} message={t('mocks.goneAdvice')} />}
      </Loaded>
    </Screen>
  );
}

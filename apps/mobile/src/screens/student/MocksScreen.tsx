import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '@/components';
import { MockShelf, mocksQuery } from '@/features/mocks';
import { useProfile } from '@/stores/session';

export function MocksScreen(): ReactNode {
  const { t } = useTranslation();
  // Coming back to the tab looks again, since a teacher may have marked a paper.
  const query = useQuery({ ...mocksQuery(useProfile()), subscribed: useIsFocused() });
  return (
    <Screen title={t('mocks.title')} subtitle={t('mocks.subtitle')}>
      <Loaded query={query}>{(list) => <MockShelf list={list} />}</Loaded>
    </Screen>
  );
}

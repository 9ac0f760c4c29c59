import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TextField } from '@/components';
import { useCourse } from '@/features/study';
import { SearchResults } from '@/features/subjects';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { subjects } = useCourse();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());

  const field = (
    <TextField
      autoFocus
      autoCorrect={false}
      autoCapitalize="none"
      inputMode="search"
      enterKeyHint="search"
      label={t('subjects.search.field')}
      value={typed}
      onChangeText={setTyped}
    />
  );
  return (
    <Screen title={t('subjects.search.title')} hero={field}>
      <SearchResults subjects={subjects} query={query} />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Screen } from '@/components';
import { schoolOf } from '@/features/profiles/school';
import { useStudy } from '@/features/study';
import { SubjectCards } from '@/features/subjects';
import { useStudentNavigation } from '@/lib/routes';

export function SubjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const { profile, syllabus, subjects, progress } = useStudy();

  const search = subjects.length > 0 && (
    <IconButton
      icon="search"
      label={t('subjects.search.title')}
      onPress={() => navigation.navigate('Search')}
    />
  );
  return (
    <Screen title={t('subjects.title')} subtitle={schoolOf(profile)} actions={search}>
      {syllabus.subjects.length === 0 && (
        <EmptyState title={t('common.comingSoon')} message={t('subjects.comingSoonDetail')} />
      )}
      {syllabus.subjects.length > 0 && subjects.length === 0 && (
        <EmptyState title={t('subjects.noneChosen')} message={t('subjects.noneChosenDetail')} />
      )}
      <SubjectCards subjects={subjects} progress={progress} />
    </Screen>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '@/components';
import { Report, SiblingReport } from '@/features/analytics';
import { ProfileChips } from '@/features/profiles/ProfileChips';
import { useProfiles } from '@/features/profiles/use-profiles';
import { useStudy } from '@/features/study';
import { selectProfile } from '@/stores/session';

export function AnalyticsScreen(): ReactNode {
  const { t } = useTranslation();
  const study = useStudy();
  const { profiles } = useProfiles();
  const [shownId, setShownId] = useState(study.profile.id);
  const shown = profiles.find(({ id }) => id === shownId) ?? study.profile;
  const isSibling = shown.id !== study.profile.id;

  const studyAs = isSibling && (
    <Button
      label={t('analytics.studyAs', { name: shown.name })}
      onPress={() => void selectProfile(shown.id)}
    />
  );
  return (
    <Screen world="paper" title={t('analytics.title')} subtitle={shown.name} footer={studyAs}>
      <ProfileChips selectedId={shown.id} onSelect={setShownId} />
      {isSibling ? (
        <SiblingReport key={shown.id} profile={shown} />
      ) : (
        <Report {...study} canStudy />
      )}
    </Screen>
  );
}

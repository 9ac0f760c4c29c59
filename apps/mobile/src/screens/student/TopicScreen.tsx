import { completionOf } from '@study/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Screen, SegmentedTabs, type IconName } from '@/components';
import { TopicNotes } from '@/features/notes';
import { TopicPractice } from '@/features/practice';
import { useStudy } from '@/features/study';
import { CompletionBar, MissingNode, TopicVideos } from '@/features/subjects';
import type { StudentScreenProps, TopicTab } from '@/lib/routes';

const TABS: { key: TopicTab; icon: IconName }[] = [
  { key: 'videos', icon: 'video' },
  { key: 'notes', icon: 'notes' },
  { key: 'tips', icon: 'hint' },
  { key: 'practice', icon: 'target' },
];

export function TopicScreen({ route, navigation }: StudentScreenProps<'Topic'>): ReactNode {
  const { t } = useTranslation();
  const { index, progress } = useStudy();
  const place = index.topics.get(route.params.topicId);
  if (!place) return <MissingNode />;

  const { chapter, topic } = place;
  // In a browser the param comes from the address, and may name no tab.
  const tab = TABS.find(({ key }) => key === route.params.tab)?.key ?? 'videos';
  return (
    <Screen title={topic.title} subtitle={chapter.title}>
      <Card>
        <CompletionBar title={topic.title} completion={completionOf(topic, progress)} />
      </Card>
      <SegmentedTabs
        tabs={TABS.map(({ key, icon }) => ({ key, icon, label: t(`topic.tabs.${key}`) }))}
        selected={tab}
        onSelect={(key) => navigation.setParams({ tab: key })}
      />
      {tab === 'videos' && <TopicVideos topic={topic} progress={progress} />}
      {(tab === 'notes' || tab === 'tips') && <TopicNotes topicId={topic.id} tab={tab} />}
      {tab === 'practice' && <TopicPractice topicId={topic.id} />}
    </Screen>
  );
}

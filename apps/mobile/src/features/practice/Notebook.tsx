import { notebookOf, type NotebookEntry } from '@study/engine';
import { dayOf, daysBetween } from '@study/shared';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Button,
  EmptyState,
  MascotSays,
  Notice,
  Screen,
  Section,
  SkeletonList,
  Tag,
  Text,
} from '@/components';
import { AnswerReview } from '@/features/questions';
import { useStudy } from '@/features/study';
import { serverNow } from '@/lib/clock';
import { useStudentNavigation } from '@/lib/routes';
import { useProfile } from '@/stores/session';
import { Fold } from './Fold';
import { shelfOf } from './packs/shelf';
import { wordsIn } from './rich-words';

/** Packs are fetched ahead for this many of the notebook's topics, and for the rest when opened. */
const TOPICS_AHEAD = 8;

function Mistake({
  entry: { card, due, topic },
  number,
}: {
  entry: NotebookEntry;
  number: number;
}): ReactNode {
  const { t } = useTranslation();
  const shelf = shelfOf(useProfile().id);
  const question = useStore(shelf.store, (packs) => {
    const { missed = [], questions = [] } = packs[topic.id] ?? {};
    return [...missed, ...questions].find(({ id }) => id === card.questionId);
  });
  const count = daysBetween(dayOf(serverNow()), dayOf(card.dueAt));
  return (
    <Fold
      icon={due ? 'pencil' : 'calendar'}
      tone={due ? 'bad' : 'neutral'}
      title={
        question ? wordsIn(question.stem.slice(0, 1)) : t('practice.result.question', { number })
      }
      detail={due ? t('practice.notebook.dueToday') : t('practice.notebook.dueIn', { count })}
    >
      {question ? <AnswerReview question={question} /> : <Fetching topicId={topic.id} />}
    </Fold>
  );
}

function Fetching({ topicId }: { topicId: string }): ReactNode {
  const { t } = useTranslation();
  const profileId = useProfile().id;
  const [isTrying, setTrying] = useState(true);
  useEffect(() => {
    const stop = (): void => setTrying(false);
    shelfOf(profileId).stock([topicId]).then(stop, stop);
  }, [profileId, topicId]);
  return isTrying ? (
    <SkeletonList rows={1} />
  ) : (
    <Notice icon="offline">{t('practice.notebook.notHere')}</Notice>
  );
}

export function Notebook(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const study = useStudy();
  const profileId = study.profile.id;
  const entries = notebookOf({ ...study, now: serverNow() });
  const topics = [...new Set(entries.map(({ topic }) => topic))];
  const [ahead] = useState(() => topics.slice(0, TOPICS_AHEAD).map(({ id }) => id));
  useEffect(() => {
    shelfOf(profileId)
      .stock(ahead)
      .catch(() => undefined);
  }, [profileId, ahead]);

  const title = t('practice.notebook.title');
  if (entries.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          title={t('practice.notebook.empty')}
          message={t('practice.notebook.emptyDetail')}
        />
      </Screen>
    );
  }
  const due = entries.filter((entry) => entry.due).length;
  return (
    <Screen
      title={title}
      hero={
        <MascotSays mood="reading">
          {due > 0 && <Tag tone="bad" label={t('practice.notebook.due', { count: due })} />}
          <Text>{t('practice.notebook.intro')}</Text>
        </MascotSays>
      }
      footer={
        <Button
          icon="pencil"
          label={t('practice.notebook.practise')}
          onPress={() => navigation.push('Practice', { only: 'mistakes' })}
        />
      }
    >
      {topics.map((topic) => (
        <Section key={topic.id} title={topic.title}>
          {entries
            .filter((entry) => entry.topic === topic)
            .map((entry, index) => (
              <Mistake key={entry.card.familyId} entry={entry} number={index + 1} />
            ))}
        </Section>
      ))}
    </Screen>
  );
}

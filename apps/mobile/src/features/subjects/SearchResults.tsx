import { createSearch, indexSyllabus, type SearchHit } from '@study/engine';
import type { Subject } from '@study/shared';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Row, RowGroup } from '@/components';
import { useStudentNavigation } from '@/lib/routes';

const LOOKS = {
  chapter: { icon: 'book', tone: 'special' },
  topic: { icon: 'list', tone: 'warn' },
  lesson: { icon: 'video', tone: 'info' },
} as const;

export function SearchResults({
  subjects,
  query,
}: {
  subjects: Subject[];
  query: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const search = useMemo(() => createSearch(indexSyllabus({ subjects })), [subjects]);
  const hits = useMemo(() => search(query), [search, query]);

  function open({ kind, id }: SearchHit): void {
    if (kind === 'chapter') navigation.navigate('Chapter', { chapterId: id });
    else if (kind === 'topic') navigation.navigate('Topic', { topicId: id });
    else navigation.navigate('Player', { lessonId: id });
  }

  if (hits.length === 0) {
    const state = query === '' ? 'invite' : 'nothing';
    return (
      <EmptyState
        mood="thinking"
        title={t(`subjects.search.${state}`, { query })}
        message={t(`subjects.search.${state}Detail`)}
      />
    );
  }
  return (
    <RowGroup>
      {hits.map((hit) => (
        <Row
          key={hit.id}
          {...LOOKS[hit.kind]}
          title={hit.title}
          detail={t(`subjects.search.${hit.kind}`, {
            subject: hit.subject.title,
            chapter: hit.chapter.title,
          })}
          onPress={() => open(hit)}
        />
      ))}
    </RowGroup>
  );
}

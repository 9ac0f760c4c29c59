import type { Note } from '@study/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Loaded, Tag } from '@/components';
import { NoteBody } from './NoteBody';
import { useNotes } from './use-notes';

const TAB_OF_KIND = { revision: 'notes', tip: 'tips', formula: 'tips' } as const;
const TONES = { tip: 'warn', formula: 'special' } as const;

function NoteCard({ note: { kind, body } }: { note: Note }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {kind !== 'revision' && <Tag tone={TONES[kind]} label={t(`topic.kinds.${kind}`)} />}
      <NoteBody body={body} />
    </Card>
  );
}

export function TopicNotes({
  topicId,
  tab,
}: {
  topicId: string;
  tab: 'notes' | 'tips';
}): ReactNode {
  const { t } = useTranslation();
  const query = useNotes(topicId);
  return (
    <Loaded query={query}>
      {(notes) => {
        const shown = notes.filter(({ kind }) => TAB_OF_KIND[kind] === tab);
        if (shown.length > 0) return shown.map((note) => <NoteCard key={note.id} note={note} />);
        return <EmptyState title={t(`topic.noNotes.${tab}`)} message={t('topic.noNotesDetail')} />;
      }}
    </Loaded>
  );
}

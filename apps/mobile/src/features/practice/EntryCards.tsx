import { notebookOf } from '@study/engine';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, Row, RowGroup, useTouchSize } from '@/components';
import { useStudy } from '@/features/study';
import { serverNow } from '@/lib/clock';
import { useStudentNavigation } from '@/lib/routes';

export function EntryCard({
  icon = 'target',
  tone,
  ...row
}: ComponentProps<typeof Row>): ReactNode {
  const side = useTouchSize();
  return (
    <RowGroup>
      <Row {...row} leading={<IconTile icon={icon} tone={tone} size={side} />} />
    </RowGroup>
  );
}

/** Draws nothing while the notebook is empty. */
export function NotebookCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStudentNavigation();
  const entries = notebookOf({ ...useStudy(), now: serverNow() });
  const due = entries.filter((entry) => entry.due).length;
  if (entries.length === 0) return null;
  return (
    <EntryCard
      icon="notebook"
      tone={due > 0 ? 'bad' : 'warn'}
      title={t('practice.notebook.title')}
      detail={
        due > 0
          ? t('practice.notebook.due', { count: due })
          : t('practice.notebook.waiting', { count: entries.length })
      }
      onPress={() => navigation.push('Notebook')}
    />
  );
}

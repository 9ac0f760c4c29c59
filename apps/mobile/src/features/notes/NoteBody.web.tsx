import type { Block } from '@study/shared';
import type { ReactNode } from 'react';
import { RichText } from '@/components';

export function NoteBody({ body }: { body: Block[] }): ReactNode {
  return <RichText value={body} />;
}

import { getNotes } from '@study/shared';
import { serve } from '#lib/serve';
import { notesAt } from '#services/catalogue/notes';

export const GET = serve(getNotes, ({ runtime, profile, params }) =>
  notesAt(runtime, profile, params.nodeId),
);

import { syncOutbox } from '@study/shared';
import { serve } from '#lib/serve';
import { syncItems } from '#services/sync/sync';

export const POST = serve(syncOutbox, async ({ runtime, profile, body }) => ({
  refused: await syncItems(runtime, profile, body.items),
}));

import { fetchPacks } from '@study/shared';
import { serve } from '#lib/serve';
import { makePacks } from '#services/practice/packs';

export const POST = serve(fetchPacks, async ({ runtime, profile, body }) => ({
  packs: await makePacks(runtime, profile, body),
}));

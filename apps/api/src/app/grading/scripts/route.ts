import { getGradingQueue } from '@study/shared';
import { serve } from '#lib/serve';
import { readQueue } from '#services/grading/scripts';

export const GET = serve(getGradingQueue, async ({ runtime, user }) => ({
  scripts: await readQueue(runtime, user),
}));

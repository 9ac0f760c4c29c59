import { getProgress } from '@study/shared';
import { serve } from '#lib/serve';
import { readProgress } from '#services/progress/read-progress';

export const GET = serve(getProgress, ({ runtime, profile }) => readProgress(runtime, profile.id));

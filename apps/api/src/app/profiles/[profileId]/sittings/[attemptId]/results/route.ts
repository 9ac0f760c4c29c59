import { openResults } from '@study/shared';
import { serve } from '#lib/serve';
import { revealResults } from '#services/mocks/read';

export const POST = serve(openResults, ({ runtime, profile, params }) =>
  revealResults(runtime, profile.id, params.attemptId),
);

import { getSitting } from '@study/shared';
import { serve } from '#lib/serve';
import { readSitting } from '#services/mocks/read';

export const GET = serve(getSitting, ({ runtime, profile, params }) =>
  readSitting(runtime, profile.id, params.attemptId),
);

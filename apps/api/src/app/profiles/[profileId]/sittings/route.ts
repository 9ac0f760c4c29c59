import { startSitting } from '@study/shared';
import { serve } from '#lib/serve';
import { beginSitting } from '#services/mocks/start';

export const POST = serve(startSitting, ({ runtime, profile, body }) =>
  beginSitting(runtime, profile, body),
);

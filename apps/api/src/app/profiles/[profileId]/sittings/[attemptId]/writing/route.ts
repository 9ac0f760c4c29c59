import { startWriting } from '@study/shared';
import { serve } from '#lib/serve';
import { endReadingTime } from '#services/mocks/start';

export const POST = serve(startWriting, ({ runtime, profile, params }) =>
  endReadingTime(runtime, profile.id, params.attemptId),
);

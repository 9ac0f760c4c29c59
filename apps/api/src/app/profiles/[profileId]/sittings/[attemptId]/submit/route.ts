import { submitSitting } from '@study/shared';
import { serve } from '#lib/serve';
import { summaryOf } from '#services/mocks/sitting-rows';
import { submit } from '#services/mocks/submit';

export const POST = serve(submitSitting, async ({ runtime, params }) =>
  summaryOf(await submit(runtime, params)),
);

import { startTest } from '@study/shared';
import { serve } from '#lib/serve';
import { beginTest } from '#services/practice/start-test';

export const POST = serve(startTest, ({ runtime, profile, body }) =>
  beginTest(runtime, profile, body),
);

import { claimScript, releaseScript } from '@study/shared';
import { serve } from '#lib/serve';
import { putBackScript, takeScript } from '#services/grading/scripts';

export const POST = serve(claimScript, ({ runtime, user, params }) =>
  takeScript(runtime, user, params.attemptId),
);

export const DELETE = serve(releaseScript, async ({ runtime, user, params }) => {
  await putBackScript(runtime, user, params.attemptId);
  return {};
});

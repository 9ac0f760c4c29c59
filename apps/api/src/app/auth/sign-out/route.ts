import { signOut } from '@study/shared';
import { serve } from '#lib/serve';
import { endSession } from '#services/accounts/sessions';

export const POST = serve(signOut, async ({ runtime, body }) => {
  await endSession(runtime, body.refreshToken);
  return {};
});

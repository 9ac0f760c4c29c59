import { refreshSession } from '@study/shared';
import { serve } from '#lib/serve';
import { renewSession } from '#services/accounts/sessions';

export const POST = serve(refreshSession, ({ runtime, body }) =>
  renewSession(runtime, body.refreshToken),
);

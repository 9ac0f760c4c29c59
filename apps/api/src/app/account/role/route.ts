import { chooseRole } from '@study/shared';
import { serve } from '#lib/serve';
import { chooseOwnRole } from '#services/accounts/account';

export const PUT = serve(chooseRole, ({ runtime, user, body }) =>
  chooseOwnRole(runtime, user.id, body.role),
);

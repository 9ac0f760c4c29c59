import { deleteAccount, getAccount } from '@study/shared';
import { serve } from '#lib/serve';
import { readAccount, removeAccount } from '#services/accounts/account';

export const GET = serve(getAccount, ({ runtime, user }) => readAccount(runtime, user.id));

export const DELETE = serve(deleteAccount, async ({ runtime, user }) => {
  await removeAccount(runtime, user.id);
  return {};
});

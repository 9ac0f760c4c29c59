import { requestSignInCode } from '@study/shared';
import { serve } from '#lib/serve';
import { sendCode } from '#services/accounts/sign-in';

export const POST = serve(requestSignInCode, async (call) => {
  await sendCode(call, call.body.email);
  return {};
});

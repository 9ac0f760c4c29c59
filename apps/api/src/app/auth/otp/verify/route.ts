import { verifySignInCode } from '@study/shared';
import { serve } from '#lib/serve';
import { signInByCode } from '#services/accounts/sign-in';

export const POST = serve(verifySignInCode, (call) =>
  signInByCode(call, call.body.email, call.body.code),
);

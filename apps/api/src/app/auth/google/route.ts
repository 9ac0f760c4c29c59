import { signInWithGoogle } from '@study/shared';
import { serve } from '#lib/serve';
import { signInByGoogle } from '#services/accounts/sign-in';

export const POST = serve(signInWithGoogle, (call) => signInByGoogle(call, call.body.idToken));

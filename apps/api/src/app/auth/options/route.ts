import { getSignInOptions } from '@study/shared';
import { serve } from '#lib/serve';

export const GET = serve(getSignInOptions, ({ runtime: { config, mailer } }) => ({
  codeDelivery: mailer.delivery,
  google: config.GOOGLE_WEB_CLIENT_ID
    ? { webClientId: config.GOOGLE_WEB_CLIENT_ID, iosClientId: config.GOOGLE_IOS_CLIENT_ID ?? null }
    : null,
}));

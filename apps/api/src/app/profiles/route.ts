import { createProfile } from '@study/shared';
import { serve } from '#lib/serve';
import { addProfile } from '#services/profiles/profiles';

export const POST = serve(createProfile, ({ runtime, user, body }) =>
  addProfile(runtime, user.id, body),
);

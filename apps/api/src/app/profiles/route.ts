import { createProfile } from '@study/shared';
import { serve } from '#lib/serve';
import { prepareNextLessons } from '#services/lessons/look-ahead';
import { addProfile } from '#services/profiles/profiles';

export const POST = serve(createProfile, async ({ runtime, user, body }) => {
  const profile = await addProfile(runtime, user.id, body);
  await prepareNextLessons(runtime, profile.id);
  return profile;
});

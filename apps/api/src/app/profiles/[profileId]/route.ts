import { deleteProfile, updateProfile } from '@study/shared';
import { serve } from '#lib/serve';
import { prepareNextLessons } from '#services/lessons/look-ahead';
import { changeProfile, removeProfile } from '#services/profiles/profiles';

export const PATCH = serve(updateProfile, async ({ runtime, profile, body }) => {
  const changed = await changeProfile(runtime, profile, body);
  await prepareNextLessons(runtime, profile.id);
  return changed;
});

export const DELETE = serve(deleteProfile, async ({ runtime, profile }) => {
  await removeProfile(runtime, profile.id);
  return {};
});

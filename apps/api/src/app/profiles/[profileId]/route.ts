import { deleteProfile, updateProfile } from '@study/shared';
import { serve } from '#lib/serve';
import { changeProfile, removeProfile } from '#services/profiles/profiles';

export const PATCH = serve(updateProfile, ({ runtime, profile, body }) =>
  changeProfile(runtime, profile, body),
);

export const DELETE = serve(deleteProfile, async ({ runtime, profile }) => {
  await removeProfile(runtime, profile.id);
  return {};
});

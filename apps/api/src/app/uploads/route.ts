import { uploadPhoto } from '@study/shared';
import { serve } from '#lib/serve';
import { storePhoto } from '#services/uploads/store';

export const POST = serve(uploadPhoto, ({ runtime, user, request }) =>
  storePhoto(runtime, user, request),
);

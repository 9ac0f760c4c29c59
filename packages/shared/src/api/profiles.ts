import { z } from 'zod';
import { profileSchema } from '../model/profile';
import { endpoint } from './endpoint';

/** The phone makes the id, so that a retried request creates one profile. */
export const newProfileSchema = profileSchema.omit({
  planVideoMin: true,
  planTestMin: true,
  planReadMin: true,
});

export const createProfile = endpoint({
  method: 'POST',
  path: '/profiles',
  access: 'family',
  body: newProfileSchema,
  response: profileSchema,
});

export const updateProfile = endpoint({
  method: 'PATCH',
  path: '/profiles/:profileId',
  access: 'profile',
  body: profileSchema.omit({ id: true }).partial(),
  response: profileSchema,
});

export const deleteProfile = endpoint({
  method: 'DELETE',
  path: '/profiles/:profileId',
  access: 'profile',
  response: z.object({}),
});

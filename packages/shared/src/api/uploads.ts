import { z } from 'zod';
import { endpoint } from './endpoint';

export const PHOTO_LIMITS = {
  bytes: 8 * 1024 * 1024,
  /** The longer side is shrunk to this many pixels, which keeps handwriting readable. */
  side: 1600,
} as const;

/** The text fields of an upload. They come before its one file. */
export const uploadFieldsSchema = z.object({
  /** Made on the phone, so that a retry stores one photo and an answer can name it at once. */
  id: z.uuid(),
  profileId: z.uuid(),
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const photoSchema = z.object({
  id: z.uuid(),
  /** A signed, short-lived path on the server. Null while the phone has yet to send the photo. */
  url: z.string().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

/** Multipart, not JSON. */
export const uploadPhoto = endpoint({
  method: 'POST',
  path: '/uploads',
  access: 'family',
  response: photoSchema,
});

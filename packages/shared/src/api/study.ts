import { z } from 'zod';
import { errorSchema } from '../errors';
import { LIMITS } from '../limits';
import { progressSchema } from '../model/progress';
import { syllabusSchema } from '../model/syllabus';
import { endpoint } from './endpoint';

/** Every subject of the profile's board and class, chosen or not. */
export const getSyllabus = endpoint({
  method: 'GET',
  path: '/profiles/:profileId/syllabus',
  access: 'profile',
  response: syllabusSchema,
});

export const getProgress = endpoint({
  method: 'GET',
  path: '/profiles/:profileId/progress',
  access: 'profile',
  response: progressSchema,
});

/** Takes a batch of `SyncItem`s. Each is parsed alone, so that one bad item blocks no other. */
export const syncOutbox = endpoint({
  method: 'POST',
  path: '/profiles/:profileId/sync',
  access: 'profile',
  body: z.object({ items: z.array(z.looseObject({ id: z.uuid() })).max(LIMITS.syncBatchItems) }),
  /** An item that is not refused is stored. A refused one will never be, and is not sent again. */
  response: z.object({ refused: z.array(errorSchema.extend({ id: z.uuid() })) }),
});

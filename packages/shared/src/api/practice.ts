import { z } from 'zod';
import { LIMITS } from '../limits';
import { BANDS, questionSchema } from '../model/question';
import { endpoint } from './endpoint';

/** What a phone needs to practise one topic without a connection. */
export const packSchema = z.object({
  topicId: z.uuid(),
  questions: z.array(questionSchema),
  /** The bands in which the server has, or can mint, fresh questions beyond these. */
  moreIn: z.array(z.enum(BANDS)),
  /** The questions in the child's notebook, as they were missed. For reading, not for asking. */
  missed: z.array(questionSchema),
});
export type Pack = z.infer<typeof packSchema>;

/** A topic that the profile may not see gets no pack. */
export const fetchPacks = endpoint({
  method: 'POST',
  path: '/profiles/:profileId/packs',
  access: 'profile',
  body: z.object({
    topicIds: z.array(z.uuid()).min(1).max(LIMITS.packsPerRequest),
    /** Questions answered on this phone, of which the server may not have heard yet. */
    answered: z.array(z.uuid()).max(2000).default([]),
  }),
  response: z.object({ packs: z.array(packSchema) }),
});

export const testRequestSchema = z.discriminatedUnion('kind', [
  /** `refId` is the topic that gives six of its questions, or null for the weakest topics. */
  z.object({ kind: z.literal('practiceTest'), refId: z.uuid().nullable() }),
  /** `refId` is the subject. */
  z.object({ kind: z.literal('quickCheck'), refId: z.uuid() }),
]);
export type TestRequest = z.infer<typeof testRequestSchema>;

/** Draws a test. Its answers come back in a `testSubmission` item. */
export const startTest = endpoint({
  method: 'POST',
  path: '/profiles/:profileId/tests',
  access: 'profile',
  body: testRequestSchema,
  response: z.object({ attemptId: z.uuid(), questions: z.array(questionSchema) }),
});

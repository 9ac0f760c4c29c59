import { createProfile, dayOf, newProfileSchema } from '@study/shared';
import { z } from 'zod';
import { call } from '@/lib/api';
import { serverNow } from '@/lib/clock';
import { selectProfile, setProfile } from '@/stores/session';
import { hasStreams } from './school';
import { STREAMS, type Stream } from './streams';

export const STREAM_NAMES = Object.keys(STREAMS) as Stream[];

export const profileFormSchema = newProfileSchema.omit({ excludedSubjects: true }).extend({
  stream: z.enum(STREAM_NAMES),
  examDate: newProfileSchema.shape.examDate.refine((day) => !day || day >= dayOf(serverNow())),
});
export type ProfileForm = z.infer<typeof profileFormSchema>;

/** Creates the profile and opens it. */
export async function addProfile({ stream, ...fields }: ProfileForm): Promise<void> {
  const excludedSubjects = hasStreams(fields.classLevel) ? STREAMS[stream] : [];
  const profile = await call(createProfile, { body: { ...fields, excludedSubjects } });
  // Together, so that the picker does not flash by on the way to Home.
  await Promise.all([setProfile(profile), selectProfile(profile.id)]);
}

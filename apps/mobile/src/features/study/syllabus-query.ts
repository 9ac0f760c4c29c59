import { getSyllabus, syllabusSchema, type Profile, type Syllabus } from '@study/shared';
import { call } from '@/lib/api';
import { keptQuery } from '@/lib/query';
import { profileStorage } from '@/lib/storage';

export function syllabusQuery({
  id,
  board,
  classLevel,
}: Profile): ReturnType<typeof keptQuery<Syllabus>> {
  return keptQuery({
    queryKey: ['syllabus', board, classLevel],
    // Nothing opens offline without it, so it is never evicted.
    store: profileStorage(id),
    schema: syllabusSchema,
    fetch: () => call(getSyllabus, { params: { profileId: id } }),
  });
}

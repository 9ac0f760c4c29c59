import { getSyllabus } from '@study/shared';
import { serve } from '#lib/serve';
import { syllabusFor } from '#services/catalogue/syllabus';

export const GET = serve(
  getSyllabus,
  async ({ runtime, profile }) => (await syllabusFor(runtime, profile)).response,
);

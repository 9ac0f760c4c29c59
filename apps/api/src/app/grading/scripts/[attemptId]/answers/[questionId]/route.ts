import { gradeAnswer } from '@study/shared';
import { serve } from '#lib/serve';
import { markAnswer } from '#services/grading/marks';

export const PUT = serve(gradeAnswer, ({ runtime, user, params, body }) =>
  markAnswer(runtime, user, params, body),
);

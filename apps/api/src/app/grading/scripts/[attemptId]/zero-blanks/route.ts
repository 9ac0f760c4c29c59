import { zeroBlankAnswers } from '@study/shared';
import { serve } from '#lib/serve';
import { zeroBlanks } from '#services/grading/marks';

export const POST = serve(zeroBlankAnswers, ({ runtime, user, params }) =>
  zeroBlanks(runtime, user, params.attemptId),
);

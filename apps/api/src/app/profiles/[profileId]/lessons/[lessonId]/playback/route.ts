import { openLesson } from '@study/shared';
import { serve } from '#lib/serve';
import { playbackFor } from '#services/lessons/playback';

export const POST = serve(openLesson, ({ runtime, profile, params }) =>
  playbackFor(runtime, profile, params.lessonId),
);

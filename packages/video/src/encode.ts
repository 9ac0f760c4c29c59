import { filmLesson, type LessonScript, type Schedule, type Shot } from '@study/content/lessons';
import type { VideoQuality } from '@study/shared';
import { ffmpeg, flags } from './run';
import { createSurface, widthFor } from './surface';

// Constant: Chromium drops and shifts the frames of a video whose rate varies.
const FRAMES_PER_SECOND = 15;
const KEYFRAME_EVERY_SEC = 10;

interface Change {
  frame: number;
  shot: Shot;
}

/** The frames that differ from the one before, and the last. Most of a lesson stands still. */
function changesOf(script: LessonScript, schedule: Schedule): Change[] {
  const shotAt = filmLesson(script, schedule);
  const last = schedule.durationSec * FRAMES_PER_SECOND - 1;
  const changes: Change[] = [];
  for (let frame = 0; frame <= last; frame++) {
    const shot = shotAt(frame / FRAMES_PER_SECOND);
    if (shot.key !== changes.at(-1)?.shot.key || frame === last) changes.push({ frame, shot });
  }
  return changes;
}

/**
 * An ffmpeg expression for the frame at which the Nth picture belongs, as raw video carries no
 * times. It is a binary search, because ffmpeg limits how deep an expression may nest.
 */
function frameExpression(changes: Change[], from = 0, to = changes.length - 1): string {
  const lag = (index: number): number => (changes[index]?.frame ?? 0) - index;
  if (lag(from) === lag(to)) return `N+${lag(from)}`;
  const starts = changes.flatMap((_, at) =>
    at > from && at <= to && lag(at) > lag(at - 1) ? at : [],
  );
  const middle = starts[starts.length >> 1] ?? to;
  const [early, late] = [
    frameExpression(changes, from, middle - 1),
    frameExpression(changes, middle, to),
  ];
  return `if(lt(N,${middle}),${early},${late})`;
}

export interface Encoding {
  script: LessonScript;
  schedule: Schedule;
  quality: VideoQuality;
  /** The path of the finished sound track. */
  narration: string;
  output: string;
  onProgress: (fraction: number) => void;
}

export async function encode(encoding: Encoding): Promise<void> {
  const { script, schedule, quality, narration, output, onProgress } = encoding;
  const changes = changesOf(script, schedule);
  const { canvas, ctx } = createSurface(quality);
  function* pictures(): Generator<Buffer> {
    for (const { frame, shot } of changes) {
      shot.paint(ctx);
      // The canvas lends its own memory, which the next picture would overwrite in the pipe.
      yield Buffer.from(canvas.data());
      onProgress(frame / FRAMES_PER_SECOND / schedule.durationSec);
    }
  }
  const filters = [
    'scale=out_color_matrix=bt709:flags=fast_bilinear',
    'format=yuv420p',
    `setpts='${frameExpression(changes)}'`,
    `fps=${FRAMES_PER_SECOND}`,
  ];
  const input = flags(`
    -f rawvideo -pix_fmt rgba -s ${widthFor(quality)}x${quality} -framerate ${FRAMES_PER_SECOND} -i pipe:0`);
  const codecs = flags(`
    -vf ${filters.join(',')} -c:a copy
    -c:v libx264 -preset veryfast -crf 26 -profile:v main -bf 0 -threads 2
    -g ${KEYFRAME_EVERY_SEC * FRAMES_PER_SECOND}
    -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -movflags +faststart`);
  await ffmpeg([...input, '-i', narration, ...codecs, output], { input: pictures() });
}

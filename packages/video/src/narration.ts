import { scheduleLesson, speechOf, type LessonScript, type Schedule } from '@study/content/lessons';
import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import pMap from 'p-map';
import { ffmpeg, flags } from './run';
import { record, type Voice } from './voice';

export const NARRATION_FILE = 'narration.m4a';

const BYTES_PER_SAMPLE = 2;
const BATCHES = 4;
const BATCHES_AT_ONCE = 2;

/** Speaks the lesson into `folder`, and returns its timing, which follows the voice's own pace. */
export async function narrate(
  script: LessonScript,
  voice: Voice,
  folder: string,
  onProgress: (fraction: number) => void,
): Promise<Schedule> {
  const sentences = [...new Set(speechOf(script).map(({ spoken }) => spoken))];
  const batches = Array.from({ length: Math.min(BATCHES, sentences.length) }, (_, batch) =>
    sentences.filter((_, index) => index % BATCHES === batch),
  );
  const recordings = new Map<string, Buffer>();
  const recordBatch = async (batch: string[]): Promise<void> => {
    const scratch = await mkdtemp(join(folder, 'voice-'));
    const sounds = await record(voice, batch, scratch);
    sounds.forEach((sound, index) => recordings.set(batch[index] as string, sound));
    await rm(scratch, { recursive: true });
    onProgress(recordings.size / sentences.length);
  };
  await pMap(batches, recordBatch, { concurrency: BATCHES_AT_ONCE });

  const soundOf = (spoken: string): Buffer => recordings.get(spoken) as Buffer;
  const offsetAt = (sec: number): number => Math.round(sec * voice.sampleRate) * BYTES_PER_SAMPLE;
  const schedule = scheduleLesson(script, (spoken) => soundOf(spoken).length / offsetAt(1));
  const track = Buffer.alloc(offsetAt(schedule.durationSec));
  for (const { spoken, startSec } of schedule.sentences) {
    soundOf(spoken).copy(track, offsetAt(startSec));
  }
  const args = flags(`
    -f s16le -ar ${voice.sampleRate} -ac 1 -i pipe:0
    -c:a aac -aac_coder fast -b:a 32k ${NARRATION_FILE}`);
  await ffmpeg(args, { cwd: folder, input: [track] });
  return schedule;
}

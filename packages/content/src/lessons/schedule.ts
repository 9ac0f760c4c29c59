import type { VideoTimeline } from '@study/shared';
import { sentencesOf, type Sentence } from '../speech';
import { narrationOf, stepsOf, type LessonScript, type Step } from './script';

interface Span {
  startSec: number;
  endSec: number;
}

export interface TimedStep extends Span {
  step: Step;
}

export interface TimedScene extends Span {
  steps: TimedStep[];
}

/** When everything in a lesson happens. The title card lasts until the first scene. */
export interface Schedule {
  durationSec: number;
  scenes: TimedScene[];
  sentences: (Sentence & Span)[];
}

// Silences, in seconds. They give a child time to look before listening again.
const GAP = { opening: 0.4, title: 0.5, scene: 0.6, step: 0.25, sentence: 0.15, closing: 1.2 };
// Measured on the default voice.
const VOICE = { secondsPerLetter: 0.068, secondsPerSentence: 0.35 };
const CAPTION_LENGTH = 84;

/** Every sentence that the voice says, the title first. */
export function speechOf(script: LessonScript): Sentence[] {
  const lines = [script.title, ...narrationOf(script)];
  return lines.flatMap((line) => sentencesOf(line, script.pronounce));
}

export function scheduleLesson(
  script: LessonScript,
  secondsToSay: (spoken: string) => number,
): Schedule {
  const sentences: Schedule['sentences'] = [];
  let clock = GAP.opening;
  const say = (line: string): void => {
    for (const sentence of sentencesOf(line, script.pronounce)) {
      const endSec = clock + secondsToSay(sentence.spoken);
      sentences.push({ ...sentence, startSec: clock, endSec });
      clock = endSec + GAP.sentence;
    }
  };
  const timeStep = (step: Step): TimedStep => {
    const startSec = clock;
    clock += GAP.step;
    if (step.say) say(step.say);
    clock += step.pause ?? 0;
    return { step, startSec, endSec: clock };
  };

  say(script.title);
  clock += GAP.title;
  const scenes = script.scenes.map((scene) => {
    const startSec = clock;
    const steps = stepsOf(scene).map(timeStep);
    clock += GAP.scene;
    return { startSec, endSec: clock, steps };
  });
  return { durationSec: Math.ceil(clock + GAP.closing), scenes, sentences };
}

export const estimateSchedule = (script: LessonScript): Schedule =>
  scheduleLesson(
    script,
    (spoken) => VOICE.secondsPerSentence + spoken.length * VOICE.secondsPerLetter,
  );

/** About how many seconds the video will last, without making it. */
export const estimateDuration = (script: LessonScript): number =>
  estimateSchedule(script).durationSec;

const rounded = (seconds: number): number => Math.round(seconds * 100) / 100;

/** A long sentence is cut at spaces into even pieces, which share its time by their length. */
function captionsOf({ written, startSec, endSec }: Sentence & Span): VideoTimeline['captions'] {
  const even = Math.ceil(written.length / Math.ceil(written.length / CAPTION_LENGTH));
  const timeAt = (index: number): number =>
    rounded(startSec + ((endSec - startSec) * index) / written.length);
  return [...written.matchAll(new RegExp(`.{1,${even}}\\S* ?`, 'g'))].map((piece) => ({
    startSec: timeAt(piece.index),
    endSec: timeAt(piece.index + piece[0].length),
    text: piece[0].trim(),
  }));
}

export function timelineOf(script: LessonScript, schedule: Schedule): VideoTimeline {
  return {
    durationSec: schedule.durationSec,
    scenes: script.scenes.map(({ id, title }, index) => ({
      id,
      title: sentencesOf(title)
        .map(({ written }) => written)
        .join(' '),
      startSec: rounded(schedule.scenes[index]?.startSec ?? 0),
    })),
    captions: schedule.sentences.flatMap(captionsOf),
  };
}

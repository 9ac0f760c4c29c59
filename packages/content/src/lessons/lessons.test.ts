import { createCanvas } from '@napi-rs/canvas';
import { describe, expect, test } from 'vitest';
import { checkLesson } from './check';
import { filmLesson } from './film';
import { BOARD, FRAME } from './frame';
import { layoutScene } from './layout';
import { momentOf } from './moment';
import { scheduleLesson, timelineOf } from './schedule';
import { lessonScriptSchema } from './script';

const figure = { clock: { hour: 7, minute: 30 } };
const written = (...scenes: object[]) => ({
  title: 'Time',
  scenes: scenes.map((scene, index) => ({ id: `s${index}`, title: 'The clock', ...scene })),
});
const lesson = (...scenes: object[]) => lessonScriptSchema.parse(written(...scenes));
const lines = (count: number, show: string) => Array(count).fill({ show, say: 'Look.' });
const twoSecondsEach = () => 2;

describe('the schema', () => {
  test.each([
    ['a silent step', { steps: [{ show: 'x' }] }],
    ['two lines in a step', { steps: [{ show: 'x', result: 'y', say: 'Look.' }] }],
    ['an unknown key', { steps: [{ shows: 'x', say: 'Look.' }] }],
    ['an empty scene', {}],
    ['an id used twice', { id: 's0', say: 'Look.' }],
  ])('refuses %s', (_, scene) => {
    const { error } = lessonScriptSchema.safeParse(written({ say: 'Hello.' }, scene));
    expect(error?.issues[0].path.slice(0, 2)).toEqual(['scenes', 1]);
  });

  test('reads a stored script back unchanged', () => {
    const script = lesson({ figure, steps: [{ show: 5, reveal: 'face', say: 'Look.' }] });
    expect(lessonScriptSchema.parse(JSON.parse(JSON.stringify(script)))).toEqual(script);
  });
});

describe('checkLesson', () => {
  test('passes a figure with a few lines, and a board full of lines', () => {
    const full = {
      steps: lines(8, 'A line of about sixty characters, which is the most that fits'),
    };
    expect(checkLesson(lesson({ figure, steps: lines(4, '$6 \\times 5 = 30$') }, full))).toEqual(
      [],
    );
  });

  const step = (fields: object) => ({ figure, steps: [{ say: 'Look.', ...fields }] });
  test.each([
    [{ steps: lines(12, 'x') }, '', /overflow.*Split the scene/],
    [{ steps: lines(1, `$${'x + '.repeat(30)}1$`) }, '', /Break the longest formula/],
    [{ figure, steps: lines(5, `$${'x + '.repeat(12)}1$`) }, '', /figure too small/],
    [{ say: 'Look.' }, '', /board is empty/],
    [step({ reveal: 'hourhand' }), 'steps.0.reveal', /Did you mean "hour-hand"/],
    [step({ say: 'Say नमस्ते.' }), 'steps.0.say', /cannot say "नमस्ते"/],
    [step({ say: 'Half is \\frac12.' }), 'steps.0.say', /cannot say "\\"/],
    [step({ result: '$\\frac{1}$' }), 'steps.0.result', /does not typeset/],
    [{ steps: [{ show: 'x', say: 'Look.', highlight: 'face' }] }, 'steps.0.highlight', /no figure/],
  ])('reports problem %#', (scene, path, message) => {
    const problems = checkLesson(lesson(scene));
    expect(problems.map((problem) => problem.path.slice(2).join('.'))).toEqual([path]);
    expect(problems[0].message).toMatch(message);
  });
});

describe('a scheduled lesson', () => {
  const script = lesson(
    {
      figure,
      say: 'Here is a clock.',
      steps: [
        { reveal: 'hour-hand', highlight: 'face', say: 'One. Two.' },
        { wrong: 'Half past 8', say: 'Try it.', pause: 5 },
      ],
    },
    { steps: [{ show: 'x', say: `${'A very long sentence, '.repeat(8)}and its end.` }] },
  );
  const schedule = scheduleLesson(script, twoSecondsEach);
  const [scene] = schedule.scenes;
  const at = (sec: number) => momentOf(layoutScene(script.scenes[0]), scene, sec);

  test('hides a part until its step, and lights one only during its step', () => {
    const states = scene.steps.map(({ endSec }) => at(endSec - 0.1).figures[0]);
    expect(states.map(({ reveal }) => reveal?.['hour-hand'])).toEqual([0, 1, 1]);
    expect(states.map(({ highlight }) => highlight?.face)).toEqual([0, 1, 0]);
  });

  test('counts a pause down once the words are over', () => {
    const { endSec } = scene.steps[2];
    const counts = [5.5, 4.5, 0.5].map((left) => at(endSec - left).timer?.secondsLeft);
    expect(counts).toEqual([undefined, 5, 1]);
  });

  test('has short captions, in order, that hold every word', () => {
    const { captions, scenes, durationSec } = timelineOf(script, schedule);
    const times = [...captions.flatMap(({ startSec, endSec }) => [startSec, endSec]), durationSec];
    expect(times).toEqual(times.toSorted((a, b) => a - b));
    expect(Math.max(...captions.map(({ text }) => text.length))).toBeLessThan(90);
    const last = captions.filter(({ startSec }) => startSec > scenes[1].startSec);
    expect(last.map(({ text }) => text).join(' ')).toBe(script.scenes[1].steps?.[0].say);
  });

  test('paints the same picture for the same key, and nothing where captions go', () => {
    const shotAt = filmLesson(script, schedule);
    const pixels = (sec: number, top = 0) => {
      const ctx = createCanvas(FRAME.width, FRAME.height).getContext('2d');
      shotAt(sec).paint(ctx);
      return Buffer.from(ctx.getImageData(0, top, FRAME.width, FRAME.height - top).data);
    };
    const [early, still, late] = [scene.startSec + 1, scene.startSec + 2, scene.endSec - 1];
    expect(shotAt(early).key).toBe(shotAt(still).key);
    expect(pixels(early).equals(pixels(still))).toBe(true);
    expect(pixels(early).equals(pixels(late))).toBe(false);
    const captionsTop = BOARD.y + BOARD.height;
    expect(pixels(early, captionsTop).equals(pixels(late, captionsTop))).toBe(true);
  });
});

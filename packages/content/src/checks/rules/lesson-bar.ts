import { ageBandOf } from '@study/shared';
import { narrationOf, SCENE_KINDS, stepsOf, type LessonScript } from '../../lessons/script';
import { countWords, proseWords } from '../passages';
import { flag, type Finding, type TopicRule } from '../rule';

const NARRATION_WORDS = { early: 120, least: 300, most: 700 };
const EXAMPLES = 2;
const SENTENCE_WORDS = 8;

/** A lesson has every part of good teaching, and enough narration to learn from. */
export const lessonBar: TopicRule = ({ lessons }, { classLevels }) => {
  const isEarly = classLevels.every((level) => ageBandOf(level) === 'early');
  const least = isEarly ? NARRATION_WORDS.early : NARRATION_WORDS.least;
  return lessons.flatMap((lesson, index) =>
    findingsOf(lesson, least).map(({ at, message }) => ({
      at: ['lessons', index, ...at],
      message,
    })),
  );
};

function findingsOf(lesson: LessonScript, least: number): Finding[] {
  const { scenes } = lesson;
  const words = countWords(narrationOf(lesson).join(' '));
  const countOf = (kind: string): number => scenes.filter((scene) => scene.kind === kind).length;
  const missing = SCENE_KINDS.filter((kind) => countOf(kind) === 0);
  const steps = scenes.flatMap(stepsOf);
  return [
    ...flag(words < least, [], `The narration has ${words} words. Teach more: it needs ${least}.`),
    ...flag(
      words > NARRATION_WORDS.most,
      [],
      `The narration has ${words} words. Cut it to ${NARRATION_WORDS.most}, or make two lessons.`,
    ),
    ...flag(missing.length > 0, [], `Add a scene of each missing \`kind\`: ${missing.join(', ')}.`),
    ...flag(
      countOf('example') === 1,
      [],
      `A lesson works ${EXAMPLES} examples. Add a scene with \`kind: example\`.`,
    ),
    ...flag(
      ![...scenes, ...steps].some(({ figure }) => figure),
      [],
      'Show the idea in a picture: give a scene a `figure`.',
    ),
    ...scenes.flatMap((scene, sceneIndex) => [
      ...flag(
        scene.kind === 'try' && !stepsOf(scene).some(({ pause }) => pause),
        ['scenes', sceneIndex],
        'Give the child time to try: add `pause: 8` to the step that asks.',
      ),
      ...(scene.steps ?? []).flatMap(({ show = '', say = '' }, index) =>
        flag(
          proseWords(show).length >= SENTENCE_WORDS &&
            proseWords(say).join(' ').includes(proseWords(show).join(' ')),
          ['scenes', sceneIndex, 'steps', index, 'show'],
          'This prints the narration. Show the thing itself, or a few key words.',
        ),
      ),
    ]),
  ];
}

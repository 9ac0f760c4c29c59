import type { ValuePath } from '../library/problem';
import type { TopicSource } from '../library/topic';
import { LINE_STYLES } from '../lessons/script';
import type { QuestionSource } from '../questions/source';
import { optionMarkup } from '../questions/written';

/** A piece of markup, and where it stands. */
export interface Passage {
  at: ValuePath;
  markup: string;
}

const passage = (at: ValuePath, markup?: string): Passage[] => (markup ? [{ at, markup }] : []);

export function notePassages({ note, tips, formulae }: TopicSource): Passage[] {
  return [
    ...passage(['note'], note),
    ...tips.flatMap((tip, index) => passage(['tips', index], tip)),
    ...formulae.flatMap((formula, index) => passage(['formulae', index], formula)),
  ];
}

export function lessonPassages({ lessons }: TopicSource): Passage[] {
  return lessons.flatMap((lesson, lessonIndex) =>
    lesson.scenes.flatMap((scene, sceneIndex) => {
      const at = ['lessons', lessonIndex, 'scenes', sceneIndex];
      const steps = (scene.steps ?? []).flatMap((step, index) =>
        (['say', ...LINE_STYLES] as const).flatMap((key) =>
          passage([...at, 'steps', index, key], step[key]),
        ),
      );
      return [...passage([...at, 'say'], scene.say), ...steps];
    }),
  );
}

export function questionPassages(source: QuestionSource): Passage[] {
  const { figure, right, wrong, slips, scheme, choose } = source;
  const wrongKey = choose ? 'slips' : 'wrong';
  return [
    ...(['ask', 'assertion', 'reason', 'hint', 'solution'] as const).flatMap((key) =>
      passage([key], source[key]),
    ),
    ...passage(['figure'], figure && optionMarkup({ figure })),
    ...passage([choose ? 'answer' : 'right'], right && optionMarkup(right)),
    ...(wrong ?? []).flatMap((option) => passage([wrongKey], optionMarkup(option))),
    ...(wrong ?? slips ?? []).flatMap(({ why }) => passage([wrong ? wrongKey : 'slips'], why)),
    ...(scheme ?? []).flatMap(({ step }, index) => passage(['scheme', index], step)),
  ];
}

const withoutFigures = (markup: string): string => markup.replace(/```figure.*?```/gs, '');

/** A formula counts as one word. */
export function countWords(markup: string): number {
  const pieces = withoutFigures(markup)
    .replace(/\$+[^$]+\$+/g, 'x')
    .split(/\s+/);
  return pieces.filter((piece) => /[\p{L}\d]/u.test(piece)).length;
}

/** The words alone, in small letters, without formulae, slots and numbers. */
export function proseWords(markup: string): string[] {
  const prose = withoutFigures(markup).replace(/\$+[^$]+\$+|«[^»]*»|:[a-z-]+:/g, ' ');
  return prose.toLowerCase().match(/[\p{L}\p{M}']+/gu) ?? [];
}

import type { QuestionSource } from './source';

type Key = keyof QuestionSource;

/** The key that makes each kind of question, the keys that it needs, and those it may have. */
const KINDS = {
  answer: { needs: ['ask'], may: ['unit', 'decimals', 'lowest', 'slips', 'choose', 'marks'] },
  right: { needs: ['ask', 'wrong'], may: ['marks'] },
  assertion: { needs: ['reason', 'verdict'], may: ['ask', 'marks'] },
  scheme: { needs: ['ask'], may: ['marks'] },
} satisfies Partial<Record<Key, { needs: Key[]; may: Key[] }>>;
export type QuestionKind = keyof typeof KINDS;

const KIND_NAMES = Object.keys(KINDS) as QuestionKind[];
const keysOf = (kind: QuestionKind): Key[] => [kind, ...KINDS[kind].needs, ...KINDS[kind].may];
const KIND_KEYS = [...new Set(KIND_NAMES.flatMap(keysOf))];
const TEMPLATE_KEYS: Key[] = ['let', 'where', 'choose', 'fractions'];

export const NUMBER_LITERAL = /^-?\d+(\.\d+|\/[1-9]\d*|(\.\d+)?e-?\d+)?$/;

export function kindOf(source: QuestionSource): QuestionKind | undefined {
  return KIND_NAMES.find((kind) => source[kind] !== undefined);
}

export function marksOf({ scheme, marks }: QuestionSource): number {
  return scheme ? scheme.reduce((total, step) => total + step.marks, 0) : (marks ?? 1);
}

/** The keys that do not go together. */
export function keyMistakes(source: QuestionSource): { key: Key; message: string }[] {
  const kind = kindOf(source);
  if (!kind) {
    return [
      { key: 'id', message: 'Give this question `answer`, `right`, `assertion` or `scheme`.' },
    ];
  }
  const has = (key: Key): boolean => source[key] !== undefined;
  const flag = (
    keys: Key[],
    isMistake: (key: Key) => boolean,
    message: string,
  ): ReturnType<typeof keyMistakes> => keys.filter(isMistake).map((key) => ({ key, message }));
  const isWritten = !source.pick;
  const numbers = { answer: [source.answer], slips: source.slips?.map(({ text }) => text ?? '') };

  return [
    ...flag(
      KINDS[kind].needs,
      (key) => !has(key),
      `A question with \`${kind}\` needs this. Add it.`,
    ),
    ...flag(
      KIND_KEYS,
      (key) => has(key) && !keysOf(kind).includes(key),
      `This does not go with \`${kind}\`. Use \`slips\` with \`answer\`, and \`wrong\` with \`right\`.`,
    ),
    ...flag(TEMPLATE_KEYS, (key) => isWritten && has(key), 'Only a template has this. Add `pick`.'),
    ...flag(
      ['answer', 'slips'],
      (key) =>
        isWritten &&
        (numbers[key as keyof typeof numbers] ?? []).some(
          (text) => text !== undefined && !NUMBER_LITERAL.test(text),
        ),
      'Without `pick`, write plain numbers such as 12, -0.5 or 3/4. For words, use `right` and `wrong`.',
    ),
    ...flag(
      ['choose'],
      (key) => has(key) && !source.slips?.length,
      'Add `slips` to be the wrong options.',
    ),
    ...flag(
      ['marks'],
      (key) => has(key) && source.marks !== marksOf(source),
      `The scheme adds up to ${marksOf(source)}. Mend it, or leave \`marks\` out.`,
    ),
  ];
}

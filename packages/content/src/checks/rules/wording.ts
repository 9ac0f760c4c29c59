import { linesOf, parseMarkup } from '../../markup';
import type { MarkupRule } from '../rule';

type Slips = [pattern: RegExp, mend: string][];

const NOT_PLURALS =
  'is|as|has|was|does|goes|its|this|his|plus|minus|less|times|across|towards|always|perhaps|thus|us|' +
  'gives|makes|means|equals|leaves|becomes|remains|stays|comes|lies|divides|fits|tells|shows|stands|' +
  'needs|takes|gets|adds|moves|carries|works|satisfies|appears|occurs|counts|belongs|sits|keeps|ms|ns';

/** What a value leaves behind when it is put in without a helper. A writer may mean to type these. */
const IN_FILLED_FORMULAE: Slips = [
  [/(?:[+-]|\\times|\\div) *-\d+/g, 'Use signed(), terms() or paren()'],
  [
    /(?<![\d.,_^]|[_^,]\{?|,\})[01](?:[a-z](?![a-z])|\\(?:sqrt|pi))/g,
    'Use poly() or terms(), or keep 0 and 1 out of the range',
  ],
];
const IN_FILLED_TEXT: Slips = [
  [/[+−×÷] −\d+/g, 'Use paren()'],
  [
    new RegExp(
      `(?<![\\d.,/:−-]|(?:and|or|to) )\\b1 (?!(?:${NOT_PLURALS})\\b)[a-z]+[^\\Wsu]s\\b`,
      'g',
    ),
    'Use plural()',
  ],
  [
    /(?<=^|\s)(?:a|(?<=^|[.?!] )A) (?!one|once|eu|and\b|or\b|is\b|in\b|of\b|at\b)(?:[aeio][a-z]+|8\d?\b|1[18]\b)/g,
    'Put "a" or "an" in the row, or reword it',
  ],
];

const IN_ANY_TEXT: Slips = [
  [/[«»]/g, 'A slot needs both marks, and works only in a question with `pick`'],
  [/\\[a-z]{2,}|[_^]\{/gi, 'Put TeX between dollar signs'],
  [/\*\*/g, 'Close the bold, with no space inside the stars'],
];

/** Text reads well: no "+ −3", "1x" or "1 mangoes", and no markup left showing. */
export const wording: MarkupRule = (markup, written) => {
  if (/[^\P{Cc}\n]/u.test(markup)) {
    return ['Double quotes turned a backslash into a hidden character. Use single quotes.'];
  }
  const blocks = parseMarkup(markup);
  const runs = [...blocks, ...blocks.flatMap(linesOf).flat()];
  const formulae = runs.flatMap((run) => (run.type === 'math' ? run.tex : []));
  const texts = runs.flatMap((run) => (run.type === 'text' ? run.text : []));
  const find = (pieces: string[], slips: Slips, isMeant: (found: string) => boolean): string[] =>
    slips.flatMap(([pattern, mend]) => {
      const found = pieces
        .flatMap((piece) => piece.match(pattern) ?? [])
        .find((one) => !isMeant(one));
      return found ? `"${found}" reads badly. ${mend}.` : [];
    });
  const isTyped = (found: string): boolean => written.includes(found);
  const outsideCode = markup.replace(/```.*?```|`[^`]*`|\\\$/gs, '');
  const isUnpaired =
    texts.some((text) => text.includes('$')) &&
    /\$/.test(outsideCode.replace(/\$\$[^$]+\$\$|\$[^$\n]+\$/g, ''));
  return [
    ...find(formulae, IN_FILLED_FORMULAE, isTyped),
    ...find(texts, IN_FILLED_TEXT, isTyped),
    ...find(texts, IN_ANY_TEXT, (found) => !outsideCode.includes(found)),
    ...(isUnpaired ? ['A $ has no partner on its line. Close the formula, or write \\$.'] : []),
  ];
};

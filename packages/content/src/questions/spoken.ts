import { speakMarkup } from '../speech';
import type { QuestionRow } from './row';

const FIGURE = /```figure.*?```/gs;
/** Pictures in a row are there to be counted or compared, and naming each would do it for the child. */
const PICTURE_ROW = /(?::[a-z][a-z0-9-]+:\s*){2,}/g;

const wordsOf = (spoken: string): string =>
  ` ${spoken
    .toLowerCase()
    .match(/[a-z]+/g)
    ?.join(' ')} `;

function speak(markup: string): string {
  const lines = markup.replace(FIGURE, '').replace(PICTURE_ROW, ' ').split('\n');
  return lines
    .filter((line) => /[\p{L}\d]/u.test(line))
    .map((line) => speakMarkup(line))
    .join(' ');
}

/** What is read to a child who cannot read. An option that must stay silent is an empty string. */
export function spokenOf(
  stemMarkup: string,
  { options, answerKey }: Pick<QuestionRow, 'options' | 'answerKey'>,
): NonNullable<QuestionRow['spoken']> {
  const stem = speak(stemMarkup);
  const names = options.map(speak);
  const isInStem = names.map((name) => wordsOf(stem).includes(wordsOf(name)));
  // After "Tap the mango", naming the options would point at the answer.
  const givesAway = isInStem[Number(answerKey)] && isInStem.filter(Boolean).length === 1;
  return { stem, options: givesAway || names.includes('') ? names.map(() => '') : names };
}

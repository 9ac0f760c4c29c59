import { unspeakableIn } from '../../speech';
import { flag, type QuestionRule } from '../rule';

/** A child who cannot read hears the whole question but not its answer, and types only digits. */
export const readAloud: QuestionRule = ({ row: { spoken, type, answerKey }, source }) => {
  if (!spoken) return [];
  const at = [source.say ? 'say' : 'ask'];
  // The phone's own voice reads these, and it knows the letters of every script.
  const signs = unspeakableIn(
    [spoken.stem, ...spoken.options].join(' ').replace(/[\p{L}\p{M}।]/gu, ''),
  );
  return [
    ...flag(!spoken.stem.trim(), at, 'There is nothing to read aloud. Add `say`.'),
    ...flag(
      signs.length > 0,
      at,
      `A voice cannot say ${signs.join(' ')}. Put the question in words, in \`say\`.`,
    ),
    ...flag(source.say?.includes('«answer»'), at, 'This says the answer aloud. Leave it out.'),
    ...flag(
      type === 'numeric' && !/^\d+$/.test(answerKey ?? ''),
      ['answer'],
      `Up to class 2 a child types only digits, not ${answerKey}. Change the values, or offer options.`,
    ),
  ];
};

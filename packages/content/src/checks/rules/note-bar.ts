import { countWords } from '../passages';
import { flag, type TopicRule } from '../rule';

const NOTE_WORDS = { least: 100, most: 300 };
const TIPS_AND_FORMULAE = 2;

export const noteBar: TopicRule = ({ note, tips, formulae }) => {
  const words = countWords(note);
  const { least, most } = NOTE_WORDS;
  return [
    ...flag(
      words < least || words > most,
      ['note'],
      `The note has ${words} words. Make it ${least} to ${most}.`,
    ),
    ...flag(
      tips.length === 0 || tips.length + formulae.length < TIPS_AND_FORMULAE,
      ['tips'],
      'Give the topic two or more `tips` and `formulae`, with at least one tip.',
    ),
  ];
};

import type { Question, RichText } from '@study/shared';
import type { QuestionRow } from '../questions/row';
import type { NamedImage } from './images';
import { Typesetter } from './typesetter';

/** Throws, saying why, at a formula, picture or figure that cannot be drawn. */
export function typeset(markup: string): { richText: RichText; images: NamedImage[] } {
  const typesetter = new Typesetter();
  return { richText: typesetter.text(markup), images: typesetter.images };
}

/** A row of the questions table as the phone gets it. */
export function finishQuestion(row: Omit<QuestionRow, 'nodeId' | 'seed'>): {
  question: Question;
  images: NamedImage[];
} {
  const typesetter = new Typesetter();
  const {
    id,
    familyId,
    topicId,
    type,
    marks,
    difficulty,
    form,
    answerKey,
    spoken,
    scene,
    sourceYear,
  } = row;
  const question = {
    ...{
      id,
      familyId,
      topicId,
      type,
      marks,
      difficulty,
      form,
      answerKey,
      spoken,
      scene,
      sourceYear,
    },
    stem: typesetter.text(row.stem),
    options: row.options.map((option) => typesetter.text(option)),
    hint: typesetter.text(row.hint),
    solution: typesetter.text(row.solution),
    slips: row.slips.map(({ response, why }) => ({ response, why: typesetter.text(why) })),
    scheme: row.scheme.map(({ step, marks }) => ({ step: typesetter.text(step), marks })),
  };
  return { question, images: typesetter.images };
}

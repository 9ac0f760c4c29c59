import { createRandom, shuffle } from '@study/engine';
import { contentHash, stableId } from '../library/ids';
import { figureMarkup } from '../markup';
import type { QuestionRow, QuestionTemplate } from './row';
import { VERDICTS, type Option, type QuestionSource } from './source';
import { marksOf } from './source-rules';
import { spokenOf } from './spoken';

type Answering = Pick<QuestionRow, 'type' | 'options' | 'answerKey' | 'form' | 'slips'>;

/** In the order of `VERDICTS`, which is the order in which the boards print them. */
const VERDICT_OPTIONS = [
  'Both A and R are true, and R explains A.',
  'Both A and R are true, but R does not explain A.',
  'A is true, but R is false.',
  'A is false, but R is true.',
];

/** The row of a question that has no values left to fill in. */
export function writtenRow(template: QuestionTemplate): QuestionRow {
  const { source, readAloud, familyId, nodeId, topicId, scene } = template;
  const stem = stemOf(source);
  const answering = answeringOf(source, stem);
  const content = {
    ...answering,
    stem,
    hint: source.hint ?? '',
    solution: source.solution,
    scheme: (source.scheme ?? []).map(({ step, marks }) => ({ step, marks })),
    spoken: readAloud ? spokenOf(source.say ?? stem, answering) : null,
    difficulty: source.difficulty,
    marks: marksOf(source),
  };
  const id = stableId(familyId, nodeId, scene?.sceneId ?? '', contentHash(content));
  return { id, familyId, nodeId, topicId, scene, ...content, sourceYear: null, seed: null };
}

export function optionMarkup({ text = '', figure }: Option): string {
  return figure ? figureMarkup(JSON.parse(figure)) : text;
}

function stemOf({ ask, assertion, reason, figure }: QuestionSource): string {
  const parts = [
    ask,
    assertion && `**Assertion (A):** ${assertion}`,
    reason && `**Reason (R):** ${reason}`,
    figure && optionMarkup({ figure }),
  ];
  return parts.filter(Boolean).join('\n\n');
}

function answeringOf(source: QuestionSource, stem: string): Answering {
  const { answer, right, wrong = [], verdict, slips = [], unit, decimals, lowest } = source;
  const none = { options: [], answerKey: null, form: {}, slips: [] };
  if (answer !== undefined) {
    return {
      ...none,
      type: 'numeric',
      answerKey: answer,
      form: {
        ...(unit !== undefined && { unit }),
        ...(decimals !== undefined && { decimals }),
        ...(lowest && { lowestTerms: true }),
      },
      slips: slips.flatMap(({ text, why }) => (text && why ? [{ response: text, why }] : [])),
    };
  }
  if (verdict) {
    const answerKey = String(VERDICTS.indexOf(verdict));
    return { ...none, type: 'mcq', options: VERDICT_OPTIONS, answerKey };
  }
  if (!right) return { ...none, type: 'subjective' };

  const unshuffled = [right, ...wrong];
  const seed = parseInt(contentHash([stem, unshuffled.map(optionMarkup)]).slice(0, 8), 16);
  const options = shuffle(unshuffled, createRandom(seed));
  return {
    ...none,
    type: 'mcq',
    options: options.map(optionMarkup),
    answerKey: String(options.indexOf(right)),
    slips: options.flatMap(({ why }, index) => (why ? [{ response: String(index), why }] : [])),
  };
}

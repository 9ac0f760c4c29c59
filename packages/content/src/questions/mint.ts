import { createRandom } from '@study/engine';
import { contentHash } from '../library/ids';
import { computeSlips, keyText, optionOf, rounded, type Computed } from './computed-answer';
import { drawValues } from './draw';
import { NoValueError } from './expressions/numbers';
import { describe } from './expressions/values';
import { fillFigure, fillText, valueOf, withValue, type Filling } from './fill';
import type { QuestionRow, QuestionTemplate } from './row';
import type { Option, QuestionSource } from './source';
import { optionMarkup, writtenRow } from './written';

const MAX_DRAWS = 2000;
const WRONG_OPTIONS = 3;
/** One variant in this many is kept back for papers. */
const RESERVED_ONE_IN = 8;
const SEED_STRIDE = 1_000_003;

export interface Variant {
  /** The template as a written question. */
  source: QuestionSource;
  /** The values behind it. `answer`, if there is one, is not yet rounded. */
  filling: Filling;
  /** The slips that differ from the answer. */
  slips: Computed[];
}

function variantRow(template: QuestionTemplate, seed: number): QuestionRow {
  return writtenRow({ ...template, source: drawVariant(template.source, seed).source });
}

/** By the question and its answer alone, so that other wrong options do not make it a new one. */
function isReserved({ stem, options, answerKey }: QuestionRow): boolean {
  const hash = contentHash([stem, options[Number(answerKey)] ?? answerKey]);
  return parseInt(hash.slice(0, 8), 16) % RESERVED_ONE_IN === 0;
}

/** The same template and seed always give the same question. It passes over reserved variants. */
export function mintVariant(template: QuestionTemplate, seed: number): QuestionRow {
  let row = variantRow(template, seed);
  for (let again = 1; template.reservesVariants && again < 20 && isReserved(row); again++) {
    row = variantRow(template, seed + again * SEED_STRIDE);
  }
  return { ...row, seed };
}

/** A variant that practice never gives, if that seed draws one. */
export function mintReservedVariant(
  template: QuestionTemplate,
  seed: number,
): QuestionRow | undefined {
  const row = variantRow(template, seed);
  return isReserved(row) ? { ...row, seed } : undefined;
}

/** Draws again until the values meet `where`, and every expression and option works with them. */
export function drawVariant(source: QuestionSource, seed: number): Variant {
  const random = createRandom(seed);
  for (let draws = 1; ; draws++) {
    try {
      return variantOf(source, drawValues(source, random));
    } catch (error) {
      if (!(error instanceof NoValueError)) throw error;
      if (draws < MAX_DRAWS) continue;
      const mend = 'Pick the tidy values first, and work out the rest in `let`.';
      throw new Error(`No luck in ${MAX_DRAWS} draws. ${error.message} ${mend}`, { cause: error });
    }
  }
}

function variantOf(source: QuestionSource, drawn: Filling): Variant {
  if (source.answer === undefined) {
    const written = fillWording(source, drawn);
    const right = source.right && fillOption(source.right, drawn);
    const wrong = source.wrong?.map((option) => fillOption(option, drawn));
    const choices = right && wrong && { right, wrong: enoughWrong(right, wrong, wrong.length) };
    return { source: { ...written, ...choices }, filling: drawn, slips: [] };
  }

  const value = valueOf(source.answer, drawn);
  const filling = withValue(drawn, 'answer', value);
  const shown = withValue(drawn, 'answer', rounded(value, source));
  const asOption = (computed: Computed): Option => {
    const why = computed.why && fillText(computed.why, shown);
    return source.choose
      ? optionOf({ ...computed, why }, source, shown)
      : { text: keyText(computed.value, source, shown), why };
  };
  const right = asOption({ value });
  if (right.text === undefined) {
    throw new Error(
      `The answer ${describe(value)} cannot be typed exactly. Add \`decimals\` or \`choose\`.`,
    );
  }
  const candidates = computeSlips(source, filling)
    .map((slip) => ({ ...asOption(slip), slip }))
    .filter(({ text }) => text !== undefined);
  const wrong = source.choose
    ? enoughWrong(right, candidates, source.slips?.length ?? 0)
    : distinctFrom(right, candidates);
  const answering = source.choose
    ? { answer: undefined, right, wrong }
    : { answer: right.text, slips: wrong };
  return {
    source: { ...fillWording(source, shown), ...answering },
    filling,
    slips: wrong.map(({ slip }) => slip),
  };
}

function fillWording(source: QuestionSource, filling: Filling): QuestionSource {
  const fill = (text: string | undefined): string | undefined => text && fillText(text, filling);
  return {
    ...source,
    ask: fill(source.ask),
    say: fill(source.say),
    unit: fill(source.unit),
    assertion: fill(source.assertion),
    reason: fill(source.reason),
    hint: fill(source.hint),
    solution: fillText(source.solution, filling),
    figure: source.figure && fillFigure(source.figure, filling),
    scheme: source.scheme?.map(({ step, marks }) => ({ step: fillText(step, filling), marks })),
  };
}

function fillOption({ text, figure, why }: Option, filling: Filling): Option {
  return {
    text: text && fillText(text, filling),
    figure: figure && fillFigure(figure, filling),
    why: why && fillText(why, filling),
  };
}

/** Drops each option that reads the same as the right one, or as one before it. */
function distinctFrom<Wrong extends Option>(right: Option, wrong: Wrong[]): Wrong[] {
  const seen = [right, ...wrong].map(optionMarkup);
  return wrong.filter((option, at) => seen.indexOf(optionMarkup(option)) === at + 1);
}

function enoughWrong<Wrong extends Option>(
  right: Option,
  wrong: Wrong[],
  written: number,
): Wrong[] {
  const distinct = distinctFrom(right, wrong).slice(0, WRONG_OPTIONS);
  if (distinct.length >= Math.min(written, WRONG_OPTIONS)) return distinct;
  throw new NoValueError('Some options come out the same. Add a spare wrong one.');
}

import { describe } from '../questions/expressions/values';
import { drawVariant, type Variant } from '../questions/mint';
import type { QuestionSource } from '../questions/source';
import { unplacedTemplate } from '../library/placement';
import { writtenRow } from '../questions/written';
import { checkPassages } from './check-passages';
import { questionPassages } from './passages';
import { flag, messageOf, type Finding, type QuestionRule } from './rule';
import { answerForm } from './rules/answer-form';
import { keys } from './rules/keys';
import { options } from './rules/options';
import { readAloud } from './rules/read-aloud';

const RULES: QuestionRule[] = [keys, options, answerForm, readAloud];

const LEAST_VARIANTS = 4;
/** With fewer seeds than this, a sound template could repeat itself by chance. */
const SEEDS_TO_JUDGE_VARIETY = 50;

export interface QuestionCheck {
  seeds: number;
  readAloud: boolean;
}

/** A template's findings are those of its first faulty variant, and name that variant's values. */
export function checkQuestion(
  source: QuestionSource,
  { seeds, readAloud }: QuestionCheck,
): Finding[] {
  const written = stringsIn(source).join('\n');
  const seen = new Set<string>();
  const checkVariant = (variant: Variant): Finding[] => {
    const row = writtenRow(unplacedTemplate(variant.source, readAloud));
    if (seen.has(row.id)) return [];
    seen.add(row.id);
    const sample = { source, variant, row };
    return [
      ...RULES.flatMap((rule) => rule(sample)),
      ...checkPassages(questionPassages(variant.source), written),
    ];
  };

  try {
    if (!source.pick)
      return checkVariant({ source, filling: { scope: new Map(), fractions: false }, slips: [] });
    for (let seed = 1; seed <= seeds; seed++) {
      const variant = drawVariant(source, seed);
      const findings = checkVariant(variant);
      if (findings.length === 0) continue;
      const values = [...variant.filling.scope].map(
        ([name, value]) => `${name} = ${describe(value)}`,
      );
      return findings.map(({ at, message }) => ({
        at,
        message: `${message} (With ${values.join(', ')}.)`,
      }));
    }
  } catch (error) {
    return [{ at: placeOf(messageOf(error), source), message: messageOf(error) }];
  }
  return flag(
    seeds >= SEEDS_TO_JUDGE_VARIETY && seen.size < LEAST_VARIANTS,
    ['pick'],
    `This template has only ${seen.size} variant(s). Widen \`pick\` to give ${LEAST_VARIANTS} or more.`,
  );
}

function stringsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value ? Object.values(value).flatMap(stringsIn) : [];
}

/** The key that holds the expression which an error quotes. */
function placeOf(message: string, source: QuestionSource): string[] {
  const expression = /«(.*?)»/s.exec(message)?.[1];
  const [key] =
    Object.entries(source).find(([, value]) =>
      stringsIn(value).some((text) => text === expression || text.includes(`«${expression}»`)),
    ) ?? [];
  return key ? [key] : [];
}

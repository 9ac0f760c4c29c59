import { marksOf as itemMarks } from '@study/engine';
import type { PaperItem } from '@study/shared';
import { placeQuestion, type PlacedTopic } from '../library/placement';
import { figureMarkup } from '../markup';
import { mintReservedVariant, mintVariant } from '../questions/mint';
import type { QuestionRow, QuestionTemplate } from '../questions/row';
import type { QuestionSource } from '../questions/source';
import { kindOf, marksOf } from '../questions/source-rules';
import { writtenRow } from '../questions/written';
import type { CaseSource, PapersSource, Slot } from './source';

export type PaperQuestionRow = QuestionRow & { examOnly: boolean };

export interface Drawn {
  item: PaperItem<string>;
  rows: PaperQuestionRow[];
}

/** A question, template or case that a paper may be filled from. */
export interface Stock extends Slot {
  chapter: string;
  topicId: string;
  difficulty: number;
  /** From the papers file, and not from the topic. */
  writtenForExams: boolean;
  /** What it can give, each once. An objective question is worth whatever its slot is. */
  supply: Iterator<Drawn, void>;
}

export interface ExaminedTopic extends PlacedTopic {
  topicId: string;
  chapter: string;
}

/** A template that gives nothing new in this many seeds running has run dry. */
const DRY_SEEDS = 80;

export function fits({ kind, marks }: Stock, slot: Slot): boolean {
  if (slot.kind === 'objective') return kind === 'mcq' || kind === 'numeric';
  return kind === slot.kind && (marks === slot.marks || (kind !== 'written' && kind !== 'case'));
}

function slotKindOf(source: QuestionSource): Slot['kind'] {
  const kind = kindOf(source);
  if (kind === 'scheme') return 'written';
  if (kind === 'assertion') return 'assertion';
  return kind === 'answer' && !source.choose ? 'numeric' : 'mcq';
}

const itemOf = ({ id, marks }: QuestionRow): PaperItem<string> => ({
  type: 'question',
  questionId: id,
  marks,
});

function* variantsOf(mint: (seed: number) => QuestionRow | undefined): Generator<QuestionRow> {
  const given = new Set<string>();
  for (let seed = 0, lastNew = 0; seed - lastNew < DRY_SEEDS; seed++) {
    const row = mint(seed);
    if (!row || given.has(row.id)) continue;
    given.add(row.id);
    lastNew = seed;
    yield row;
  }
}

function* supplyOf(rows: () => Iterable<QuestionRow>, examOnly: boolean): Generator<Drawn, void> {
  for (const row of rows()) yield { item: itemOf(row), rows: [{ ...row, examOnly }] };
}

/** An exam-only question has a family of its own, whatever ids its topic uses. */
export function placeExamQuestion(
  topic: PlacedTopic,
  source: QuestionSource,
  within = '',
): QuestionTemplate {
  const placed = placeQuestion(topic, { ...source, id: `exam/${within}/${source.id}` });
  return { ...placed, reservesVariants: false };
}

function allRowsOf(template: QuestionTemplate): Iterable<QuestionRow> {
  return template.source.pick
    ? variantsOf((seed) => mintVariant(template, seed))
    : [writtenRow(template)];
}

/** In a board year, a topic gives a paper only what practice never shows. */
function topicSupply(template: QuestionTemplate): Stock['supply'] {
  if (!template.reservesVariants) return supplyOf(() => allRowsOf(template), false);
  const { pick, scheme } = template.source;
  // Practice asks objective questions only.
  if (scheme) return supplyOf(() => allRowsOf(template), true);
  return supplyOf(
    () => (pick ? variantsOf((seed) => mintReservedVariant(template, seed)) : []),
    true,
  );
}

export function passageOf({ passage, figure }: CaseSource): string | null {
  return [passage, figure && figureMarkup(figure)].filter(Boolean).join('\n\n') || null;
}

function caseStock(topic: ExaminedTopic, source: CaseSource): Stock {
  const rowsOf = (sources: QuestionSource[] = []): PaperQuestionRow[] =>
    sources.map((part) => ({
      ...writtenRow(placeExamQuestion(topic, part, source.id)),
      examOnly: true,
    }));
  const [parts, either] = [rowsOf(source.parts), rowsOf(source.either)];
  const items = parts.map(itemOf);
  if (source.either)
    items.push({ type: 'group', passage: null, choose: 1, items: either.map(itemOf) });
  const item = { type: 'group' as const, passage: passageOf(source), choose: null, items };
  return {
    kind: 'case',
    marks: itemMarks(item),
    chapter: topic.chapter,
    topicId: topic.topicId,
    difficulty: Math.max(...parts.map(({ difficulty }) => difficulty)),
    writtenForExams: true,
    supply: [{ item, rows: [...parts, ...either] }].values(),
  };
}

export function stockOf(topic: ExaminedTopic, { questions, cases }: PapersSource): Stock[] {
  const { chapter, topicId } = topic;
  const stock = (source: QuestionSource, writtenForExams: boolean): Stock => ({
    kind: slotKindOf(source),
    marks: marksOf(source),
    chapter,
    topicId,
    difficulty: source.difficulty,
    writtenForExams,
    supply: writtenForExams
      ? supplyOf(() => allRowsOf(placeExamQuestion(topic, source)), true)
      : topicSupply(placeQuestion(topic, source)),
  });
  return [
    ...topic.topic.questions.map((source) => stock(source, false)),
    ...(questions[topicId] ?? []).map((source) => stock(source, true)),
    ...(cases[topicId] ?? []).map((source) => caseStock(topic, source)),
  ];
}

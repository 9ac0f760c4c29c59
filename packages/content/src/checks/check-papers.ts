import { ageBandOf, markupPaperSchema, PAPER_LIMITS } from '@study/shared';
import type { Library } from '../library/load';
import type { SourceFile } from '../library/source-file';
import { classOfFile, type SyllabusSource } from '../library/syllabus';
import { findScenes } from '../library/topic';
import { assemblePapers } from '../papers/assemble';
import { examQuestionsOf } from '../papers/exam-questions';
import type { Blueprint, PapersSource, Slot, SlotGroup } from '../papers/source';
import { checkPassages } from './check-passages';
import { checkQuestion, type QuestionCheck } from './check-question';
import { flag, messageOf, type Finding } from './rule';

type Slots = Pick<SlotGroup, 'choose' | 'items'>;

function marksOf(node: Slot | Slots): number {
  if (!('items' in node)) return node.marks;
  const all = node.items.map(marksOf);
  return node.choose === null ? all.reduce((a, b) => a + b) : node.choose * Math.max(...all);
}

function groupsIn({ items }: Slots): SlotGroup[] {
  return items.flatMap((item) => ('items' in item ? [item, ...groupsIn(item)] : []));
}

function isUnfair({ choose, items }: Slots): boolean {
  return choose !== null && (choose >= items.length || new Set(items.map(marksOf)).size > 1);
}

function blueprintFindings(
  blueprint: Blueprint,
  index: number,
  syllabus: SyllabusSource,
): Finding[] {
  const at = ['papers', index];
  const sections = blueprint.sections.map(({ any = null, questions }) => ({
    choose: any,
    items: questions,
  }));
  const total = marksOf({
    choose: null,
    items: sections.map((section) => ({ ...section, passage: null })),
  });
  const unknown = [blueprint, ...blueprint.sections]
    .flatMap(({ chapters = [] }) => chapters)
    .find((title) => !syllabus.chapters.some((chapter) => chapter.title === title));
  return [
    ...flag(
      total !== blueprint.marks,
      [...at, 'marks'],
      `The sections add up to ${total}: ${sections.map(marksOf).join(' + ')}.`,
    ),
    ...flag(unknown, at, `The syllabus has no chapter "${unknown}".`),
    ...sections.flatMap((section, order) => {
      const place = [...at, 'sections', order];
      const groups = [...new Set(groupsIn(section))];
      return [
        ...flag(
          [section, ...groups].some(isUnfair),
          place,
          'A choice must offer more than `any` asks for, all of equal marks.',
        ),
        ...checkPassages(
          groups.flatMap(({ passage }) => (passage ? { at: place, markup: passage } : [])),
        ),
      ];
    }),
  ];
}

function questionFindings(
  data: PapersSource,
  library: Library,
  syllabus: SyllabusSource,
  check: QuestionCheck,
): Finding[] {
  return examQuestionsOf(data).flatMap(({ topicId, at, source, passage }) => {
    const isListed = syllabus.chapters.some(({ topics }) => topics.includes(topicId));
    if (!isListed || !library.topics.has(topicId))
      return flag(true, at, `This syllabus has no topic ${topicId}.`);
    const topic = library.topics.openIfSound(topicId)?.data;
    const isSceneLost = topic && source.scene && findScenes(topic, source.scene).length !== 1;
    return [
      ...flag(
        isSceneLost,
        [...at, 'scene'],
        `"${source.scene}" does not name one scene of ${topicId}.`,
      ),
      ...flag(
        passage && check.readAloud,
        at,
        'A passage is not read aloud, so this class cannot have one.',
      ),
      ...checkPassages(passage ? [{ at: at.slice(0, -2), markup: passage }] : []),
      ...checkQuestion(source, check).map((finding) => ({
        ...finding,
        at: [...at, ...finding.at],
      })),
    ];
  });
}

function assemblyFindings(library: Library, id: string): Finding[] {
  try {
    const { mocks, shortages } = assemblePapers(library, id);
    const tooBig = mocks.find(({ paper }) => !markupPaperSchema.safeParse(paper).success);
    const { items, groupDepth } = PAPER_LIMITS;
    return [
      ...shortages,
      ...flag(
        tooBig,
        ['papers'],
        `${tooBig?.title} has a list of over ${items} questions, or parts over ${groupDepth} deep.`,
      ),
    ];
  } catch (error) {
    return flag(
      true,
      ['papers'],
      `Mend this subject's topics first: ${messageOf(error).split('\n')[0]}`,
    );
  }
}

/** Each blueprint adds up and can be filled, and each exam-only question is as sound as a topic's. */
export function checkPapers(
  { id, data }: SourceFile<PapersSource>,
  library: Library,
  seeds: number,
): Finding[] {
  const readAloud = ageBandOf(classOfFile(library.papers, id).classLevel) === 'early';
  const syllabus = library.syllabuses.has(id) && library.syllabuses.openIfSound(id)?.data;
  if (!syllabus) return flag(true, ['papers'], `These papers need a sound syllabus/${id}.yaml.`);
  const findings = [
    ...data.papers.flatMap((blueprint, index) => blueprintFindings(blueprint, index, syllabus)),
    ...questionFindings(data, library, syllabus, { seeds, readAloud }),
  ];
  return findings.length > 0 ? findings : assemblyFindings(library, id);
}

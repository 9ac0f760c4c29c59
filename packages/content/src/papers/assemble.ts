import { createRandom, meanOf, questionIdsOf, totalMarks } from '@study/engine';
import type { Paper } from '@study/shared';
import { stableId, subjectNodeId, topicNodeId } from '../library/ids';
import type { Library } from '../library/load';
import type { ValuePath } from '../library/problem';
import { classOfFile, type SchoolClass } from '../library/syllabus';
import { OutOfQuestions, PaperSetter } from './setter';
import { stockOf, type ExaminedTopic, type PaperQuestionRow } from './stock';

export interface MockRecord extends SchoolClass {
  id: string;
  subjectNodeId: string;
  title: string;
  year: number;
  durationMin: number;
  paper: Paper<string>;
  questionIds: string[];
  totalMarks: number;
}

export interface AssembledPapers {
  mocks: MockRecord[];
  questions: PaperQuestionRow[];
  /** One for each blueprint that could not give all its copies. */
  shortages: { at: ValuePath; message: string }[];
}

/** The written topics of the syllabus that has the same path as the papers file. */
function examinedTopics(library: Library, id: string): ExaminedTopic[] {
  const { classLevel } = classOfFile(library.papers, id);
  return library.syllabuses.open(id).data.chapters.flatMap(({ title: chapter, topics }) =>
    topics
      .filter((topicId) => library.topics.has(topicId))
      .map((topicId) => {
        const topic = library.topics.open(topicId).data;
        return { topicId, chapter, nodeId: topicNodeId(id, topicId), classLevel, topic };
      }),
  );
}

/** The same library always gives the same papers, and no two of a file share a question. */
export function assemblePapers(library: Library, id: string): AssembledPapers {
  const file = library.papers.open(id);
  const { chapters, year: schoolYear } = library.syllabuses.open(id).data;
  const stock = new Set(examinedTopics(library, id).flatMap((topic) => stockOf(topic, file.data)));
  const usualWeight =
    meanOf(
      chapters.flatMap(({ weight }) => weight ?? []),
      (weight) => weight,
    ) || 1;
  const weights = new Map(chapters.map(({ title, weight }) => [title, weight ?? usualWeight]));
  const subject = {
    ...classOfFile(library.papers, id),
    subjectNodeId: subjectNodeId(id),
    // The exam of the school year 2026-27 is in 2027.
    year: parseInt(schoolYear) + 1,
  };
  const assembled: AssembledPapers = { mocks: [], questions: [], shortages: [] };

  file.data.papers.forEach((blueprint, index) => {
    for (let copy = 1; copy <= blueprint.copies; copy++) {
      const mockId = stableId('mock', id, blueprint.id, copy);
      const setter = new PaperSetter(
        stock,
        weights,
        createRandom(parseInt(mockId.slice(0, 8), 16)),
      );
      try {
        const paper = setter.set(blueprint);
        assembled.questions.push(...setter.rows);
        assembled.mocks.push({
          ...subject,
          id: mockId,
          title: blueprint.copies > 1 ? `${blueprint.title} ${copy}` : blueprint.title,
          durationMin: blueprint.minutes,
          paper,
          questionIds: paper.sections.flatMap(questionIdsOf),
          totalMarks: totalMarks(paper),
        });
      } catch (error) {
        if (!(error instanceof OutOfQuestions)) throw error;
        const { slot, sectionIndex } = error;
        const message = `Copy ${copy} runs out of "${slot.kind} ${slot.marks}". Write more, or ask for fewer copies.`;
        assembled.shortages.push({ at: ['papers', index, 'sections', sectionIndex], message });
        return;
      }
    }
  });
  return assembled;
}

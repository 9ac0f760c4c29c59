import type { NoteKind } from '@study/shared';
import { estimateDuration, type LessonScript } from '../lessons';
import { assemblePapers } from '../papers/assemble';
import { writtenRow } from '../questions/written';
import { stableId, subjectNodeId, topicNodeId } from './ids';
import type { Library } from './load';
import { lessonIdOf, lessonNodeId, placeQuestion, type PlacedTopic } from './placement';
import type { LibraryRecords, NodeRecord, NoteRecord } from './records';
import { classOfFile, type SchoolClass } from './syllabus';

/** Subjects whose key is here come first, in this order. The rest follow by file name. */
// prettier-ignore
const SUBJECT_ORDER = ['maths', 'science', 'evs', 'physics', 'chemistry', 'biology', 'english', 'social-science', 'history', 'civics', 'geography', 'economics'];

/** Estimating speaks the whole script, so it is done once however many boards share it. */
const durations = new WeakMap<LessonScript, number>();

type NodeFields = Pick<NodeRecord, 'id' | 'parentId' | 'kind' | 'title' | 'order'> &
  Partial<NodeRecord>;

/**
 * The library as catalogue rows, for every board and class or only some. Chapters and subjects
 * with no topic yet are left out. Throws a `LibraryError` at a file that breaks its schema.
 */
export function expandLibrary(library: Library, only: Partial<SchoolClass> = {}): LibraryRecords {
  const records: LibraryRecords = {
    nodes: [],
    lessons: [],
    notes: [],
    templates: [],
    questions: [],
    mocks: [],
    paperQuestions: [],
  };
  for (const schoolClass of classesOf(library, only)) addClass(records, library, schoolClass);
  return records;
}

type ClassFiles = SchoolClass & { syllabusIds: string[] };

function classesOf({ syllabuses }: Library, only: Partial<SchoolClass>): ClassFiles[] {
  const classes = new Map<string, ClassFiles>();
  for (const id of syllabuses.ids) {
    const { board, classLevel } = classOfFile(syllabuses, id);
    if (board !== (only.board ?? board) || classLevel !== (only.classLevel ?? classLevel)) continue;
    const earlier = classes.get(board + classLevel)?.syllabusIds ?? [];
    classes.set(board + classLevel, { board, classLevel, syllabusIds: [...earlier, id] });
  }
  return [...classes.values()];
}

function addClass(records: LibraryRecords, library: Library, files: ClassFiles): void {
  const { board, classLevel, syllabusIds } = files;
  const addNode = (fields: NodeFields): void => {
    const blank = { subjectKey: null, textbook: null, provisional: false, weight: null, needs: [] };
    records.nodes.push({ board, classLevel, ...blank, ...fields });
  };
  const written = (topicIds: string[]): string[] => topicIds.filter((id) => library.topics.has(id));
  const subjects = syllabusIds
    .map((id) => library.syllabuses.open(id))
    .map(({ id, data }) => ({
      id,
      data,
      topicIds: written(data.chapters.flatMap((c) => c.topics)),
    }))
    .filter(({ topicIds }) => topicIds.length > 0)
    .sort((a, b) => subjectRank(a.data.subject) - subjectRank(b.data.subject));

  subjects.forEach((subject, subjectOrder) => {
    const { title, subject: subjectKey, textbook, provisional, chapters } = subject.data;
    const subjectId = subjectNodeId(subject.id);
    const details = { title, subjectKey, textbook, provisional };
    addNode({ id: subjectId, parentId: null, kind: 'subject', order: subjectOrder, ...details });

    if (library.papers.has(subject.id)) {
      const { mocks, questions } = assemblePapers(library, subject.id);
      records.mocks.push(...mocks);
      records.paperQuestions.push(...questions);
    }

    // A prerequisite may sit in another subject of the class, as a graph in maths does for physics.
    const nodeOfNeed = (topicId: string): string[] => {
      const home = [subject, ...subjects].find(({ topicIds }) => topicIds.includes(topicId));
      return home ? [topicNodeId(home.id, topicId)] : [];
    };

    chapters.forEach(({ title, weight = null, topics }, order) => {
      const topicIds = written(topics);
      if (topicIds.length === 0) return;
      const chapterId = stableId('chapter', subject.id, title);
      addNode({ id: chapterId, parentId: subjectId, kind: 'chapter', title, order, weight });

      topicIds.forEach((topicId, order) => {
        const topic = library.topics.open(topicId).data;
        const placed = { nodeId: topicNodeId(subject.id, topicId), classLevel, topic };
        const details = { title: topic.title, order, needs: topic.needs.flatMap(nodeOfNeed) };
        addNode({ id: placed.nodeId, parentId: chapterId, kind: 'topic', ...details });
        addLessons(records, placed, addNode);
        records.notes.push(...notesOf(placed));
        addQuestions(records, placed);
      });
    });
  });
}

function subjectRank(key: string): number {
  return SUBJECT_ORDER.includes(key) ? SUBJECT_ORDER.indexOf(key) : SUBJECT_ORDER.length;
}

function addLessons(
  records: LibraryRecords,
  placed: PlacedTopic,
  addNode: (fields: NodeFields) => void,
): void {
  placed.topic.lessons.forEach((script, order) => {
    const { title } = script;
    const nodeId = lessonNodeId(placed, order);
    if (nodeId !== placed.nodeId) {
      addNode({ id: nodeId, parentId: placed.nodeId, kind: 'subtopic', title, order });
    }
    const durationSec = durations.get(script) ?? Math.round(estimateDuration(script));
    durations.set(script, durationSec);
    records.lessons.push({
      id: lessonIdOf(placed, order),
      nodeId,
      title,
      order,
      script,
      durationSec,
    });
  });
}

function notesOf({ nodeId, topic }: PlacedTopic): NoteRecord[] {
  const ofKind = (kind: NoteKind, bodies: string[]): NoteRecord[] =>
    bodies.map((bodyRich, order) => ({
      id: stableId(nodeId, kind, order),
      nodeId,
      kind,
      order,
      bodyRich,
    }));
  return [
    ...ofKind('revision', [topic.note]),
    ...ofKind('tip', topic.tips),
    ...ofKind('formula', topic.formulae),
  ];
}

function addQuestions(records: LibraryRecords, placed: PlacedTopic): void {
  for (const source of placed.topic.questions) {
    const template = placeQuestion(placed, source);
    const { familyId: id, nodeId } = template;
    if (source.pick)
      records.templates.push({ id, nodeId, difficulty: source.difficulty, template });
    else records.questions.push(writtenRow(template));
  }
}

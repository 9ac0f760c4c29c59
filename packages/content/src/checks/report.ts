import { BOARDS, CLASS_LEVELS } from '@study/shared';
import type { Library } from '../library/load';
import { classOfFile, type SchoolClass } from '../library/syllabus';
import { assemblePapers } from '../papers/assemble';

export interface SubjectReport extends SchoolClass {
  /** Its title. */
  subject: string;
  chapters: number;
  /** The chapters that have a topic. */
  chaptersCovered: number;
  lessons: number;
  mocks: number;
}

export interface LibraryReport {
  /** Each lesson once, however many boards and classes show it. */
  distinctLessons: number;
  subjects: SubjectReport[];
}

export function libraryReport(library: Library): LibraryReport {
  const { topics, syllabuses } = library;
  const lessonsIn = (ids: string[]): number =>
    ids.reduce((total, id) => total + topics.open(id).data.lessons.length, 0);
  const placed = new Set<string>();

  const subjects = syllabuses.ids.map((id): SubjectReport => {
    const { title, chapters } = syllabuses.open(id).data;
    const written = chapters.map((chapter) => chapter.topics.filter((topic) => topics.has(topic)));
    for (const topic of written.flat()) placed.add(topic);
    return {
      ...classOfFile(syllabuses, id),
      subject: title,
      chapters: chapters.length,
      chaptersCovered: written.filter((ids) => ids.length > 0).length,
      lessons: lessonsIn(written.flat()),
      mocks: library.papers.has(id) ? assemblePapers(library, id).mocks.length : 0,
    };
  });
  const rank = ({ board, classLevel }: SchoolClass): number =>
    BOARDS.indexOf(board) * CLASS_LEVELS.length + CLASS_LEVELS.indexOf(classLevel);
  return {
    distinctLessons: lessonsIn([...placed]),
    subjects: subjects.sort((a, b) => rank(a) - rank(b)),
  };
}

/** The chapters that follow the usual curriculum, for want of the board's own list. */
export function countProvisionalChapters({ syllabuses }: Library): number {
  const subjects = syllabuses.ids.map((id) => syllabuses.open(id).data);
  return subjects.flatMap(({ provisional, chapters }) => (provisional ? chapters : [])).length;
}

import type { Library } from '../../library/load';
import type { SyllabusSource } from '../../library/syllabus';
import { flag, type Finding } from '../rule';

/** Every topic that a syllabus lists exists, and is listed once. */
export function syllabusLinks({ chapters }: SyllabusSource, library: Library): Finding[] {
  const listed = chapters.flatMap(({ topics }, chapter) =>
    topics.map((id, index) => ({ id, at: ['chapters', chapter, 'topics', index] })),
  );
  return listed.flatMap(({ id, at }, index) => [
    ...flag(
      !library.topics.has(id),
      at,
      `There is no topic ${id}. Write it, or take it off the list.`,
    ),
    ...flag(
      listed.findIndex((other) => other.id === id) < index,
      at,
      `${id} is already in this syllabus. List it once.`,
    ),
  ]);
}

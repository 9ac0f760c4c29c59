import { ageBandOf } from '@study/shared';
import { assertPathsExist, type Library } from '../library/load';
import { LibraryError, type Problem } from '../library/problem';
import type { Shelf } from '../library/shelf';
import type { SourceFile } from '../library/source-file';
import { classesByTopic, classOfFile } from '../library/syllabus';
import type { TopicSource } from '../library/topic';
import { checkPapers } from './check-papers';
import { checkPassages } from './check-passages';
import { checkQuestion } from './check-question';
import { lessonPassages, notePassages } from './passages';
import type { Finding, LibraryRule, TopicContext, TopicRule } from './rule';
import { lessonBar } from './rules/lesson-bar';
import { lessonFrames } from './rules/lesson-frames';
import { links } from './rules/links';
import { longestOption } from './rules/longest-option';
import { nearCopies } from './rules/near-copies';
import { noteBar } from './rules/note-bar';
import { padding } from './rules/padding';
import { questionBar } from './rules/question-bar';
import { syllabusLinks } from './rules/syllabus-links';

const TOPIC_RULES: TopicRule[] = [links, lessonBar, lessonFrames, noteBar, questionBar];
const LIBRARY_RULES: LibraryRule[] = [padding, nearCopies, longestOption];
const DEFAULT_SEEDS = 100;

export interface CheckOptions {
  /** Files, folders or ids. Rules that compare topics then compare only these. All by default. */
  paths?: string[];
  /** How many variants of each template to try. */
  seeds?: number;
}

export interface CheckResult {
  files: number;
  problems: Problem[];
}

export function checkLibrary(
  library: Library,
  { paths, seeds = DEFAULT_SEEDS }: CheckOptions = {},
): CheckResult {
  assertPathsExist(library, paths);
  const result: CheckResult = { files: 0, problems: [] };
  const checkShelf = <Data>(
    shelf: Shelf<Data>,
    check: (file: SourceFile<Data>) => Finding[],
  ): SourceFile<Data>[] =>
    shelf.select(paths).flatMap((id) => {
      result.files++;
      try {
        const file = shelf.open(id);
        result.problems.push(...check(file).map(({ at, message }) => file.problem(at, message)));
        return [file];
      } catch (error) {
        if (!(error instanceof LibraryError)) throw error;
        result.problems.push(...error.problems);
        return [];
      }
    });

  checkShelf(library.syllabuses, ({ id, data }) => {
    classOfFile(library.syllabuses, id);
    return syllabusLinks(data, library);
  });
  const classes = classesByTopic(library);
  const topics = checkShelf(library.topics, ({ id, data }) =>
    checkTopic(data, { library, id, classLevels: classes.get(id) ?? [] }, seeds),
  );
  checkShelf(library.papers, (file) => checkPapers(file, library, seeds));
  result.problems.push(...LIBRARY_RULES.flatMap((rule) => rule(topics)));
  result.problems.sort((a, b) => a.file.localeCompare(b.file) || a.line - b.line);
  return result;
}

function checkTopic(topic: TopicSource, context: TopicContext, seeds: number): Finding[] {
  const readAloud = context.classLevels.some((level) => ageBandOf(level) === 'early');
  return [
    ...TOPIC_RULES.flatMap((rule) => rule(topic, context)),
    ...checkPassages([...lessonPassages(topic), ...notePassages(topic)]),
    ...topic.questions.flatMap((question, index) =>
      checkQuestion(question, { seeds, readAloud }).map(({ at, message }) => ({
        at: ['questions', index, ...at],
        message,
      })),
    ),
  ];
}

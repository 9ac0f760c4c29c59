import { relative } from 'node:path';
import type { LibraryReport } from '@study/content';
import { InvalidArgumentError, type Command } from 'commander';

// These commands read the library's files, and never open the database.

const FOLDER = ['--folder <folder>', 'a library other than the one shipped'] as const;

interface LibraryOptions {
  folder?: string;
}

function parseCount(text: string): number {
  if (/^[1-9]\d{0,4}$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Give a whole number from 1 to 99999.');
}

export function addLibraryReview(library: Command): void {
  library
    .command('check')
    .description('Find what is wrong in the library, or in some of it.')
    .argument('[paths...]', 'files, folders or topic ids')
    .option('--seeds <count>', 'variants to try of each template (default: 100)', parseCount)
    .option(...FOLDER)
    .action(check);
  library
    .command('questions')
    .description('Print questions without their keys, for a second reader to solve.')
    .argument('<paths...>', 'topic files, folders or ids')
    .option('--keys', 'add the keys and solutions', false)
    .option('--variants <count>', 'variants of each template', parseCount, 2)
    .option(...FOLDER)
    .action(questions);
  library
    .command('report')
    .description('Count what the library covers.')
    .option('--json', 'print JSON')
    .option(...FOLDER)
    .action(report);
}

async function check(
  given: string[],
  { folder, seeds }: LibraryOptions & { seeds?: number },
): Promise<void> {
  const { checkLibrary, formatProblem, loadLibrary } = await import('@study/content');
  const { files, problems } = checkLibrary(loadLibrary(folder), {
    paths: given.length > 0 ? given : undefined,
    seeds,
  });
  for (const problem of problems)
    console.log(formatProblem({ ...problem, file: relative('.', problem.file) }));
  console.log(`Checked ${files} file(s): ${problems.length} problem(s).`);
  if (problems.length > 0) process.exitCode = 1;
}

async function questions(
  paths: string[],
  { folder, keys, variants }: LibraryOptions & { keys: boolean; variants: number },
): Promise<void> {
  const { loadLibrary, questionSheet } = await import('@study/content');
  console.log(questionSheet(loadLibrary(folder), { paths, keys, variants }));
}

async function report({ folder, json }: LibraryOptions & { json?: true }): Promise<void> {
  const { countProvisionalChapters, libraryReport, loadLibrary } = await import('@study/content');
  const library = loadLibrary(folder);
  const counts = libraryReport(library);
  if (json) console.log(JSON.stringify(counts, null, 2));
  else printReport(counts, countProvisionalChapters(library));
}

function printReport({ distinctLessons, subjects }: LibraryReport, provisional: number): void {
  const total = (key: 'lessons' | 'chapters' | 'chaptersCovered'): number =>
    subjects.reduce((sum, subject) => sum + subject[key], 0);
  console.table(subjects);
  console.log(`Distinct lessons: ${distinctLessons}`);
  console.log(`Placements across boards and classes: ${total('lessons')}`);
  console.log(`Chapters covered: ${total('chaptersCovered')} of ${total('chapters')}`);
  console.log(`Chapters from provisional lists: ${provisional}`);
}

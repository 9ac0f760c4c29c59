/** The keys and indexes that lead from the top of a file to one value. */
export type ValuePath = readonly PropertyKey[];

export interface Problem {
  file: string;
  line: number;
  /** What is wrong, and how to mend it. */
  message: string;
}

export function formatProblem({ file, line, message }: Problem): string {
  return `${file}:${line}: ${message}`;
}

/** A library file that cannot be read as its schema asks. */
export class LibraryError extends Error {
  constructor(readonly problems: Problem[]) {
    super(problems.map(formatProblem).join('\n'));
  }
}

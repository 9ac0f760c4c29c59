export { expandLibrary } from './expand';
export { loadLibrary, type Library } from './load';
export { formatProblem, LibraryError, type Problem } from './problem';
export type * from './records';
export type { TopicSource } from './topic';
export { sampleQuestions } from './samples';

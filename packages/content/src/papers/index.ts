export type { MockRecord } from './assemble';
export type { PaperQuestionRow } from './stock';

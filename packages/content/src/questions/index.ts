export { mintVariant } from './mint';
export type { QuestionRow, QuestionTemplate } from './row';

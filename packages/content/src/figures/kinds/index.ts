import { clock } from './clock';
import { numberLine } from './number-line';

/** Every kind, by its name in YAML. Each has a section in docs/figures.md. */
export const KINDS = {
  clock,
  'number-line': numberLine,
};

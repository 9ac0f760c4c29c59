import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import type { Figure } from '../figure';

const page = readFileSync(new URL('../../../../../docs/figures.md', import.meta.url), 'utf8');

/** Every YAML example in the figure reference. */
export const EXAMPLES = [...page.matchAll(/```yaml\n(.*?)```/gs)].map(
  ([, yaml = '']) => parse(yaml) as Figure,
);

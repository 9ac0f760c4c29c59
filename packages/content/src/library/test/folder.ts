import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';
import { parse, stringify } from 'yaml';
import { loadLibrary } from '../load';

/** A library of these files, given as text or data, that lasts for one test. */
export function libraryOf(files: Record<string, string | object>) {
  const root = mkdtempSync(join(tmpdir(), 'library-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    const path = join(root, `${name}.yaml`);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, typeof content === 'string' ? content : stringify(content));
  }
  return loadLibrary(root);
}

/** A fresh copy of the example that writers follow, standing alone. */
export function exampleTopic() {
  const path = loadLibrary().topics.pathOf('maths/algebra/quadratics-by-factorising');
  return { ...parse(readFileSync(path, 'utf8')), needs: [] };
}

export const syllabusOf = (...topics: string[]) => ({
  subject: 'maths',
  title: 'Mathematics',
  textbook: 'A textbook',
  year: '2026-27',
  chapters: [{ title: 'First', weight: 6, topics }, { title: 'Unwritten' }],
});

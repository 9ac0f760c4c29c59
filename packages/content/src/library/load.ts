import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { papersSourceSchema, type PapersSource } from '../papers/source';
import { Shelf } from './shelf';
import { syllabusSourceSchema, type SyllabusSource } from './syllabus';
import { topicSourceSchema, type TopicSource } from './topic';

export interface Library {
  root: string;
  /** By ids such as `maths/algebra/quadratics-by-factorising`. */
  topics: Shelf<TopicSource>;
  /** By ids such as `cbse/10/maths`. */
  syllabuses: Shelf<SyllabusSource>;
  /** By the ids of their syllabuses. */
  papers: Shelf<PapersSource>;
}

const shippedFolder = (): string =>
  resolve(fileURLToPath(import.meta.url), '../../../../../library');

/** Lists the files of a library folder, by default the one that ships with the app. */
export function loadLibrary(folder: string = shippedFolder()): Library {
  const root = resolve(folder);
  if (!existsSync(root)) throw new Error(`There is no library at ${root}.`);
  return {
    root,
    topics: new Shelf(join(root, 'topics'), topicSourceSchema),
    syllabuses: new Shelf(join(root, 'syllabus'), syllabusSourceSchema),
    papers: new Shelf(join(root, 'papers'), papersSourceSchema),
  };
}

/** A mistyped path would otherwise select nothing, and pass every check. */
export function assertPathsExist(library: Library, paths: string[] = []): void {
  const shelves = Object.values(library).filter((part) => part instanceof Shelf);
  const unknown = paths.find((path) => shelves.every((shelf) => shelf.select([path]).length === 0));
  if (unknown) throw new Error(`The library has no file, folder or topic at ${unknown}.`);
}

import { existsSync, readdirSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';
import type { z } from 'zod';
import { LibraryError } from './problem';
import { readSourceFile, type SourceFile } from './source-file';

const EXTENSION = '.yaml';

/** The files of one kind. Each is read when first opened, so one topic never waits for all. */
export class Shelf<Data> {
  /** Paths below the folder, without the extension, in order. */
  readonly ids: string[];
  private readonly opened = new Map<string, SourceFile<Data>>();

  constructor(
    private readonly folder: string,
    private readonly schema: z.ZodType<Data>,
  ) {
    const names = existsSync(folder)
      ? readdirSync(folder, { recursive: true, encoding: 'utf8' })
      : [];
    this.ids = names
      .filter((name) => name.endsWith(EXTENSION))
      .map((name) => name.slice(0, -EXTENSION.length).replaceAll(sep, '/'))
      .sort();
  }

  has(id: string): boolean {
    return this.ids.includes(id);
  }

  pathOf(id: string): string {
    return join(this.folder, id + EXTENSION);
  }

  /** Throws a `LibraryError` if the file breaks its schema. */
  open(id: string): SourceFile<Data> {
    const file = this.opened.get(id) ?? readSourceFile(id, this.pathOf(id), this.schema);
    this.opened.set(id, file);
    return file;
  }

  /** For looking at a neighbour, whose own problems are reported in its own turn. */
  openIfSound(id: string): SourceFile<Data> | undefined {
    try {
      return this.open(id);
    } catch (error) {
      if (error instanceof LibraryError) return undefined;
      throw error;
    }
  }

  /** The ids at or below any of `paths`, each a file, a folder, or an id or the start of one. */
  select(paths?: string[]): string[] {
    if (!paths) return this.ids;
    const places = paths.flatMap((path) => [
      resolve(path),
      join(this.folder, path),
      this.pathOf(path),
    ]);
    const isBelow = (file: string, place: string): boolean =>
      (file + sep).startsWith(join(place, sep));
    return this.ids.filter((id) => places.some((place) => isBelow(this.pathOf(id), place)));
  }
}

import { existsSync, readdirSync } from 'node:fs';
import { join, sep } from 'node:path';
import type { z } from 'zod';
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
}

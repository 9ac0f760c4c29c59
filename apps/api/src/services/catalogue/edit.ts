import {
  editorChanges,
  lessons,
  questions,
  questionTemplates,
  videoAssets,
  type Transaction,
} from '@study/db';
import { and, eq, isNull, not, sql, type SQL } from 'drizzle-orm';
import { anyOf } from '#lib/any-of';
import type { Runtime } from '#lib/runtime';
import { markCatalogueChanged } from '#services/catalogue/revision';
import { upsert, type CatalogueTable, type RowOf } from '#services/catalogue/upsert';

/** Once an editor has touched a record, the library leaves it alone. */
export type Author = 'editor' | 'library';

export type Publishable = CatalogueTable & { published: CatalogueTable['id'] };

/** One transaction's changes to the catalogue. Every change, by anyone, comes through here. */
export class CatalogueEdit {
  /** How many records it has added, changed or withdrawn. */
  changes = 0;

  constructor(
    readonly tx: Transaction,
    private readonly author: Author,
    /** What editors have touched. Known only when the author is the library. */
    readonly protectedIds: ReadonlySet<string>,
  ) {}

  /** Adds or updates records in place: nodes (parents first), notes or mock tests. */
  async save<T extends CatalogueTable>(table: T, rows: RowOf<T>[]): Promise<string[]> {
    const allowed = await this.claim(rows, (row) => row.id);
    return this.counted(await upsert(this.tx, table, allowed));
  }

  /** A lesson whose video exists keeps that video's duration. */
  async saveLessons(
    rows: RowOf<typeof lessons>[],
    assets: RowOf<typeof videoAssets>[],
  ): Promise<void> {
    const distinct = [...new Map(assets.map((asset) => [asset.id, asset])).values()];
    await upsert(this.tx, videoAssets, distinct, ['id']);
    const stored = await this.tx
      .select({
        id: videoAssets.id,
        seconds: sql<number | null>`(${videoAssets.timeline} ->> 'durationSec')::float8`,
      })
      .from(videoAssets)
      .where(
        anyOf(
          videoAssets.id,
          rows.map((row) => row.videoAssetId),
        ),
      );
    const real = new Map(stored.map(({ id, seconds }) => [id, seconds && Math.round(seconds)]));
    await this.save(
      lessons,
      rows.map((row) => ({ ...row, durationSec: real.get(row.videoAssetId) ?? row.durationSec })),
    );
  }

  /** A template that changed retires the variants minted from its old form. */
  async saveTemplates(rows: RowOf<typeof questionTemplates>[]): Promise<void> {
    const written = await this.save(questionTemplates, rows);
    await this.retire(anyOf(questions.familyId, written));
  }

  /** A question's content never changes. A written one with a new id retires its earlier forms. */
  async saveQuestions(rows: RowOf<typeof questions>[]): Promise<void> {
    const allowed = await this.claim(rows, (row) => row.familyId);
    const written = new Set(
      this.counted(await upsert(this.tx, questions, allowed, ['published', 'retired', 'examOnly'])),
    );
    const families = allowed.filter(({ id }) => written.has(id)).map((row) => row.familyId);
    const ids = allowed.map(({ id }) => id);
    await this.retire(
      and(
        anyOf(questions.familyId, families),
        isNull(questions.seed),
        not(anyOf(questions.id, ids)),
      ),
    );
  }

  /** Takes questions out of use. The attempts that hold them keep them. */
  async retireQuestions(rows: { id: string; familyId: string }[]): Promise<void> {
    const allowed = this.counted(await this.claim(rows, (row) => row.familyId));
    await this.retire(
      anyOf(
        questions.id,
        allowed.map(({ id }) => id),
      ),
    );
  }

  /** Hides records and keeps every child's history. Questions are named by their family. */
  async unpublish(table: Publishable, ids: string[]): Promise<void> {
    const allowed = await this.claim(ids, (id) => id);
    const tables: [Publishable, Publishable['id']][] =
      table === questions || table === questionTemplates
        ? [
            [questions, questions.familyId],
            [questionTemplates, questionTemplates.id],
          ]
        : [[table, table.id]];
    for (const [from, id] of tables) {
      const { rows } = await this.tx.execute<{ id: string }>(
        sql`update ${from} set published = false where published and ${anyOf(id, allowed)} returning id`,
      );
      this.counted(rows);
    }
  }

  private async retire(which: SQL | undefined): Promise<void> {
    await this.tx
      .update(questions)
      .set({ retired: true })
      .where(and(which, eq(questions.retired, false)));
  }

  /** The records that this author may write. An editor's become the editor's for good. */
  private async claim<T>(records: T[], idOf: (record: T) => string): Promise<T[]> {
    if (this.author === 'library') return records.filter((r) => !this.protectedIds.has(idOf(r)));
    if (records.length > 0) {
      const claimed = records.map((record) => ({ recordId: idOf(record) }));
      await this.tx.insert(editorChanges).values(claimed).onConflictDoNothing();
    }
    return records;
  }

  private counted<T>(written: T[]): T[] {
    this.changes += written.length;
    return written;
  }
}

/** Makes changes to the catalogue, all or none, and returns how many there were. */
export function editCatalogue(
  { db }: Runtime,
  author: Author,
  change: (edit: CatalogueEdit) => Promise<unknown>,
): Promise<number> {
  return db.transaction(async (tx) => {
    // One edit at a time, so that the library cannot overwrite a change that an editor is making.
    await tx.execute(sql`lock table ${editorChanges} in exclusive mode`);
    const claimed = author === 'library' ? await tx.select().from(editorChanges) : [];
    const edit = new CatalogueEdit(tx, author, new Set(claimed.map((row) => row.recordId)));
    await change(edit);
    if (edit.changes > 0) await markCatalogueChanged(tx);
    return edit.changes;
  });
}

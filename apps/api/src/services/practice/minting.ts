import { randomInt } from 'node:crypto';
import type { QuestionRow, QuestionTemplate } from '@study/content';
import { questions, questionTemplates } from '@study/db';
import { HOUR_MS, type Instant } from '@study/shared';
import { and, eq, or } from 'drizzle-orm';
import { anyOf } from '#lib/any-of';
import { perRuntime, type Runtime } from '#lib/runtime';

/** After this many known variants running, a template is taken to have no new ones. */
const REPEATS_BEFORE_SPENT = 25;
const SPENT_FOR_MS = HOUR_MS;
const SEEDS = 2 ** 31;

/** A template of small numbers soon runs out, and must not be tried again on every request. */
const spentTemplates = perRuntime(
  'spent templates',
  () => new Map<string, { known: number; until: Instant }>(),
);

/** `known` is how many variants it has, which changes when an edit retires them. */
export function canMint(runtime: Runtime, templateId: string, known: number): boolean {
  const spent = spentTemplates(runtime).get(templateId);
  return spent?.known !== known || spent.until <= runtime.clock.now();
}

export interface Order {
  templateId: string;
  count: number;
  /** The variants that exist already. */
  knownIds: string[];
}

function mintDistinct(mint: () => QuestionRow, { count, knownIds }: Order): QuestionRow[] {
  const known = new Set(knownIds);
  const minted: QuestionRow[] = [];
  for (let repeats = 0; minted.length < count && repeats < REPEATS_BEFORE_SPENT; repeats++) {
    const variant = mint();
    if (known.has(variant.id)) continue;
    known.add(variant.id);
    minted.push(variant);
    repeats = -1;
  }
  return minted;
}

/** Adds new variants as ordinary questions, which every child of the class can then be given. */
export async function mintVariants(runtime: Runtime, orders: Order[]): Promise<void> {
  const { db, clock, logger } = runtime;
  const { mintVariant } = await runtime.load.content();
  const orderOf = new Map(orders.map((order) => [order.templateId, order]));

  await db.transaction(async (tx) => {
    // The lock keeps an edit from retiring a template's variants just before these are added.
    const templates = await tx
      .select()
      .from(questionTemplates)
      .where(
        and(
          anyOf(questionTemplates.id, [...orderOf.keys()]),
          eq(questionTemplates.published, true),
        ),
      )
      .for('share');

    const rows = templates.flatMap(({ id, template }) => {
      const order = orderOf.get(id);
      if (!order) return [];
      let minted: QuestionRow[] = [];
      try {
        minted = mintDistinct(
          () => mintVariant(template as QuestionTemplate, randomInt(SEEDS)),
          order,
        );
      } catch (err) {
        // One broken template must not take its topic's practice away.
        logger.error({ err, templateId: id }, 'A template could not be minted');
      }
      if (minted.length < order.count) {
        const known = order.knownIds.length + minted.length;
        spentTemplates(runtime).set(id, { known, until: clock.now() + SPENT_FOR_MS });
      }
      return minted.map((row) => ({ ...row, published: true }));
    });
    if (rows.length === 0) return;

    // An edited template may give a variant that its old form gave too. That one returns to use.
    await tx
      .insert(questions)
      .values(rows.toSorted((a, b) => a.id.localeCompare(b.id)))
      .onConflictDoUpdate({
        target: questions.id,
        set: { published: true, retired: false },
        setWhere: or(eq(questions.retired, true), eq(questions.published, false)),
      });
  });
}

import { bestOf, difficultyAimedAt, isEitherOr, type Random } from '@study/engine';
import type { Paper, PaperItem } from '@study/shared';
import type { Blueprint, Slot, SlotGroup } from './source';
import { fits, type PaperQuestionRow, type Stock } from './stock';

export class OutOfQuestions extends Error {
  constructor(
    readonly slot: Slot,
    readonly sectionIndex: number,
  ) {
    super(`There are too few ${slot.kind} questions`);
  }
}

interface Place {
  sectionIndex: number;
  chapters: string[] | undefined;
  /** The chance that it is answered, which is less than 1 inside a choice. */
  share: number;
  /** The chapter of the question that it is an alternative to. */
  beside?: string;
}

class Counts<Key> extends Map<Key, number> {
  of = (key: Key): number => this.get(key) ?? 0;
  add = (key: Key, amount = 1): void => void this.set(key, this.of(key) + amount);
}

const largestSlot = (item: Slot | SlotGroup): number =>
  'items' in item ? Math.max(...item.items.map(largestSlot)) : item.marks;

/** Sets one paper. What it takes from the stock is gone for every later paper. */
export class PaperSetter {
  readonly rows: PaperQuestionRow[] = [];
  private readonly chapterMarks = new Counts<string>();
  private readonly topicUses = new Counts<string>();
  private readonly stockUses = new Counts<Stock>();
  private lastChapter: string | undefined;

  constructor(
    private readonly stock: Set<Stock>,
    /** By chapter title. */
    private readonly weights: ReadonlyMap<string, number>,
    private readonly random: Random,
  ) {}

  /** Throws `OutOfQuestions` at a slot that nothing is left for. */
  set(blueprint: Blueprint): Paper<string> {
    const filled = blueprint.sections
      .flatMap((section, sectionIndex) => {
        const chapters = section.chapters ?? blueprint.chapters;
        const share = section.any ? section.any / section.questions.length : 1;
        const place = { sectionIndex, chapters, share };
        return section.questions.map((slot, order) => ({ slot, order, place }));
      })
      // The big questions go in first, so that the small ones can even out the chapters.
      .sort((a, b) => largestSlot(b.slot) - largestSlot(a.slot))
      .map(({ slot, order, place }) => ({ ...place, order, item: this.fill(slot, place) }))
      .sort((a, b) => a.order - b.order);

    return {
      instructions: blueprint.instructions,
      readingMin: blueprint.reading,
      sections: blueprint.sections.map(({ title, instructions, any }, index) => ({
        title,
        instructions,
        choose: any ?? null,
        items: filled.filter(({ sectionIndex }) => sectionIndex === index).map(({ item }) => item),
      })),
    };
  }

  private fill(slot: Slot | SlotGroup, place: Place): PaperItem<string> {
    if (!('items' in slot)) return this.draw(slot, place);
    const { passage, choose, items } = slot;
    const share = place.share * ((choose ?? items.length) / items.length);
    const filled = items.map((inner, index) => {
      const beside = index > 0 && isEitherOr(slot) ? this.lastChapter : undefined;
      return this.fill(inner, { ...place, share, beside });
    });
    return { type: 'group', passage, choose, items: filled };
  }

  private draw(slot: Slot, place: Place): PaperItem<string> {
    const suitable = [...this.stock].filter(
      (one) => fits(one, slot) && (place.chapters?.includes(one.chapter) ?? true),
    );
    const chosen = bestOf(suitable, (one) => this.ranksOf(one, slot, place), this.random);
    if (!chosen) throw new OutOfQuestions(slot, place.sectionIndex);
    const drawn = chosen.supply.next();
    if (drawn.done) {
      this.stock.delete(chosen);
      return this.draw(slot, place);
    }

    this.chapterMarks.add(chosen.chapter, slot.marks * place.share);
    this.topicUses.add(chosen.topicId);
    this.stockUses.add(chosen);
    this.lastChapter = chosen.chapter;
    const { item, rows } = drawn.value;
    this.rows.push(...rows);
    return item.type === 'question' ? { ...item, marks: slot.marks } : item;
  }

  /** Lowest first. Chapters get marks as parties get seats by the Sainte-Laguë rule. */
  private ranksOf(stock: Stock, slot: Slot, place: Place): number[] {
    const marks = this.chapterMarks.of(stock.chapter) + (slot.marks * place.share) / 2;
    return [
      Number(this.stockUses.has(stock)),
      Number(stock.chapter !== place.beside),
      marks / (this.weights.get(stock.chapter) ?? 1),
      this.stockUses.of(stock),
      this.topicUses.of(stock.topicId),
      Number(!stock.writtenForExams),
      Math.abs(stock.difficulty - difficultyAimedAt(this.rows.length)),
    ];
  }
}

import { inRows } from '../arrange';
import { toneOf } from '../colours';
import { colour, list, pictureName, terse, text } from '../fields';
import { defineKind, phrases } from '../kind';
import { largest, sheet, tray } from '../pieces';
import { DOWN } from '../plane';
import { label, measure, part, picture, type LabelStyle } from '../shapes';

const item = terse('text', {
  text: text.optional(),
  picture: pictureName.optional(),
  label: text.optional(),
  colour,
});

export const cards = defineKind(
  { items: list(item, 26), between: text.optional() },
  ({ items, between }) => {
    const isFew = items.length <= 4;
    const longest = Math.max(
      ...items.map((card) => measure(card.text ?? '', { size: 1, weight: 'bold' }).width),
    );
    const size = Math.max(
      20,
      Math.min(isFew ? 54 : 34, (isFew ? 300 / items.length - 16 : 70) / longest),
    );
    const style: LabelStyle = { size, weight: 'bold', maxWidth: 170 };
    const words = largest(items.map((card) => measure(card.text ?? '', style)));
    const wordsHeight = items.some((card) => card.text) ? words.height : 0;
    const side = items.some((card) => card.picture) ? (isFew ? 72 : 52) : 0;
    const box = sheet(Math.max(words.width, side, size) + 22, side + wordsHeight + 16);
    const middle = box.right / 2;

    const drawn = items.map((card, index) => {
      const tone = toneOf(card.colour, index);
      const number = index + 1;
      // A letter alone among picture cards fills its card.
      const isLetter = side > 0 && !card.picture && (card.text ?? '').length <= 2;
      const own = { ...style, size: isLetter ? Math.max(size, side * 0.66) : size };
      const wordsAt = card.picture ? 10 + side + wordsHeight / 2 : box.bottom / 2;
      return [
        index > 0 && label(between, [-22, box.bottom / 2], { size: 26, weight: 'bold' }),
        tray(box, tone),
        card.picture &&
          part(
            `picture-${number}`,
            picture(card.picture, [middle, card.text ? 10 + side / 2 : box.bottom / 2], side),
          ),
        part(
          `text-${number}`,
          label(card.text, [middle, wordsAt], { ...own, boldColour: toneOf('red').line }),
        ),
        label(card.label, [middle, box.bottom], { side: DOWN, maxWidth: box.right + 8 }),
      ];
    });
    // Rows are as even as they can be: six cards make two rows of three.
    const pitch = box.right + (between ? 46 : 12);
    const rows = Math.ceil(items.length / Math.max(1, Math.floor(460 / pitch)));
    return {
      alt: `Cards: ${phrases(
        items.map((card) =>
          phrases([card.picture && `:${card.picture}:`, card.text, card.label], ' '),
        ),
        '; ',
      )}`,
      shapes: inRows(
        drawn.map((card, index) => part(`card-${index + 1}`, card)),
        10,
        Math.ceil(items.length / rows) * pitch + 10,
      ),
    };
  },
);

// Turns what a child typed into plain ASCII, with all that is not the number taken off.

const SUPERSCRIPT_RUN = /[⁺⁻]?[⁰¹²³⁴⁵⁶⁷⁸⁹]+/g;
const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
// Devanagari to Malayalam. Each script's zero ends in hexadecimal 6.
const INDIC_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;

const LABEL = /^(?:[a-zα-ω∠][a-z0-9]{0,9} ?=|ans(?:wer)?[.:]?) ?/;
const RUPEES_BEFORE = /^([+-]?) ?(?:₹|inr|(?:rupees?|rs|re|रु|रू)\.?) ?/;
const RUPEES_AFTER = / ?(?:\/-|₹|rupees?|rs\.?|रुपये)$/;

function toPlainText(text: string): string {
  return (
    text
      // Normalising would otherwise join these to the digits before them: 2½ is not 21/2.
      .replace(SUPERSCRIPT_RUN, '^$&')
      .replace(VULGAR_FRACTION, ' $&')
      .normalize('NFKC')
      .toLowerCase()
      .replace(INDIC_DIGIT, (digit) => String((digit.charCodeAt(0) % 16) - 6))
      .replace(/[\u200b-\u200f]/g, '')
      .replace(/[‐-―−]/g, '-')
      .replace(/[⁄∕÷]/g, '/')
      .replace(/×|[·⋅](?=\s*10\^)/g, '*')
      .replace(/[·⋅]/g, '.')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** Only the question's own unit is taken off: "5 m" is no way to write 5 cm. */
function withoutUnit(text: string, unit: string): string {
  const compact = (written: string): string => written.replace(/[ ^]/g, '');
  const wanted = compact(toPlainText(unit));
  for (let cut = text.length - 1; cut > 0; cut--) {
    if (compact(text.slice(cut)) === wanted) return text.slice(0, cut).trim();
  }
  return text;
}

export function tidyTyped(typed: string, unit?: string): string {
  const text = toPlainText(typed)
    .replace(LABEL, '')
    .replace(/^= ?/, '')
    .replace(RUPEES_BEFORE, '$1')
    .replace(RUPEES_AFTER, '');
  return (unit ? withoutUnit(text, unit) : text).replace(/ ?([-+*/^x]) ?/g, '$1');
}

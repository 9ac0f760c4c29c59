// Unicode's raised and lowered characters. NFKC turns each back into its ordinary form.
export const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾ⁿᵃᵇᶜᵈʰᵏᵐᵖʳˢᵗˣʸ';
export const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉₊₋₍₎ₐₑₖₘₙₒₚᵢᵣₓ';

export const ordinary = (script: string): string => script.normalize('NFKC');

/** The text in one of the two alphabets above, if that has all its characters. */
export function shifted(text: string, alphabet: string): string | undefined {
  const letters = [...text].map((character) => alphabet[ordinary(alphabet).indexOf(character)]);
  return letters.includes(undefined) ? undefined : letters.join('');
}

export function speakPower(exponent: string): string {
  if (exponent === '2') return 'squared';
  return exponent === '3' ? 'cubed' : `to the power ${exponent}`;
}

import { decimalText, fractionTex, irrationalTex, placesOf, type Setting } from './number-text';
import { isExact, type Real } from './numbers';
import { isReal, Tex, type Value } from './values';

export interface Style {
  setting: Setting;
  /** Three quarters is a fraction, not 0.75. */
  fractions: boolean;
}

/** A value as a child reads it. */
export function show(value: Value, style: Style): string {
  if (isReal(value)) return show(numberForm(value, style), style);
  if (Array.isArray(value)) return value.map((item) => show(item, style)).join(', ');
  if (!(value instanceof Tex)) return String(value);
  return style.setting === 'tex' ? value.source : `$${value.source.trim()}$`;
}

function numberForm(value: Real, { setting, fractions }: Style): string | Tex {
  if (!isExact(value)) return new Tex(irrationalTex(value));
  const places = placesOf(value);
  if (places === 0 || (places && !fractions)) return decimalText(value, places, setting);
  return setting === 'data' ? value.toFraction() : new Tex(fractionTex(value));
}

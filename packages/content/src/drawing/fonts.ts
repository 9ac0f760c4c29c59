import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import { requireAsset } from './assets';

export type Canvas2D = SKRSContext2D;

const CUTS = { regular: '600SemiBold', bold: '800ExtraBold' } as const;
export type FontWeight = keyof typeof CUTS;

const registered = new Set<string>();

/** The canvas picks badly among the weights of one family, so each file is a family of its own. */
function family(pack: string, name: string, cut: string): string {
  const alias = `${name}_${cut}`;
  if (!registered.has(alias)) {
    const file = requireAsset.resolve(`@expo-google-fonts/${pack}/${cut}/${alias}.ttf`);
    GlobalFonts.registerFromPath(file, alias);
    registered.add(alias);
  }
  return alias;
}

/** A value for `ctx.font`: Nunito, then bundled fonts for Devanagari, Greek, arrows and signs. */
export function font(size: number, weight: FontWeight = 'regular', italic = false): string {
  const cut = CUTS[weight];
  const stack = [
    family('nunito', 'Nunito', italic ? `${cut}_Italic` : cut),
    family('noto-sans-devanagari', 'NotoSansDevanagari', cut),
    family('noto-sans', 'NotoSans', cut),
    family('noto-sans-math', 'NotoSansMath', '400Regular'),
  ];
  return `${size}px ${stack.join(', ')}`;
}

const ruler = createCanvas(1, 1).getContext('2d');

export function textWidth(text: string, cssFont: string): number {
  if (ruler.font !== cssFont) ruler.font = cssFont;
  return ruler.measureText(text).width;
}

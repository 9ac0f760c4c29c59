import { PALETTE } from '@study/shared';

/** One colour in three strengths: for lines and words, for solid areas, and for backgrounds. */
export interface Tone {
  line: string;
  fill: string;
  tint: string;
}

function mix(first: string, second: string, share: number): string {
  const channel = (colour: string, at: number): number => parseInt(colour.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map(
    (at) => channel(first, at) * (1 - share) + channel(second, at) * share,
  );
  return `#${mixed.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

const pale = (colour: string, share: number): string => mix(colour, PALETTE.white, share);
const BARK = mix(PALETTE.amber, PALETTE.coral, 0.2);

export const TONES = {
  blue: { line: PALETTE.teal, fill: PALETTE.skyLight, tint: PALETTE.skyTint },
  red: { line: PALETTE.coral, fill: pale(PALETTE.coral, 0.42), tint: PALETTE.coralTint },
  green: { line: PALETTE.forest, fill: PALETTE.grass, tint: PALETTE.grassTint },
  yellow: { line: PALETTE.amber, fill: PALETTE.sun, tint: PALETTE.sunTint },
  purple: { line: PALETTE.plum, fill: pale(PALETTE.plum, 0.5), tint: PALETTE.plumTint },
  orange: {
    line: mix(PALETTE.amber, PALETTE.coral, 0.6),
    fill: PALETTE.peach,
    tint: pale(PALETTE.peach, 0.65),
  },
  brown: { line: BARK, fill: pale(BARK, 0.42), tint: pale(BARK, 0.8) },
  grey: { line: PALETTE.muted, fill: pale(PALETTE.muted, 0.62), tint: PALETTE.paper },
  black: { line: PALETTE.ink, fill: PALETTE.ink, tint: PALETTE.hairline },
  white: { line: PALETTE.ink, fill: PALETTE.white, tint: PALETTE.white },
} satisfies Record<string, Tone>;

export type ColourName = keyof typeof TONES;

const SERIES: ColourName[] = ['blue', 'red', 'green', 'purple', 'yellow', 'orange'];

/** The colour that the writer named, or else the next in the kit's series. */
export function toneOf(name: ColourName | undefined, index = 0): Tone {
  return TONES[name ?? SERIES[index % SERIES.length] ?? 'blue'];
}

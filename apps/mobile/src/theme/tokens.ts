import { PALETTE, type AgeBand } from '@study/shared';

export const color = {
  ...PALETTE,
  /** Outlines of fields and other controls, which need more contrast than a hairline. */
  outline: '#8D8594',
  /** Lighter text on plum and night. */
  mist: '#F7F3FF',
  plumDeep: '#5F42A3',
  nightRaised: '#2E3850',
  /** A pale wash over sky or a picture. */
  frost: 'rgba(255, 255, 255, 0.72)',
  scrim: 'rgba(27, 34, 51, 0.56)',
  clear: 'transparent',
} as const;
export type ColorName = keyof typeof color;

/** A meaning, as a bright fill, a pale ground and the text that reads on that ground. */
export const tone = {
  info: { fill: color.sky, ground: color.skyTint, text: color.teal },
  good: { fill: color.grass, ground: color.grassTint, text: color.forest },
  warn: { fill: color.sun, ground: color.sunTint, text: color.amber },
  bad: { fill: color.coral, ground: color.coralTint, text: '#A8341F' },
  special: { fill: color.plum, ground: color.plumTint, text: color.plumDeep },
  neutral: { fill: color.outline, ground: color.hairline, text: color.ink },
} as const;
export type Tone = keyof typeof tone;

export const space = { xxs: 2, xs: 4, sm: 8, gap: 12, md: 16, lg: 20, gutter: 24, xl: 32 } as const;

export const radius = { small: 12, tile: 16, input: 18, card: 22, sheet: 28, pill: 999 } as const;

export const size = {
  icon: 22,
  iconSlot: 30,
  button: 56,
  buttonSmall: 48,
  skyBand: 250,
  tabBar: 64,
  tabBarMargin: 14,
  /** On a tablet, content stays in a column this wide. */
  column: 640,
} as const;

export type Audience = AgeBand | 'adult';

/** The least height and width of anything that can be tapped. */
export const touch: Record<Audience, number> = { early: 64, middle: 48, senior: 48, adult: 44 };

/** Each weight is a family of its own, since Android cannot pick weights of a bundled font. */
export const font = {
  semibold: 'Nunito_600SemiBold',
  italic: 'Nunito_600SemiBold_Italic',
  extrabold: 'Nunito_800ExtraBold',
  black: 'Nunito_900Black',
} as const;

export const typography = {
  figure: { fontFamily: font.black, fontSize: 44, lineHeight: 52 },
  greeting: { fontFamily: font.black, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: font.black, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: font.black, fontSize: 19, lineHeight: 25 },
  button: { fontFamily: font.extrabold, fontSize: 17, lineHeight: 22 },
  reading: { fontFamily: font.semibold, fontSize: 17, lineHeight: 26 },
  section: { fontFamily: font.extrabold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: font.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: font.semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: font.extrabold, fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof typography;

export const shadow = {
  card: { boxShadow: '0 3px 10px rgba(42, 59, 92, 0.07)' },
  raised: { boxShadow: '0 10px 30px rgba(42, 59, 92, 0.14)' },
} as const;

export const motion = { pressScale: 0.98, fadeMs: 140 } as const;

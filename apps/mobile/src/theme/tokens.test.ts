import { color, tone, typography } from './tokens';

function luminance(hex: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

function contrast(one: string, other: string) {
  const ratio = luminance(one) / luminance(other);
  return Math.max(ratio, 1 / ratio);
}

const TEXT_ON = {
  ink: ['white', 'cream', 'paper', 'sky', 'skyLight', 'skyTint', 'sun', 'grass', 'peach'],
  muted: ['white', 'cream', 'paper', 'skyTint', 'sunTint'],
  teal: ['white', 'cream', 'paper'],
  white: ['teal', 'coral', 'plum', 'plumDeep', 'ink', 'night', 'forest'],
  mist: ['plum', 'night', 'nightRaised'],
} as const;

const pairs = Object.entries(TEXT_ON).flatMap(([text, grounds]) =>
  grounds.map((ground) => [text as keyof typeof TEXT_ON, ground] as const),
);

it.each(pairs)('%s text is readable on %s', (text, ground) => {
  expect(contrast(color[text], color[ground])).toBeGreaterThanOrEqual(4.5);
});

it.each(Object.entries(tone))('%s text is readable on its own ground', (_, { text, ground }) => {
  expect(contrast(text, ground)).toBeGreaterThanOrEqual(4.5);
});

it('outlines controls clearly enough to find them', () => {
  expect(contrast(color.outline, color.paper)).toBeGreaterThanOrEqual(3);
});

it('sets no text under 12 points', () => {
  expect(Object.values(typography).filter(({ fontSize }) => fontSize < 12)).toEqual([]);
});

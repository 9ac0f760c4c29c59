const SCIENCE = ['physics', 'chemistry', 'biology'];
const COMMERCE = ['accountancy', 'economics', 'business-studies'];

/** The subjects that each stream of classes 11 and 12 leaves out. */
export const STREAMS = {
  all: [],
  scienceMaths: ['biology', ...COMMERCE],
  scienceBiology: ['maths', ...COMMERCE],
  scienceBoth: COMMERCE,
  commerceMaths: SCIENCE,
  commerce: ['maths', ...SCIENCE],
} satisfies Record<string, string[]>;

export type Stream = keyof typeof STREAMS;

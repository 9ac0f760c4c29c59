import { BANDS, type Band } from '@study/shared';

/** The difficulties that each band asks. */
const BAND_DIFFICULTIES: Record<Band, readonly number[]> = {
  easy: [1, 2],
  medium: [3],
  hard: [4, 5],
};

const MEDIUM_FROM = 0.4;
const SECURE_ABOVE = 0.7;

/** Mastery is compared at six places, so that floating-point dust never crosses a threshold. */
export function roundMastery(mastery: number): number {
  return Math.round(mastery * 1e6) / 1e6;
}

export function isSecure(mastery: number): boolean {
  return roundMastery(mastery) > SECURE_ABOVE;
}

/** Mastery of exactly 0.4 or 0.7 is medium. */
export function difficultyBand(mastery: number): Band {
  if (isSecure(mastery)) return 'hard';
  return roundMastery(mastery) < MEDIUM_FROM ? 'easy' : 'medium';
}

export function bandOfDifficulty(difficulty: number): Band {
  return BANDS.find((band) => BAND_DIFFICULTIES[band].includes(difficulty)) ?? 'hard';
}

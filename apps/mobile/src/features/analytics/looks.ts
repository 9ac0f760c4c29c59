import { difficultyBand, type PreparednessPart } from '@study/engine';
import type { StudyBlock } from '@study/shared';
import type { IconName } from '@/components';
import type { Tone } from '@/theme';

export const BLOCK_LOOKS: Record<StudyBlock, { icon: IconName; tone: Tone }> = {
  video: { icon: 'video', tone: 'info' },
  test: { icon: 'target', tone: 'warn' },
  read: { icon: 'book', tone: 'special' },
};

export const PART_LOOKS: Record<PreparednessPart, { icon: IconName; tone: Tone }> = {
  mastery: { icon: 'target', tone: 'good' },
  lessons: { icon: 'video', tone: 'info' },
  mock: { icon: 'exam', tone: 'special' },
};

/** Green is kept for a secure topic, and red for one that gets the easiest questions. */
export function masteryTone(mastery: number): Tone {
  return ({ easy: 'bad', medium: 'warn', hard: 'good' } as const)[difficultyBand(mastery)];
}

export function percentOf(share: number): number {
  return Math.round(100 * share);
}

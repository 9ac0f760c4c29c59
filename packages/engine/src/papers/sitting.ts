import { MINUTE_MS, type Instant, type Paper, type SittingSummary } from '@study/shared';
import { clamp } from '../arithmetic';
import { placeQuestions, totalMarks } from './layout';
import { scorePaper } from './scoring';

// Where a child stands while the clock runs.

export interface DraftAnswer {
  response: string;
  photoIds: string[];
  flagged: boolean;
}

/** By question id. A question has a draft once it has been seen. */
export type Drafts = Record<string, DraftAnswer>;

export const PALETTE_STATES = ['answered', 'marked', 'seen', 'unvisited'] as const;
export type PaletteState = (typeof PALETTE_STATES)[number];

export function isAttempted(draft: Omit<DraftAnswer, 'flagged'> | undefined): boolean {
  return draft !== undefined && (draft.response.trim() !== '' || draft.photoIds.length > 0);
}

export function paletteStateOf(draft: DraftAnswer | undefined): PaletteState {
  if (!draft) return 'unvisited';
  if (draft.flagged) return 'marked';
  return isAttempted(draft) ? 'answered' : 'seen';
}

export interface Coverage {
  /** What the attempted answers would score if all were right. */
  attemptedMarks: number;
  totalMarks: number;
  /** The blank questions that would still add to that. */
  owed: string[];
}

export function coverageOf(paper: Paper<unknown>, drafts: Drafts): Coverage {
  const hoped = placeQuestions(paper).map(({ questionId, marks }) => {
    const attempted = isAttempted(drafts[questionId]);
    return { questionId, attempted, awarded: attempted ? marks : 0 };
  });
  const { score, counted } = scorePaper(paper, hoped);
  const owed = counted.filter(({ attempted }) => !attempted).map(({ questionId }) => questionId);
  return { attemptedMarks: score, totalMarks: totalMarks(paper), owed };
}

export type WritingTime = Pick<SittingSummary, 'writingStartsAt' | 'deadline'>;

/** A gap of less than this share of the writing time is on pace. */
const PACE_TOLERANCE = 0.08;

/** Whole minutes ahead of (or, if negative, behind) an even spread of time over marks. */
export function minutesAhead(coverage: Coverage, time: WritingTime, now: Instant): number {
  const length = time.deadline - time.writingStartsAt;
  const used = clamp((now - time.writingStartsAt) / length, 0, 1);
  const lead = coverage.attemptedMarks / coverage.totalMarks - used;
  return Math.abs(lead) < PACE_TOLERANCE ? 0 : Math.trunc((lead * length) / MINUTE_MS) + 0;
}

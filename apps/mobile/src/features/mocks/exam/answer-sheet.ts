import type { DraftAnswer } from '@study/engine';
import { instantSchema, SECOND_MS, type Instant, type Sitting } from '@study/shared';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { enqueue } from '@/features/sync';
import { serverNow } from '@/lib/clock';
import { profileStorage } from '@/lib/storage';

/** Every save is stored on the phone at once. These say how soon it must also be sent. */
const SEND_WITHIN_MS = { choice: 0, typing: 2 * SECOND_MS, time: 20 * SECOND_MS };

const entrySchema = z.object({
  response: z.string(),
  photoIds: z.array(z.string()),
  flagged: z.boolean(),
  timeSpentSec: z.number(),
  updatedAt: instantSchema,
});
type Entry = z.infer<typeof entrySchema>;

const sheetSchema = z.object({ currentId: z.string(), drafts: z.record(z.string(), entrySchema) });
export type SheetState = z.infer<typeof sheetSchema>;

const UNSEEN: Entry = { response: '', photoIds: [], flagged: false, timeSpentSec: 0, updatedAt: 0 };

const nameOf = (attemptId: string): string => `answer-sheet/${attemptId}`;

export function readAnswerSheet(
  profileId: string,
  attemptId: string,
): Promise<SheetState | undefined> {
  return profileStorage(profileId).read(nameOf(attemptId), sheetSchema);
}

export function forgetAnswerSheet(profileId: string, attemptId: string): Promise<void> {
  return profileStorage(profileId).remove(nameOf(attemptId));
}

/** A child's answers to one paper, and the time spent on each. It takes none outside the writing time. */
export class AnswerSheet {
  readonly store: StoreApi<SheetState>;
  /** Time up to here is already in a draft. Null while the paper is not on screen. */
  private countedUntil: Instant | null = null;

  constructor(
    private readonly profileId: string,
    private sitting: Sitting,
    kept: SheetState | undefined,
  ) {
    this.store = createStore(
      () => kept ?? { currentId: sitting.questions[0]?.id ?? '', drafts: {} },
    );
    this.follow(sitting);
  }

  /** Takes the server's times, and any answers that are newer there, as from another phone. */
  follow(sitting: Sitting): void {
    this.sitting = sitting;
    const drafts = { ...this.store.getState().drafts };
    for (const { questionId, photos, ...saved } of sitting.answers) {
      if (saved.updatedAt <= (drafts[questionId]?.updatedAt ?? 0)) continue;
      drafts[questionId] = { ...saved, photoIds: photos.map(({ id }) => id) };
    }
    this.store.setState({ drafts });
  }

  /** The clock of the question on screen runs from now, even while the child works on paper. */
  resume(): void {
    this.countedUntil = serverNow();
    const { currentId, drafts } = this.store.getState();
    if (!drafts[currentId]) this.saveTime();
  }

  pause(): void {
    this.saveTime();
    this.countedUntil = null;
  }

  turnTo(questionId: string): void {
    this.saveTime();
    this.store.setState({ currentId: questionId });
    if (this.countedUntil !== null) this.resume();
    this.keep();
  }

  change(
    questionId: string,
    changes: Partial<DraftAnswer>,
    manner: 'choice' | 'typing' = 'choice',
  ): void {
    this.save(questionId, changes, SEND_WITHIN_MS[manner]);
  }

  draftOf(questionId: string): DraftAnswer {
    return this.store.getState().drafts[questionId] ?? UNSEEN;
  }

  saveTime(): void {
    if (this.countedUntil !== null)
      this.save(this.store.getState().currentId, {}, SEND_WITHIN_MS.time);
  }

  secondsOn(questionId: string, now: Instant): number {
    const { currentId, drafts } = this.store.getState();
    const since = (questionId === currentId && this.countedUntil) || now;
    return (drafts[questionId]?.timeSpentSec ?? 0) + Math.max(0, now - since) / SECOND_MS;
  }

  private save(questionId: string, changes: Partial<DraftAnswer>, sendWithinMs: number): void {
    const { attemptId, writingStartsAt, deadline, submittedAt } = this.sitting;
    const now = serverNow();
    // A late save would be refused, and would take the place of an unsent one that was in time.
    if (now < writingStartsAt || now >= deadline || submittedAt !== null) return;

    const { currentId, drafts } = this.store.getState();
    const { response, photoIds, flagged } = { ...this.draftOf(questionId), ...changes };
    const answer = { response, photoIds, flagged };
    const seconds = this.secondsOn(questionId, now);
    if (questionId === currentId && this.countedUntil !== null) this.countedUntil = now;
    this.store.setState({
      drafts: { ...drafts, [questionId]: { ...answer, timeSpentSec: seconds, updatedAt: now } },
    });
    const save = { attemptId, questionId, ...answer, timeSpentSec: Math.round(seconds) };
    void enqueue(this.profileId, { kind: 'mockSave', ...save }, sendWithinMs);
    this.keep();
  }

  /** The outbox holds what the server lacks, and reports a full phone. This copy is for redrawing. */
  private keep(): void {
    profileStorage(this.profileId)
      .write(nameOf(this.sitting.attemptId), this.store.getState())
      .catch(() => undefined);
  }
}

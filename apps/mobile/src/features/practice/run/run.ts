import {
  becameSecure,
  isStuck,
  nextQuestion,
  notebookOf,
  similarQuestion,
  topicsAtHand,
  type Draw,
  type Learner,
  type Picked,
  type PracticeFocus,
} from '@study/engine';
import type { Question } from '@study/shared';
import type { Course } from '@/features/study';
import { enqueue } from '@/features/sync';
import { newId } from '@/lib/ids';
import { learnerNow, progressNow } from '../learner';
import { shelfOf } from '../packs/shelf';
import { secondsSpent } from '../time-spent';

/** After this many answers the child is offered a rest. */
export const ROUND = 10;
const NOTEBOOK_TOPICS_AHEAD = 4;

export interface Outcome {
  correct: boolean;
  /** What the tutor should stop to say. */
  moment: 'secure' | 'stuck' | 'round' | null;
  /** A fresh question like this one, if the answer was wrong or needed the hint. */
  similar: Picked<Question> | undefined;
}

/** One sitting of endless practice. Nothing in it waits for the server once it is open. */
export class Run {
  /** Whether each answer so far was right. */
  readonly results: boolean[] = [];
  private readonly attemptId = newId();
  private readonly history: Picked<Question>[] = [];
  private readonly celebrated = new Set<string>();
  private askedAt = 0;

  constructor(
    private readonly course: Course,
    readonly focus: PracticeFocus,
  ) {}

  /** Gets the packs that the next questions come from. */
  stock(): Promise<void> {
    return shelfOf(this.course.profile.id).open(this.topicsAhead());
  }

  /** Moves on to that question or, by default, to the one that the engine picks. */
  ask(picked = nextQuestion(this.draw(), this.focus, this.history)): Picked<Question> | undefined {
    if (picked) this.history.push(picked);
    this.askedAt = performance.now();
    return picked;
  }

  answer(question: Question, response: string, correct: boolean, hinted: boolean): Outcome {
    const { id: questionId, topicId, familyId } = question;
    const profileId = this.course.profile.id;
    const before = progressNow(profileId).topics[topicId];
    const timeSpentSec = secondsSpent(performance.now() - this.askedAt);
    const given = { questionId, topicId, familyId, response, correct, hinted, timeSpentSec };
    void enqueue(profileId, { kind: 'answer', attemptId: this.attemptId, ...given });
    this.results.push(correct);

    const after = progressNow(profileId).topics[topicId];
    const similar =
      correct && !hinted ? undefined : similarQuestion(this.draw(), question, this.history);
    if (becameSecure(before?.mastery ?? 0, after?.mastery ?? 0) && !this.celebrated.has(topicId)) {
      this.celebrated.add(topicId);
      return { correct, similar, moment: 'secure' };
    }
    // Misses running count within the topic, over any number of days, or across this run's topics.
    const missesInRun = this.results.length - 1 - this.results.lastIndexOf(true);
    if (isStuck(Math.max(after?.missesRunning ?? 0, missesInRun)))
      return { correct, similar, moment: 'stuck' };
    return { correct, similar, moment: this.results.length % ROUND === 0 ? 'round' : null };
  }

  learner(): Learner {
    return learnerNow(this.course, this.focus.kind === 'topic' ? this.focus.topicId : null);
  }

  private draw(): Draw<Question> {
    return { ...this.learner(), pool: shelfOf(this.course.profile.id).pool, random: Math.random };
  }

  private topicsAhead(): string[] {
    if (this.focus.kind === 'topic') return [this.focus.topicId];
    if (this.focus.kind === 'adaptive') return topicsAtHand(this.learner());
    const toCome = notebookOf(this.learner()).filter(
      ({ card }) => !this.history.some(({ question }) => question.familyId === card.familyId),
    );
    return [...new Set(toCome.map(({ topic }) => topic.id))].slice(0, NOTEBOOK_TOPICS_AHEAD);
  }
}

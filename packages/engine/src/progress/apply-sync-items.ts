import { dayOf, type Instant, type Progress, type SyncItem, type SyncItemOf } from '@study/shared';
import { recordAnswer } from '../mastery/record-answer';
import { applyLessonProgress } from './watching';

type GivenAnswer = SyncItemOf<'testSubmission'>['answers'][number] & { hinted?: boolean };

function addAnswer(draft: Progress, answer: GivenAnswer, answeredAt: Instant): void {
  if (answer.response.trim() === '') return;

  const { topicId, familyId, questionId, hinted = false } = answer;
  const credit = answer.correct ? 1 : 0;
  const marked = { familyId, questionId, credit, hinted, answeredAt };
  draft.topics[topicId] = recordAnswer(draft.topics[topicId], marked);
  draft.seen[questionId] = Math.max(draft.seen[questionId] ?? 0, answeredAt);

  const day = dayOf(answeredAt);
  const before = draft.days[day] ?? { answers: 0, credit: 0, seconds: 0 };
  draft.days[day] = {
    answers: before.answers + 1,
    credit: before.credit + credit,
    seconds: before.seconds + answer.timeSpentSec,
  };
}

function addItem(draft: Progress, item: SyncItem): void {
  switch (item.kind) {
    case 'answer':
      return addAnswer(draft, item, item.updatedAt);
    case 'testSubmission':
      for (const answer of item.answers) addAnswer(draft, answer, item.updatedAt);
      if (item.attemptKind === 'practiceTest' && item.refId) {
        draft.tested[item.refId] = Math.max(draft.tested[item.refId] ?? 0, item.updatedAt);
      }
      return;
    case 'lessonProgress': {
      const previous = draft.lessons[item.lessonId];
      draft.lessons[item.lessonId] = applyLessonProgress(previous, item, item.durationSec);
      return;
    }
    case 'studyTime': {
      const { sessionId, day, block, seconds } = item;
      const counted = draft.sessions[sessionId]?.seconds ?? 0;
      if (seconds > counted) draft.sessions[sessionId] = { day, block, seconds };
      return;
    }
    // A mock counts once the server has marked it, and a report is not study.
    case 'mockSave':
    case 'mistakeReport':
      return;
  }
}

/** The server's copy of a child's progress, with the items that it has yet to see laid over it. */
export function applySyncItems(progress: Progress, items: readonly SyncItem[]): Progress {
  if (items.length === 0) return progress;

  const draft: Progress = {
    ...progress,
    lessons: { ...progress.lessons },
    topics: { ...progress.topics },
    seen: { ...progress.seen },
    sessions: { ...progress.sessions },
    days: { ...progress.days },
    tested: { ...progress.tested },
  };
  for (const item of [...items].sort((a, b) => a.updatedAt - b.updatedAt)) addItem(draft, item);
  return draft;
}

import type { SyncItem } from '@study/shared';
import { storeAnswers } from '#services/practice/store-answers';
import { storeTestSubmissions } from '#services/practice/store-tests';
import { storeLessonProgress } from '#services/progress/lesson-progress';
import { storeMockSaves } from '#services/mocks/saves';
import { storeMistakeReports } from '#services/progress/mistake-reports';
import { storeStudyTime } from '#services/progress/study-time';
import type { SyncHandler } from '#services/sync/types';

export const SYNC_HANDLERS: { [Kind in SyncItem['kind']]: SyncHandler<Kind> } = {
  lessonProgress: storeLessonProgress,
  mockSave: storeMockSaves,
  answer: storeAnswers,
  testSubmission: storeTestSubmissions,
  studyTime: storeStudyTime,
  mistakeReport: storeMistakeReports,
};

import type { SyncItem } from '@study/shared';
import { storeMistakeReports } from '#services/progress/mistake-reports';
import { storeStudyTime } from '#services/progress/study-time';
import type { SyncHandler } from '#services/sync/types';

export const SYNC_HANDLERS: { [Kind in SyncItem['kind']]?: SyncHandler<Kind> } = {
  studyTime: storeStudyTime,
  mistakeReport: storeMistakeReports,
};

import type { Queue, Sweep } from '#jobs/types';
import { forgetExpiredSignIns } from '#services/accounts/sessions';
import { adoptRenderedVideos } from '#services/lessons/durations';
import { lookAhead } from '#services/lessons/look-ahead';
import { renderLater, renderNow } from '#services/lessons/rendering';
import { submitOverduePapers } from '#services/mocks/submit';

export const QUEUES: Queue<object>[] = [renderNow, renderLater, lookAhead];

export const SWEEPS: Sweep[] = [adoptRenderedVideos, forgetExpiredSignIns, submitOverduePapers];

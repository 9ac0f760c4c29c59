import type { Queue, Sweep } from '#jobs/types';
import { forgetExpiredSignIns } from '#services/accounts/sessions';
import { submitOverduePapers } from '#services/mocks/submit';

export const QUEUES: Queue<object>[] = [];

export const SWEEPS: Sweep[] = [forgetExpiredSignIns, submitOverduePapers];

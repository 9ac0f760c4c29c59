import type { Queue, Sweep } from '#jobs/types';
import { forgetExpiredSignIns } from '#services/accounts/sessions';

export const QUEUES: Queue<object>[] = [];

export const SWEEPS: Sweep[] = [forgetExpiredSignIns];

import type PgBoss from 'pg-boss';
import type { Runtime } from '#lib/runtime';

/** Work that is stored until done, and done by one server. List it in `jobs/index.ts`. */
export interface Queue<Data extends object> {
  name: string;
  options?: Omit<PgBoss.Queue, 'name'>;
  /** How many of its jobs one server works on at a time. One, unless set. */
  workers?: number;
  /** `closing` fires when the server stops, so that long work can stop with it. */
  work(runtime: Runtime, data: Data, closing: AbortSignal): Promise<void>;
}

/**
 * Work that every server does at start-up and then at intervals of the runtime's clock, so it
 * must be safe to do twice. List it in `jobs/index.ts`.
 */
export interface Sweep {
  name: string;
  everyMs: number;
  run: (runtime: Runtime) => Promise<void>;
}

export interface Jobs {
  /** Stores a job, and wakes this server's workers for it. */
  send: <Data extends object>(
    queue: Queue<Data>,
    data: Data,
    options?: PgBoss.SendOptions,
  ) => Promise<void>;
  /** Runs the sweeps that are due, after any that are running. */
  sweep: () => Promise<void>;
}

import type { Database } from '@study/db';
import { SECOND_MS, type Instant } from '@study/shared';
import PgBoss from 'pg-boss';
import { QUEUES, SWEEPS } from '#jobs/index';
import type { Jobs, Queue, Sweep } from '#jobs/types';
import type { Runtime } from '#lib/runtime';

// A job sent by this server wakes its workers at once. Polling finds retries and other servers' jobs.
const POLL_SECONDS = 5;
const CLOSING_MS = 3 * SECOND_MS;

export class JobRunner implements Jobs {
  private readonly boss: PgBoss;
  private readonly workerIds = new Map<string, string[]>();
  private readonly sweptAt = new Map<Sweep, Instant>();
  private readonly closing = new AbortController();
  private sweeping = Promise.resolve();
  private timer?: NodeJS.Timeout;

  constructor(
    { executeSql }: Database,
    private readonly runtime: () => Runtime,
  ) {
    this.boss = new PgBoss({ db: { executeSql }, schedule: false });
    this.boss.on('error', (err) => runtime().logger.error({ err }, 'The job queue failed'));
  }

  /** After this, jobs can be sent. */
  async open(): Promise<void> {
    await this.boss.start();
    for (const { name, options } of QUEUES) await this.boss.createQueue(name, { ...options, name });
  }

  /** After this, jobs and sweeps are done. */
  async work(): Promise<void> {
    for (const queue of QUEUES) {
      const workers = Array.from({ length: queue.workers ?? 1 }, () => this.addWorker(queue));
      this.workerIds.set(queue.name, await Promise.all(workers));
    }
    this.timer = setInterval(() => void this.sweep(), SECOND_MS);
  }

  async send<Data extends object>(
    { name }: Queue<Data>,
    data: Data,
    options: PgBoss.SendOptions = {},
  ): Promise<void> {
    await this.boss.send(name, data, options);
    this.wake(name);
  }

  sweep(): Promise<void> {
    return (this.sweeping = this.sweeping.then(() => this.runDueSweeps()));
  }

  /** A job that is cut short is marked failed, and retried as its queue says. */
  async close(): Promise<void> {
    clearInterval(this.timer);
    await this.sweeping;
    // pg-boss records a job's end without waiting, so the database must outlast the jobs in hand.
    const stopped = this.boss.stop({ timeout: CLOSING_MS });
    this.closing.abort();
    await stopped;
  }

  private wake(name: string): void {
    for (const id of this.workerIds.get(name) ?? []) this.boss.notifyWorker(id);
  }

  private addWorker(queue: Queue<object>): Promise<string> {
    const { name } = queue;
    return this.boss.work<object>(name, { pollingIntervalSeconds: POLL_SECONDS }, async (jobs) => {
      try {
        for (const { data } of jobs) await queue.work(this.runtime(), data, this.closing.signal);
      } catch (err) {
        if (!this.closing.signal.aborted) {
          this.runtime().logger.error({ err }, `A job of "${name}" failed`);
        }
        throw err;
      } finally {
        // Otherwise a worker would sleep between the jobs of a backlog.
        this.wake(name);
      }
    });
  }

  private async runDueSweeps(): Promise<void> {
    const runtime = this.runtime();
    for (const sweep of SWEEPS) {
      const now = runtime.clock.now();
      if (Math.abs(now - (this.sweptAt.get(sweep) ?? -Infinity)) < sweep.everyMs) continue;
      this.sweptAt.set(sweep, now);
      await sweep.run(runtime).catch((err: unknown) => {
        runtime.logger.error({ err }, `The sweep "${sweep.name}" failed`);
      });
    }
  }
}

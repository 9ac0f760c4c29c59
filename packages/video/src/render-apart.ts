import type { VideoQuality } from '@study/shared';
import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { constants, setPriority } from 'node:os';
import { pathToFileURL } from 'node:url';
import type { VideoSettings, VideoStore } from './store';

export interface RenderJob {
  id: string;
  /** As stored. The render process checks it. */
  script: unknown;
  /** Made in this order. */
  qualities: readonly VideoQuality[];
}

export interface RenderOptions {
  /** Takes only the processor time that nothing else wants. */
  background?: boolean;
  signal?: AbortSignal;
  /** From 0 to 1, for each quality in turn. */
  onProgress?: (fraction: number) => void;
}

export type Order = RenderJob & { settings: VideoSettings };
export type Report = { fraction: number } | { error: string };

/** Renders in a process of its own, so that painting holds up nobody and a crash harms nothing. */
export function renderApart(
  { settings }: VideoStore,
  job: RenderJob,
  { background, signal, onProgress }: RenderOptions = {},
): Promise<void> {
  const loader = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
  const child = fork(new URL('render-process.ts', import.meta.url), {
    execArgv: ['--import', loader],
    signal,
  });
  return new Promise((resolve, reject) => {
    let failure: string | undefined;
    child.on('error', reject);
    child.on('message', (report: Report) => {
      if ('error' in report) failure = report.error;
      else onProgress?.(report.fraction);
    });
    child.on('close', (code, killedBy) => {
      if (code === 0) resolve();
      else reject(new Error(failure ?? `The render process stopped (${code ?? killedBy}).`));
    });
    if (background && child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
    child.send({ ...job, settings } satisfies Order);
  });
}

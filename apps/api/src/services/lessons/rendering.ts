import { MINUTE_MS, VIDEO_QUALITIES, type Instant, type VideoQuality } from '@study/shared';
import type { Queue } from '#jobs/types';
import { perRuntime, type Runtime } from '#lib/runtime';
import { adoptVideo } from '#services/lessons/durations';
import { scriptOf } from '#services/lessons/scripts';

interface RenderData {
  id: string;
  qualities: readonly VideoQuality[];
}

interface Render {
  fraction: number;
  background: boolean;
  stop: AbortController;
  /** Settles when it ends, however it ends. */
  ended?: Promise<unknown>;
}

const LOWEST = VIDEO_QUALITIES.slice(0, 1);
/** A failure is told once, if asked about this soon. The next request tries again. */
const FAILURE_STANDS_MS = MINUTE_MS;

/** Background work, the most pressing first. */
const BACKLOG = {
  beingWatched: { priority: 2, qualities: VIDEO_QUALITIES },
  comingNext: { priority: 1, qualities: LOWEST },
  sharpening: { priority: 0, qualities: VIDEO_QUALITIES },
};

const running = perRuntime('running renders', () => new Map<string, Render>());
const failures = perRuntime('failed renders', () => new Map<string, Instant>());

async function carryOut(
  runtime: Runtime,
  { id, qualities }: RenderData,
  current: Render,
  closing: AbortSignal,
): Promise<void> {
  const { background, stop } = current;
  const signal = AbortSignal.any([closing, stop.signal]);
  const onProgress = (fraction: number): void => void (current.fraction = fraction);
  try {
    const script = await scriptOf(runtime, id);
    if (!script && background) return;
    const { renderApart } = await runtime.load.video();
    await renderApart(
      runtime.videos,
      { id, script, qualities },
      { background, signal, onProgress },
    );
    await adoptVideo(runtime, id);
  } catch (error) {
    if (stop.signal.aborted) return;
    if (!background) failures(runtime).set(id, runtime.clock.now());
    throw error;
  } finally {
    if (running(runtime).get(id) === current) running(runtime).delete(id);
  }
}

/** One render of a video runs at a time. */
async function render(
  runtime: Runtime,
  data: RenderData,
  background: boolean,
  closing: AbortSignal,
): Promise<void> {
  const renders = running(runtime);
  while (background && renders.has(data.id)) await renders.get(data.id)?.ended;
  const other = renders.get(data.id);
  if (other?.background === false || runtime.videos.missing(data.id, data.qualities).length === 0)
    return;
  // A child is waiting now, and a process's low priority cannot be raised again.
  other?.stop.abort();

  const current: Render = { fraction: 0, background, stop: new AbortController() };
  renders.set(data.id, current);
  const work = carryOut(runtime, data, current, closing);
  current.ended = Promise.allSettled([work]);
  await work;
}

// With the `short` policy, a job is dropped if one with the same key is already waiting.

/** For a child who is waiting: the lowest quality, at full priority. */
export const renderNow: Queue<{ id: string }> = {
  name: 'render-now',
  options: { policy: 'short', retryLimit: 0 },
  workers: 2,
  work: (runtime, { id }, closing) => render(runtime, { id, qualities: LOWEST }, false, closing),
};

export const renderLater: Queue<RenderData> = {
  name: 'render-later',
  options: { policy: 'short', retryLimit: 2, retryDelay: 60 },
  work: (runtime, data, closing) => render(runtime, data, true, closing),
};

export function renderInBackground(
  runtime: Runtime,
  id: string,
  reason: keyof typeof BACKLOG,
): Promise<void> {
  const { priority, qualities } = BACKLOG[reason];
  return runtime.jobs.send(
    renderLater,
    { id, qualities },
    { priority, singletonKey: `${id} ${reason}` },
  );
}

/** Sees that a video with no file is being made at once. Returns how far it is, or that it failed. */
export async function hurry(runtime: Runtime, id: string): Promise<number | 'failed'> {
  const current = running(runtime).get(id);
  if (current && !current.background) return current.fraction;
  const failedAt = failures(runtime).get(id) ?? -Infinity;
  failures(runtime).delete(id);
  if (runtime.clock.now() - failedAt < FAILURE_STANDS_MS) return 'failed';
  await runtime.jobs.send(renderNow, { id }, { singletonKey: id });
  return 0;
}

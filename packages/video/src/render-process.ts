// The process that `renderApart` starts. It takes one order, and ends when that is done.
import { lessonScriptSchema } from '@study/content/lessons';
import { once } from 'node:events';
import { renderVideo } from './render';
import type { Order, Report } from './render-apart';
import { VideoStore } from './store';

const report = (message: Report): Promise<unknown> =>
  new Promise((resolve) => process.send?.(message, resolve));

// It must not outlive a server that was killed.
process.on('disconnect', () => process.exit(1));

const [{ settings, id, qualities, ...order }] = (await once(process, 'message')) as [Order];
try {
  const store = new VideoStore(settings);
  const script = lessonScriptSchema.parse(order.script);
  for (const quality of qualities) {
    await renderVideo(store, { id, script, quality }, (fraction) => void report({ fraction }));
  }
  process.exit(0);
} catch (error) {
  await report({ error: (error as Error).message });
  process.exit(1);
}

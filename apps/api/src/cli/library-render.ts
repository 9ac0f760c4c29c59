import { availableParallelism } from 'node:os';
import { VIDEO_QUALITIES } from '@study/shared';
import { Option, type Command } from 'commander';
import { readConfig } from '#lib/config';

// The voice and the encoder each keep two cores busy.
const CORES_PER_RENDER = 2;

async function renderLibrary(prefix: string, options: { upTo: string }): Promise<void> {
  const { loadLibrary } = await import('@study/content');
  const { renderApart, videoIdOf, VideoStore } = await import('@study/video');
  const { SingleBar } = await import('cli-progress');
  const { default: pMap } = await import('p-map');

  const { DATA_DIR, VOICE_COMMAND } = readConfig();
  const store = new VideoStore({ dataDir: DATA_DIR, voiceCommand: VOICE_COMMAND });
  const qualities = VIDEO_QUALITIES.filter((quality) => quality <= Number(options.upTo));
  const { topics } = loadLibrary();
  const scripts = topics.ids
    .filter((id) => id.startsWith(prefix))
    .flatMap((id) => topics.open(id).data.lessons);
  if (scripts.length === 0) throw new Error(`No topic's id starts with "${prefix}".`);

  const format = '{bar} {value}/{total} lessons, about {eta_formatted} left';
  const bar = new SingleBar({ format, noTTYOutput: true, notTTYSchedule: 30_000, etaBuffer: 50 });
  bar.start(scripts.length, 0);
  const renderOne = async (script: (typeof scripts)[number]): Promise<void> => {
    const id = videoIdOf(script);
    if (store.missing(id, qualities).length > 0) {
      await renderApart(store, { id, script, qualities }, { background: true }).catch(
        (cause: Error) => {
          throw new Error(`"${script.title}" did not render. ${cause.message}`, { cause });
        },
      );
    }
    bar.increment();
  };
  const concurrency = Math.ceil(availableParallelism() / CORES_PER_RENDER);
  await pMap(scripts, renderOne, { concurrency }).finally(() => bar.stop());
  console.log(`The videos are in ${store.root}.`);
}

export function addLibraryRender(library: Command): void {
  const qualities = VIDEO_QUALITIES.map(String);
  library
    .command('render')
    .description('Make every video that is not made yet. It can run beside the server.')
    .argument('[prefix]', 'only the topics whose ids start so, such as maths/', '')
    .addOption(
      new Option('--up-to <height>', 'the highest quality').choices(qualities).default('720'),
    )
    .action(renderLibrary);
}

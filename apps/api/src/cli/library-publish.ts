import { resolve } from 'node:path';
import { BOARDS, CLASS_LEVELS, type Board, type ClassLevel } from '@study/shared';
import { Option, type Command } from 'commander';

interface Options {
  board?: Board;
  class?: ClassLevel;
  folder?: string;
}

async function publish({ board, class: classLevel, folder }: Options): Promise<void> {
  const { runTask } = await import('#server/tasks/run');
  await runTask({
    name: 'publishLibrary',
    input: { board, classLevel, folder: folder && resolve(folder) },
  });
}

export function addLibraryPublish(library: Command): void {
  library
    .command('publish')
    .description('Bring the catalogue in line with the library. It can run beside the server.')
    .addOption(new Option('--board <board>', 'only this board').choices(BOARDS))
    .addOption(new Option('--class <class>', 'only this class').choices(CLASS_LEVELS))
    .option('--folder <folder>', 'a library other than the one shipped')
    .action(publish);
}

import { BOARDS, CLASS_LEVELS, type Board, type ClassLevel } from '@study/shared';
import type { Runtime } from '#lib/runtime';
import { editCatalogue } from '#services/catalogue/edit';
import { saveClass } from '#services/library/save-class';
import { withdrawMissing } from '#services/library/withdraw';

export interface PublishOptions {
  /** The library that ships, unless set. */
  folder?: string;
  board?: Board;
  classLevel?: ClassLevel;
}

/** Brings the catalogue in line with the library, a class at a time. Returns the count of changes. */
export async function publishLibrary(
  runtime: Runtime,
  only: PublishOptions,
  say: (line: string) => void,
): Promise<number> {
  const { expandLibrary, loadLibrary } = await runtime.load.content();
  const { videoIdOf } = await runtime.load.video();
  const library = loadLibrary(only.folder);

  // All is read before anything is written, so that a broken file publishes nothing.
  const classes = (only.board ? [only.board] : BOARDS).flatMap((board) =>
    (only.classLevel ? [only.classLevel] : CLASS_LEVELS).map((classLevel) => ({
      board,
      classLevel,
      records: expandLibrary(library, { board, classLevel }),
    })),
  );

  let total = 0;
  for (const { records, ...schoolClass } of classes) {
    const changes = await editCatalogue(runtime, 'library', async (edit) => {
      await withdrawMissing(edit, schoolClass, records);
      await saveClass(edit, records, videoIdOf);
    });
    total += changes;
    if (changes > 0) {
      const { board, classLevel } = schoolClass;
      const counts = `lessons ${records.lessons.length}, papers ${records.mocks.length}`;
      say(`${board} class ${classLevel}: ${counts}, records changed ${changes}`);
    }
  }
  say(total > 0 ? 'The library is published.' : 'The library has nothing new to publish.');
  return total;
}

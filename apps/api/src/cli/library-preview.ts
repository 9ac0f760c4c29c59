import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type { Command } from 'commander';
import { z } from 'zod';
import { PROJECT_ROOT } from '#lib/config';

const optionsSchema = z.object({
  questions: z.coerce.number().int().min(0),
  seed: z.coerce.number().int(),
});

export function addLibraryPreview(library: Command): void {
  library
    .command('preview')
    .description("Draw a topic's scenes and sample questions, and print the picture's path.")
    .argument('<topic>', "the topic's id or file")
    .option('--questions <count>', 'how many questions to show', '8')
    .option('--seed <number>', 'which variant of each template to show', '1')
    .action(async (name: string, written: unknown) => {
      const options = optionsSchema.safeParse(written).data;
      if (!options) throw new Error('--questions and --seed take whole numbers.');
      const { loadLibrary, sampleQuestions } = await import('@study/content');
      const { drawContactSheet } = await import('@study/video/pictures');
      const { topics } = loadLibrary();
      const id = topics.ids.find((id) => id === name || topics.pathOf(id) === resolve(name));
      if (!id) throw new Error(`The library has no topic "${name}". An id is subject/strand/slug.`);

      const topic = topics.open(id).data;
      const questions = sampleQuestions(topic, options.questions, options.seed);
      const path = join(PROJECT_ROOT, '.cache/previews', `${id}.png`);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, drawContactSheet(topic.lessons, questions));
      console.log(path);
    });
}

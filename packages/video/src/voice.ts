import { open, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ffmpeg, flags, run } from './run';

export interface Voice {
  /** Videos made with one voice are not reused for another. */
  id: string;
  sampleRate: number;
  /** Prepares one sentence in `folder`, and returns the ffmpeg filter that plays it. */
  prepare(sentence: string, name: string, folder: string): Promise<string>;
}

/** The clearest voice in Debian's main archive. It is part of ffmpeg, and is slowed for children. */
const flite: Voice = {
  id: 'flite rms',
  sampleRate: 16_000,
  async prepare(sentence, name, folder) {
    await writeFile(join(folder, `${name}.txt`), sentence);
    return `flite=textfile=${name}.txt:voice=rms,atempo=0.92`;
  },
};

const macVoice: Voice = {
  id: 'say',
  sampleRate: 22_050,
  async prepare(sentence, name, cwd) {
    const args = flags(`-r 160 -o ${name}.wav --data-format=LEI16@22050`);
    await run('say', args, { cwd, input: [sentence] });
    return `amovie=${name}.wav`;
  },
};

/** The shell sees only the operator's command. The sentence goes to its standard input. */
const commandVoice = (command: string): Voice => ({
  id: command,
  sampleRate: 22_050,
  async prepare(sentence, name, folder) {
    const wav = await open(join(folder, `${name}.wav`), 'w');
    try {
      const options = { input: [`${sentence}\n`], output: wav.fd };
      await run('sh', ['-c', command], options);
      if ((await wav.stat()).size === 0) throw new Error('it wrote no WAV to standard output');
    } catch (cause) {
      throw new Error(`VOICE_COMMAND did not speak: ${(cause as Error).message}`, { cause });
    } finally {
      await wav.close();
    }
    return `amovie=${name}.wav`;
  },
});

export function chooseVoice(command: string | undefined): Voice {
  if (command) return commandVoice(command);
  return process.platform === 'darwin' ? macVoice : flite;
}

/** Each sentence as 16-bit mono samples. One ffmpeg does them all, since it is slow to start. */
export async function record(voice: Voice, sentences: string[], cwd: string): Promise<Buffer[]> {
  const sources: string[] = [];
  for (const [index, sentence] of sentences.entries()) {
    sources.push(`${await voice.prepare(sentence, String(index), cwd)}[s${index}]`);
  }
  const outputs = sentences.flatMap((_, index) =>
    flags(`-map [s${index}] -ac 1 -ar ${voice.sampleRate} -f s16le ${index}.pcm`),
  );
  await ffmpeg(['-filter_complex', sources.join(';'), ...outputs], { cwd }).catch(
    (cause: Error) => {
      if (!cause.message.includes("No such filter: 'flite'")) throw cause;
      const mend = "Install Debian's ffmpeg, or name another voice in VOICE_COMMAND.";
      throw new Error(`This ffmpeg was built without the flite voice. ${mend}`, { cause });
    },
  );
  return Promise.all(sentences.map((_, index) => readFile(join(cwd, `${index}.pcm`))));
}

import { RENDERER_VERSION } from '@study/content/lessons/version';
import {
  VIDEO_QUALITIES,
  videoTimelineSchema,
  type VideoQuality,
  type VideoTimeline,
} from '@study/shared';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, open, readdir, readFile, rm, stat } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { chooseVoice, type Voice } from './voice';

export interface VideoSettings {
  dataDir: string;
  voiceCommand?: string;
}

export interface StoredVideo {
  timeline: VideoTimeline;
  /** Lowest first, and never empty. */
  files: { quality: VideoQuality; bytes: number }[];
}

export const TIMELINE_FILE = 'timeline.json';
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

/** The result, or undefined if the file that it needs is not there. */
async function ifPresent<Result>(reading: Promise<Result>): Promise<Result | undefined> {
  return reading.catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    return undefined;
  });
}

/** Waits until the files are on the disk itself, so that a power cut after a rename spares them. */
export async function flush(...paths: string[]): Promise<void> {
  for (const path of paths) {
    const file = await open(path);
    await file.sync().finally(() => file.close());
  }
}

const sha256 = (content: unknown): string =>
  createHash('sha256').update(JSON.stringify(content)).digest('hex');

/** Lessons with the same script share one video, whichever board and class they are in. */
export const videoIdOf = (script: unknown): string => sha256(script).slice(0, 32);

/** Where videos and posters are kept, by `videoIdOf`. */
export class VideoStore {
  readonly voice: Voice;
  readonly root: string;
  private readonly edition: string;

  constructor(readonly settings: VideoSettings) {
    this.voice = chooseVoice(settings.voiceCommand);
    this.root = resolve(settings.dataDir, 'videos');
    this.edition = sha256([RENDERER_VERSION, this.voice.id]).slice(0, 8);
  }

  folderOf(id: string): string {
    if (!/^[\w-]+$/.test(id)) throw new Error(`"${id}" is not the id of a video.`);
    return join(this.root, `${id}-${this.edition}`);
  }

  videoPath(id: string, quality: VideoQuality): string {
    return join(this.folderOf(id), `${quality}.mp4`);
  }

  posterPath(id: string): string {
    return `${this.folderOf(id)}.webp`;
  }

  missing(id: string, qualities: readonly VideoQuality[]): VideoQuality[] {
    return qualities.filter((quality) => !existsSync(this.videoPath(id, quality)));
  }

  /** Those of the videos that have been narrated, at the cost of one look at the disk. */
  async begun(ids: string[]): Promise<string[]> {
    const names = new Set(await ifPresent(readdir(this.root)));
    return ids.filter((id) => names.has(basename(this.folderOf(id))));
  }

  /** What can be played so far, if anything. */
  async find(id: string): Promise<StoredVideo | undefined> {
    const found = await Promise.all(
      VIDEO_QUALITIES.map(async (quality) => {
        const file = await ifPresent(stat(this.videoPath(id, quality)));
        return file ? [{ quality, bytes: file.size }] : [];
      }),
    );
    const files = found.flat();
    if (files.length === 0) return undefined;
    const timeline = await readFile(join(this.folderOf(id), TIMELINE_FILE), 'utf8');
    return { timeline: videoTimelineSchema.parse(JSON.parse(timeline)), files };
  }

  /** Work is done in a folder apart and renamed into place, so a crash leaves no half file. */
  async inScratch<Result>(work: (folder: string) => Promise<Result>): Promise<Result> {
    const scratch = join(this.root, 'scratch');
    await mkdir(scratch, { recursive: true });
    for (const name of await readdir(scratch)) {
      const { mtimeMs = Date.now() } = (await ifPresent(stat(join(scratch, name)))) ?? {};
      if (Date.now() - mtimeMs > ABANDONED_AFTER_MS) await remove(join(scratch, name));
    }
    const folder = await mkdtemp(join(scratch, 'work-'));
    return work(folder).finally(() => remove(folder));
  }
}

const remove = (path: string): Promise<void> =>
  rm(path, { recursive: true, force: true, maxRetries: 3 });

import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ImageSource, NamedImage } from '@study/content';
import { images, type Db } from '@study/db';
import { eq } from 'drizzle-orm';
import { notFound } from '#lib/errors';
import { perRuntime, type Runtime } from '#lib/runtime';

const IMAGE_NAME = /^[0-9a-f]{32}\.webp$/;

/** Call it before sending text that names these images, so that each can be drawn on demand. */
export async function keepImageSources(db: Db, named: NamedImage[]): Promise<void> {
  if (named.length === 0) return;
  // In one order, so that two requests with images in common cannot deadlock.
  const rows = named
    .map(({ name, source }) => ({ id: name, source }))
    .sort((a, b) => a.id.localeCompare(b.id));
  await db.insert(images).values(rows).onConflictDoNothing();
}

export function imageFolder({ config }: Runtime): string {
  return join(config.DATA_DIR, 'images');
}

async function draw(runtime: Runtime, name: string): Promise<void> {
  const [image] = await runtime.db.select().from(images).where(eq(images.id, name));
  if (!image) throw notFound('image');
  const { renderImage } = await runtime.load.content();
  const folder = imageFolder(runtime);
  const draft = join(folder, `${randomUUID()}.part`);
  await mkdir(folder, { recursive: true });
  await writeFile(draft, await renderImage(image.source as ImageSource), { flush: true });
  await rename(draft, join(folder, name));
}

const drawing = perRuntime('images being drawn', () => new Map<string, Promise<void>>());

/** Draws an image into `imageFolder` unless it is there: once, however many ask together. */
export async function ensureImage(runtime: Runtime, name: string): Promise<void> {
  if (!IMAGE_NAME.test(name)) throw notFound('image');
  if (existsSync(join(imageFolder(runtime), name))) return;

  const underWay = drawing(runtime);
  if (!underWay.has(name)) {
    underWay.set(
      name,
      draw(runtime, name).finally(() => underWay.delete(name)),
    );
  }
  await underWay.get(name);
}

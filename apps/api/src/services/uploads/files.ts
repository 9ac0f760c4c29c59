import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Runtime } from '#lib/runtime';

export function photosFolder({ config }: Runtime): string {
  return join(config.DATA_DIR, 'photos');
}

/** Its path within the photos folder. */
export function photoFile(profileId: string, id: string): string {
  return `${profileId}/${id}.jpg`.toLowerCase();
}

/** For profiles that have just been deleted. */
export async function removePhotos(runtime: Runtime, profileIds: string[]): Promise<void> {
  for (const profileId of profileIds) {
    await rm(join(photosFolder(runtime), profileId), { recursive: true, force: true });
  }
}

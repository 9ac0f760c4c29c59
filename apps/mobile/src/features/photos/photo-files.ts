import { Directory, File, Paths } from 'expo-file-system';

// Photos that the server does not have yet. The system never clears the documents folder.

export interface KeptPhoto {
  /** For showing it. */
  uri: string;
  /** For `FormData`. */
  part: Blob;
}

const folderOf = (profileId: string): Directory =>
  new Directory(Paths.document, 'photos', profileId);
const fileOf = (profileId: string, id: string): File => new File(folderOf(profileId), `${id}.jpg`);

export async function keepPhoto(profileId: string, id: string, uri: string): Promise<void> {
  folderOf(profileId).create({ intermediates: true, idempotent: true });
  await new File(uri).move(fileOf(profileId, id));
}

export function keptPhotoIds(profileId: string): Promise<string[]> {
  const folder = folderOf(profileId);
  const files = folder.exists ? folder.list() : [];
  return Promise.resolve(files.map(({ name }) => name.replace(/\.jpg$/, '')));
}

export function readPhoto(profileId: string, id: string): Promise<KeptPhoto | undefined> {
  const { exists, uri, name } = fileOf(profileId, id);
  // React Native's FormData streams a file that is described this way.
  const part = { uri, name, type: 'image/jpeg' } as unknown as Blob;
  return Promise.resolve(exists ? { uri, part } : undefined);
}

export function dropPhoto(profileId: string, id: string): Promise<void> {
  const file = fileOf(profileId, id);
  if (file.exists) file.delete();
  return Promise.resolve();
}

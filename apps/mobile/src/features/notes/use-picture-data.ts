import type { Block } from '@study/shared';
import { useQueries } from '@tanstack/react-query';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { imageUrl } from '@/components';
import { imagesIn } from '@/features/practice';
import type { PictureData } from './note-html';

async function readPicture(name: string): Promise<string> {
  const url = imageUrl({ name });
  await Image.prefetch(url, 'disk');
  const path = await Image.getCachePathAsync(url);
  if (path === null) throw new Error(`The picture ${name} is not on the phone`);
  return `data:image/webp;base64,${await new File(`file://${path}`).base64()}`;
}

/** A note's pictures from the disk cache, which a WebView cannot read by itself. */
export function usePictureData(body: Block[]): PictureData {
  const names = [...new Set(imagesIn(body).map(({ name }) => name))];
  const reads = useQueries({
    queries: names.map((name) => ({
      queryKey: ['picture', name],
      queryFn: () => readPicture(name),
      staleTime: Infinity,
    })),
  });
  // Each change reloads the page, so the pictures arrive together.
  if (reads.some(({ isFetched }) => !isFetched)) return {};
  return Object.fromEntries(names.map((name, at) => [name, reads[at]?.data]));
}

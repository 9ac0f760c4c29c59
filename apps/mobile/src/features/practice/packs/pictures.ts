import type { Question } from '@study/shared';
import { Image } from 'expo-image';
import { imageUrl } from '@/components';
import { useConnection } from '@/lib/connection';
import { imagesIn } from '../rich-words';

/** Leaves room on a slow connection for whatever the child is waiting for. */
const AT_ONCE = 3;

const fetched = new Set<string>();
let waiting: string[] = [];
let isFetching = false;

async function drain(): Promise<void> {
  isFetching = true;
  while (waiting.length > 0 && useConnection.getState() === 'online') {
    await Promise.all(
      waiting.splice(0, AT_ONCE).map(async (url) => {
        if (await Image.prefetch(url, 'disk').catch(() => false)) fetched.add(url);
      }),
    );
  }
  isFetching = false;
}

/** Keeps those questions' pictures on the phone. The latest call goes to the front of the queue. */
export function fetchPicturesAhead(questions: readonly Question[]): void {
  const urls = questions
    .flatMap(({ stem, options, hint, solution, slips }) => [
      stem,
      ...options,
      hint,
      solution,
      ...slips.map(({ why }) => why),
    ])
    .flatMap(imagesIn)
    .map(imageUrl);
  waiting = [...new Set([...urls, ...waiting])].filter((url) => !fetched.has(url));
  if (!isFetching) void drain();
}

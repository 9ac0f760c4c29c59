import { getNotes, noteSchema, type Note } from '@study/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { imageUrl } from '@/components';
import { imagesIn } from '@/features/practice';
import { call } from '@/lib/api';
import { keptQuery } from '@/lib/query';
import { profileCache } from '@/lib/storage';
import { useProfile } from '@/stores/session';

async function fetchNotes(profileId: string, nodeId: string): Promise<Note[]> {
  const { notes } = await call(getNotes, { params: { profileId, nodeId } });
  // Fetched for both tabs, so that the one not yet opened is also whole offline.
  const urls = notes.flatMap(({ body }) => imagesIn(body)).map(imageUrl);
  if (urls.length > 0) void Image.prefetch(urls, 'disk').catch(() => false);
  return notes;
}

/** A node's notes, tips and formulae. Once opened, they stay on the phone. */
export function useNotes(nodeId: string): UseQueryResult<Note[]> {
  const profileId = useProfile().id;
  return useQuery(
    keptQuery({
      queryKey: ['notes', nodeId],
      store: profileCache(profileId),
      schema: noteSchema.array(),
      fetch: () => fetchNotes(profileId, nodeId),
    }),
  );
}

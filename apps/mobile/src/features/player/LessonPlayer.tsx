import { openLesson, SECOND_MS } from '@study/shared';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, Loaded, ProgressBar, Stack } from '@/components';
import { call } from '@/lib/api';
import { useProfile } from '@/stores/session';
import { CannotPlay } from './CannotPlay';
import { Theatre, type LessonProps } from './Theatre';

const POLL_MS = 2 * SECOND_MS;

/** Waits for the lesson's video to be made, then plays it. */
export function LessonPlayer(props: LessonProps): ReactNode {
  const { t } = useTranslation();
  const params = { profileId: useProfile().id, lessonId: props.lessonId };
  const query = useQuery({
    queryKey: ['playback', params],
    queryFn: () => call(openLesson, { params }),
    // Its links are short-lived.
    gcTime: 0,
    refetchInterval: ({ state }) => state.data?.state === 'preparing' && POLL_MS,
  });

  if (query.data?.state === 'ready') {
    return (
      <Theatre
        {...props}
        playback={query.data}
        refresh={async () => (await query.refetch()).data}
      />
    );
  }
  return (
    <Column>
      <Loaded query={query}>
        {(playback) =>
          playback.state === 'preparing' ? (
            <Stack>
              <EmptyState title={t('player.preparing')} message={t('player.preparingHint')} />
              <ProgressBar value={playback.fraction} label={t('player.preparing')} />
            </Stack>
          ) : (
            <CannotPlay onRetry={() => void query.refetch()} />
          )
        }
      </Loaded>
    </Column>
  );
}

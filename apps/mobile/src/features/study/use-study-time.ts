import { dayOf, SECOND_MS, type StudyBlock } from '@study/shared';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { enqueue } from '@/features/sync';
import { serverNow } from '@/lib/clock';
import { newId } from '@/lib/ids';
import { useProfile } from '@/stores/session';

const TICK_MS = 15 * SECOND_MS;

/** Returns a function that adds time to today's sitting. Midnight in India starts a new sitting. */
function sittingsOf(profileId: string, block: StudyBlock): (spentMs: number) => void {
  let sitting = { sessionId: '', day: '', spentMs: 0 };
  return (spentMs) => {
    const day = dayOf(serverNow());
    if (day !== sitting.day) sitting = { sessionId: newId(), day, spentMs: 0 };
    sitting.spentMs += spentMs;
    const seconds = Math.round(sitting.spentMs / SECOND_MS);
    const { sessionId } = sitting;
    if (seconds > 0) void enqueue(profileId, { kind: 'studyTime', sessionId, day, block, seconds });
  };
}

/** Counts time towards a block of today's plan, while `running` and the app is in front. */
export function useStudyTime(block: StudyBlock, running: boolean): void {
  const profileId = useProfile().id;

  useEffect(() => {
    if (!running) return;
    const addTime = sittingsOf(profileId, block);
    let since: number | null = AppState.currentState === 'background' ? null : performance.now();

    function count(goesOn: boolean): void {
      // A gap far longer than a tick is a sleeping laptop, not study.
      if (since !== null) addTime(Math.min(performance.now() - since, 2 * TICK_MS));
      since = goesOn ? performance.now() : null;
    }

    const timer = setInterval(() => count(since !== null), TICK_MS);
    const visibility = AppState.addEventListener('change', (state) => count(state === 'active'));
    return () => {
      clearInterval(timer);
      visibility.remove();
      count(false);
    };
  }, [profileId, block, running]);
}

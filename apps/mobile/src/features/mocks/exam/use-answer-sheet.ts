import { SECOND_MS, type Sitting } from '@study/shared';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStudyTime } from '@/features/study';
import { useProfile } from '@/stores/session';
import { AnswerSheet, type SheetState } from './answer-sheet';
import { useFromClock } from './use-phase';

export function useAnswerSheet(
  sitting: Sitting,
  kept: SheetState | undefined,
  isWriting: boolean,
): AnswerSheet {
  const profileId = useProfile().id;
  const [sheet] = useState(() => new AnswerSheet(profileId, sitting, kept));
  useEffect(() => sheet.follow(sitting), [sheet, sitting]);
  useStudyTime('test', isWriting);

  useEffect(() => {
    if (!isWriting) return;
    sheet.resume();
    const visibility = AppState.addEventListener('change', () => sheet.saveTime());
    return () => {
      visibility.remove();
      sheet.pause();
    };
  }, [sheet, isWriting]);

  // Nothing can be saved at the deadline itself.
  const isLastSecond = useFromClock((now) => sitting.deadline - now <= SECOND_MS);
  useEffect(() => {
    if (isLastSecond) sheet.saveTime();
  }, [sheet, isLastSecond]);

  return sheet;
}

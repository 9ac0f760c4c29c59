import { resumePosition } from '@study/engine';
import { SECOND_MS, type VideoTimeline } from '@study/shared';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useStudy, useStudyTime } from '@/features/study';
import { enqueue } from '@/features/sync';
import { useStudentNavigation } from '@/lib/routes';
import { Viewing } from './viewing';

const SAVE_EVERY_MS = 10 * SECOND_MS;

/** Starts at the scene, or where the child left off, and saves as it goes and at every stop. */
export function useViewing(lessonId: string, timeline: VideoTimeline, sceneId?: string): Viewing {
  const navigation = useStudentNavigation();
  const { profile, progress } = useStudy();
  const [viewing] = useState(() => {
    const { durationSec, scenes } = timeline;
    const scene = scenes.find(({ id }) => id === sceneId);
    const startSec = scene?.startSec ?? resumePosition(progress.lessons[lessonId], durationSec);
    return new Viewing(durationSec, startSec);
  });
  useStudyTime(
    'video',
    useStore(viewing.store, ({ isPlaying }) => isPlaying),
  );

  useEffect(() => {
    const place = (): number => Math.round(viewing.store.getState().positionSec);
    let savedSec = place();

    function save(): void {
      const watched = viewing.takeWatched();
      if (watched.length === 0 && place() === savedSec) return;
      savedSec = place();
      const durationSec = Math.ceil(viewing.durationSec);
      void enqueue(profile.id, {
        kind: 'lessonProgress',
        lessonId,
        positionSec: savedSec,
        watched,
        durationSec,
      });
    }

    const timer = setInterval(save, SAVE_EVERY_MS);
    const visibility = AppState.addEventListener('change', save);
    const stops = [
      viewing.store.subscribe((now, before) => {
        if (now.isPlaying !== before.isPlaying || now.hasEnded !== before.hasEnded) save();
      }),
      navigation.addListener('blur', () => viewing.pause()),
    ];
    return () => {
      clearInterval(timer);
      visibility.remove();
      stops.forEach((stop) => stop());
      save();
    };
  }, [viewing, profile.id, lessonId, navigation]);

  return viewing;
}

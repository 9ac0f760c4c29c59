import type { Playback, VideoQuality } from '@study/shared';
import { useState } from 'react';

export type ReadyPlayback = Extract<Playback, { state: 'ready' }>;
type Sources = ReadyPlayback['sources'];

/** Sharp on a phone, and light on its data. */
const USUAL_QUALITY = 480;

interface SourceChoice {
  /** Missing once even the lowest quality has failed. */
  source: Sources[number] | undefined;
  choose: (quality?: VideoQuality) => void;
  fallBack: () => void;
}

function bestUpTo(sources: Sources, most: number): Sources[number] | undefined {
  return sources.filter(({ quality }) => quality <= most).pop() ?? sources[0];
}

/** The file being played. Links expire, so each change asks for fresh ones. */
export function useSource(
  sources: Sources,
  refresh: () => Promise<Playback | undefined>,
): SourceChoice {
  const [source, setSource] = useState(() => bestUpTo(sources, USUAL_QUALITY));

  function choose(quality: VideoQuality = USUAL_QUALITY): void {
    void refresh().then((fresh) =>
      setSource(bestUpTo(fresh?.state === 'ready' ? fresh.sources : sources, quality)),
    );
  }

  function fallBack(): void {
    const lower = sources.filter(({ quality }) => source && quality < source.quality).pop();
    if (lower) choose(lower.quality);
    else setSource(undefined);
  }

  return { source, choose, fallBack };
}

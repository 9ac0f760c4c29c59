import { mergeWatched } from '@study/engine';
import { SECOND_MS, type WatchedRange } from '@study/shared';
import type { VideoPlayer } from 'expo-video';
import { createStore } from 'zustand';

export const SKIP_SEC = 10;

const SAMPLE_MS = 250;
/** How far the video's clock may run ahead of ours before the step counts as a jump. */
const DRIFT_SEC = 1;

interface ViewingState {
  positionSec: number;
  speed: number;
  isPlaying: boolean;
  isLoading: boolean;
  hasEnded: boolean;
}

/**
 * One sitting with a lesson: its place, and the seconds really played. It outlives each player,
 * since a change of quality brings a new one and expo-video frees a player before clean-up runs.
 */
export class Viewing {
  readonly store;
  private player: VideoPlayer | null = null;
  private watched: WatchedRange[] = [];
  private sampledAt = 0;
  private wantsToPlay = true;

  constructor(
    readonly durationSec: number,
    startSec: number,
  ) {
    this.store = createStore<ViewingState>(() => ({
      positionSec: startSec,
      speed: 1,
      isPlaying: false,
      isLoading: true,
      hasEnded: false,
    }));
  }

  /** Carries on in this player once it is ready. Returns the way to let go of it. */
  attach(player: VideoPlayer, onError: () => void): () => void {
    const follow = ({ status }: Pick<VideoPlayer, 'status'>): void => {
      this.store.setState({ isLoading: status !== 'readyToPlay' });
      if (status === 'error') onError();
      if (status === 'readyToPlay' && this.player !== player) this.takeOver(player);
    };
    const listeners = [
      player.addListener('statusChange', follow),
      player.addListener('playingChange', ({ isPlaying }) => this.store.setState({ isPlaying })),
      player.addListener('playToEnd', () => this.finish()),
    ];
    const timer = setInterval(() => this.sample(), SAMPLE_MS);
    follow(player);
    return () => {
      clearInterval(timer);
      listeners.forEach((listener) => listener.remove());
      this.player = null;
      this.store.setState({ isPlaying: false });
    };
  }

  play(): void {
    if (this.store.getState().hasEnded) this.seekTo(0);
    this.wantsToPlay = true;
    this.player?.play();
  }

  pause(): void {
    this.wantsToPlay = false;
    this.player?.pause();
  }

  seekTo(seconds: number): void {
    this.sample();
    const positionSec = Math.min(Math.max(seconds, 0), this.durationSec);
    const hasEnded = this.store.getState().hasEnded && positionSec === this.durationSec;
    this.store.setState({ positionSec, hasEnded });
    if (this.player) this.player.currentTime = positionSec;
  }

  seekBy(seconds: number): void {
    this.seekTo(this.store.getState().positionSec + seconds);
  }

  setSpeed(speed: number): void {
    this.store.setState({ speed });
    if (!this.player) return;
    this.player.playbackRate = speed;
    // On iOS, setting a rate starts a paused video.
    if (!this.wantsToPlay) this.player.pause();
  }

  /** What was played since this was last asked. */
  takeWatched(): WatchedRange[] {
    return mergeWatched(this.watched.splice(0), this.durationSec);
  }

  private takeOver(player: VideoPlayer): void {
    const { positionSec, speed } = this.store.getState();
    this.player = player;
    player.currentTime = positionSec;
    this.setSpeed(speed);
    if (this.wantsToPlay) player.play();
  }

  private finish(): void {
    if (!this.player) return;
    this.sample();
    this.pause();
    this.store.setState({ hasEnded: true, isLoading: false });
  }

  private sample(): void {
    if (!this.player) return;
    const { positionSec: from, speed } = this.store.getState();
    const to = this.player.currentTime;
    const now = performance.now();
    const reachSec = ((now - this.sampledAt) / SECOND_MS) * speed + DRIFT_SEC;
    if (to > from && to - from <= reachSec) this.watched.push([from, to]);
    this.sampledAt = now;
    if (to !== from) this.store.setState({ positionSec: to });
  }
}

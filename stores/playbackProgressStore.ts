import { createStore, type StoreApi } from 'zustand';

/** Changes twice a second, so it is kept apart from `PlaybackState`. */
export interface PlaybackProgress {
  positionSec: number;
  durationSec: number;
  /** From 0 to 100, while a track is fetched or its voice is prepared. */
  loadingPercent: number;
  /** Null when nothing counts down. */
  timerRemainingSec: number | null;
}

export type PlaybackProgressStore = StoreApi<PlaybackProgress>;

export function createPlaybackProgressStore(): PlaybackProgressStore {
  return createStore<PlaybackProgress>(() => ({
    positionSec: 0,
    durationSec: 0,
    loadingPercent: 0,
    timerRemainingSec: null,
  }));
}

/** Rounded up. As a selector, it renders once a minute. */
export function getTimerRemainingMin({ timerRemainingSec }: PlaybackProgress): number | null {
  return timerRemainingSec === null ? null : Math.ceil(timerRemainingSec / 60);
}

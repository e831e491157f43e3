import { createStore, type StoreApi } from 'zustand';

import type { ActiveMix, ActiveTrack, TimerSetting } from '@/types/playback';

/** At most one of `activeTrack` and `activeMix` is set. */
export interface PlaybackState {
  activeTrack: ActiveTrack | null;
  activeMix: ActiveMix | null;
  /** Also true while the audio that will play is loading. */
  isPlaying: boolean;
  timer: TimerSetting;
}

export type PlaybackStore = StoreApi<PlaybackState>;

export function createPlaybackStore(): PlaybackStore {
  return createStore<PlaybackState>(() => ({
    activeTrack: null,
    activeMix: null,
    isPlaying: false,
    timer: null,
  }));
}

/** The timer as a mix stores it. */
export function getTimerMin({ timer }: PlaybackState): number | null {
  return timer === 'endOfTrack' ? null : timer;
}

import { useStore } from 'zustand';

import type { PlaybackProgress } from '@/stores/playbackProgressStore';
import type { PlaybackState } from '@/stores/playbackStore';

import { useServices } from './useServices';

export function usePlayback<Value>(select: (state: PlaybackState) => Value): Value {
  return useStore(useServices().playback.store, select);
}

/** The store changes twice a second, so select the rounded value that the component shows. */
export function usePlaybackProgress<Value>(select: (progress: PlaybackProgress) => Value): Value {
  return useStore(useServices().playback.progressStore, select);
}

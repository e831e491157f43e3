import { createStore, type StoreApi } from 'zustand';

export interface PreviewState {
  /** The identifier passed to `play`; null when nothing plays. */
  playingId: string | null;
  /** From 0 to 1. */
  progress: number;
}

export type PreviewStore = StoreApi<PreviewState>;

export function createPreviewStore(): PreviewStore {
  return createStore<PreviewState>(() => ({ playingId: null, progress: 0 }));
}
